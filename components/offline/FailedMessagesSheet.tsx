import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/theme';
import { useQueuedMessages } from '@/hooks/useSendQueue';
import type { QueuedMessage } from '@/services/sendQueue';
import { showSuccessToast } from '@/utils/feedback';

interface FailedMessagesSheetProps {
  messages: QueuedMessage[];
  onClose: () => void;
}

export function FailedMessagesSheet({ messages, onClose }: FailedMessagesSheetProps) {
  const { retryMessage, discardMessage, restoreMessage } = useQueuedMessages();

  async function deleteMessage(message: QueuedMessage) {
    await discardMessage(message.id);
    showSuccessToast('Message deleted', { label: 'Undo', onPress: () => restoreMessage(message) });
  }

  return (
    <Sheet title="Failed messages" onClose={onClose}>
      {messages.map((message) => (
        <Card key={message.id} style={styles.card}>
          <AppText variant="bodyStrong">To {message.leadName}</AppText>
          <AppText color="textSecondary" selectable>
            {message.body}
          </AppText>
          <FieldError message={message.failureReason ?? undefined} />
          <View style={styles.actions}>
            <Button variant="text" label="Delete" onPress={() => deleteMessage(message)} />
            <Button
              variant="text"
              icon="refresh"
              label="Retry"
              onPress={() => retryMessage(message.id)}
            />
          </View>
        </Card>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.xs },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.md },
});
