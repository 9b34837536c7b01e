import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { MessageTemplateChips } from '@/components/message/MessageTemplateChips';
import { MessageTemplatePicker } from '@/components/message/MessageTemplatePicker';
import { AppTextInput } from '@/components/ui/AppTextInput';
import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { sizes, spacing, type Theme } from '@/constants/theme';
import { useStyles } from '@/context/ThemeContext';
import { useMessageDraft } from '@/hooks/useMessageDraft';
import { useThread } from '@/hooks/useMessages';
import { useMessageQueue } from '@/hooks/useSendQueue';
import type { Lead } from '@/types/api';
import { playErrorHaptic, playSuccessHaptic } from '@/utils/feedback';
import { formatCount, getFirstName } from '@/utils/text';

// The server's limit. It is checked here too, because a queued message may be refused hours later.
const MAX_BODY_LENGTH = 10_000;
// A longer name would wrap the placeholder on a narrow screen.
const MAX_PLACEHOLDER_NAME_LENGTH = 9;

export function MessageComposer({ lead }: { lead: Lead }) {
  const styles = useStyles(createStyles);
  const { draft, saveDraft } = useMessageDraft(lead.id);
  const { queueMessage } = useMessageQueue(lead.id);
  const isQueueing = useRef(false);
  const isFirstMessage = useIsThreadEmpty(lead.id);
  const body = draft.trim();
  const excessLength = body.length - MAX_BODY_LENGTH;

  function clearSentDraft() {
    saveDraft('');
    playSuccessHaptic();
  }

  async function sendDraft() {
    if (isQueueing.current) return;
    isQueueing.current = true;
    await queueMessage(body).then(clearSentDraft, playErrorHaptic);
    isQueueing.current = false;
  }

  function appendToDraft(text: string) {
    saveDraft(body ? `${body}\n\n${text}` : text);
  }

  return (
    <>
      {excessLength > 0 && (
        <FieldError message={`Shorten this by ${formatCount(excessLength, 'character')}.`} />
      )}
      {isFirstMessage && draft === '' && (
        <MessageTemplateChips customerName={lead.name} onPick={saveDraft} />
      )}
      <View style={styles.row}>
        <MessageTemplatePicker lead={lead} onPick={appendToDraft} />
        <AppTextInput
          multiline
          aria-label="Message"
          placeholder={formatPlaceholder(getFirstName(lead.name))}
          value={draft}
          onChangeText={saveDraft}
          style={styles.input}
        />
        <IconButton
          variant="filled"
          icon="arrow-up"
          label="Send"
          isDisabled={body === '' || excessLength > 0}
          onPress={sendDraft}
        />
      </View>
    </>
  );
}

function useIsThreadEmpty(leadId: string): boolean {
  const { query, messages } = useThread(leadId);
  return query.data !== undefined && messages.length === 0;
}

function formatPlaceholder(firstName: string): string {
  return firstName.length > MAX_PLACEHOLDER_NAME_LENGTH ? 'Write an email…' : `Email ${firstName}…`;
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
    input: {
      minHeight: sizes.touchTarget,
      maxHeight: 148,
      paddingHorizontal: spacing.lg,
      borderRadius: sizes.touchTarget / 2,
      borderWidth: 1,
      borderColor: colors.inputBorder,
    },
  });
