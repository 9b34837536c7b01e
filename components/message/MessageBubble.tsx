import { StyleSheet, View } from 'react-native';

import { AttachmentList } from '@/components/attachment/AttachmentList';
import { LinkedText } from '@/components/message/LinkedText';
import { MessageCaption } from '@/components/message/MessageCaption';
import { MessageFailure } from '@/components/message/MessageFailure';
import { radius, spacing, type Theme } from '@/constants/theme';
import { useStyles } from '@/context/ThemeContext';
import type { Lead } from '@/types/api';
import { unwrapLines, type ThreadMessage } from '@/utils/thread';

export function MessageBubble({ lead, message }: { lead: Lead; message: ThreadMessage }) {
  const styles = useStyles(createStyles);
  const { body, status, attachments } = message;
  const isOutgoing = message.direction === 'out';

  return (
    <View style={[styles.message, isOutgoing && styles.outgoingMessage]}>
      <View style={[styles.bubble, isOutgoing && styles.outgoingBubble, styles[status]]}>
        {body !== '' && (
          <LinkedText
            text={isOutgoing ? body : unwrapLines(body)}
            color={status === 'sent' ? 'onPrimary' : 'text'}
          />
        )}
        {attachments.length > 0 && <AttachmentList attachments={attachments} />}
      </View>
      <MessageCaption lead={lead} message={message} />
      {status === 'failed' && <MessageFailure message={message} />}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    message: { alignItems: 'flex-start', gap: spacing.xs, paddingTop: spacing.md },
    outgoingMessage: { alignItems: 'flex-end' },
    bubble: { maxWidth: '84%', gap: spacing.sm, padding: spacing.md, borderRadius: radius.hero },
    outgoingBubble: { borderBottomRightRadius: spacing.xs },
    sent: { backgroundColor: colors.primary },
    pending: { backgroundColor: colors.primaryTintStrong },
    failed: { borderWidth: 1, borderColor: colors.danger, backgroundColor: colors.dangerTint },
    received: {
      borderBottomLeftRadius: spacing.xs,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
  });
