import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { useMembership } from '@/context/MembershipContext';
import { useMessageQueue } from '@/hooks/useSendQueue';
import type { Conversation, MessageSummary } from '@/types/api';
import { getFirstName } from '@/utils/text';
import { convertQueuedMessage } from '@/utils/thread';

/** The last message of an inbox row, which can be one that is still in the send queue. */
export function ConversationPreview({ conversation }: { conversation: Conversation }) {
  const { lead, lastMessage, isUnread } = conversation;
  const { member } = useMembership();
  const queuedMessage = useMessageQueue(lead.id).queuedMessages.at(-1);
  const message = queuedMessage
    ? { ...convertQueuedMessage(queuedMessage), preview: queuedMessage.body }
    : lastMessage;

  return (
    <>
      {message.status === 'failed' && <Badge label="Not sent" tone="danger" />}
      {message.status === 'pending' && <Badge label="Pending" />}
      <AppText
        variant={isUnread ? 'bodyStrong' : 'body'}
        color={isUnread ? 'text' : 'textMuted'}
        numberOfLines={1}
        style={styles.text}
      >
        {formatPreview(message, member.id)}
      </AppText>
    </>
  );
}

function formatPreview({ status, author, preview }: MessageSummary, currentMemberId: string) {
  if (status !== 'sent' || !author) return preview;
  return `${author.id === currentMemberId ? 'You' : getFirstName(author.name)}: ${preview}`;
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
