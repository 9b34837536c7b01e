import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/FieldError';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/theme';
import { useQueuedMessages } from '@/hooks/useSendQueue';
import type { QueuedMessage } from '@/services/sendQueue';

interface FailedMessagesSheetProps {
  messages: QueuedMessage[];
  onClose: () => void;
}

export function FailedMessagesSheet({ messages, onClose }: FailedMessagesSheetProps) {
  const { retryMessage, discardMessage } = useQueuedMessages();

  return (
    <Sheet title="Failed messages" onClose={onClose}>
      {messages.map(({ id, leadName, body, failureReason }) => (
        <Card key={id} style={styles.card}>
          <AppText variant="bodyStrong">To {leadName}</AppText>
          <AppText color="textSecondary" selectable>
            {body}
          </AppText>
          <FieldError message={failureReason ?? undefined} />
          <View style={styles.actions}>
            <Button variant="text" label="Discard" onPress={() => discardMessage(id)} />
            <Button variant="text" icon="refresh" label="Retry" onPress={() => retryMessage(id)} />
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
