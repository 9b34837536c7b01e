import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { spacing } from '@/constants/theme';
import { useMembership } from '@/context/MembershipContext';
import { useRetryMessage } from '@/hooks/useMessages';
import { useMessageQueue } from '@/hooks/useSendQueue';
import type { ThreadMessage } from '@/utils/thread';

/** Shows the failure reason of `message`, with its recovery actions. */
export function MessageFailure({ message }: { message: ThreadMessage }) {
  const { id, leadId, failureReason, isQueued } = message;
  const navigation = useNavigation();
  const canWrite = !useMembership().member.isReadOnly;
  const retry = useRetryMessage(message);
  const { discardMessage } = useMessageQueue(leadId);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  return (
    <View style={styles.failure}>
      <AppText role="alert" variant="caption" color="danger" align="right" style={styles.reason}>
        {failureReason}
      </AppText>
      <View style={styles.actions}>
        {isQueued && (
          <Button variant="text" label="Delete" onPress={() => setIsConfirmingDelete(true)} />
        )}
        {!isQueued && canWrite && (
          <Button
            variant="text"
            label="Change email"
            onPress={() => navigation.navigate('EditLead', { leadId })}
          />
        )}
        {canWrite && (
          <Button
            variant="text"
            icon="refresh"
            label="Retry"
            isLoading={retry.isPending}
            onPress={retry.mutate}
          />
        )}
      </View>
      {isConfirmingDelete && (
        <ConfirmSheet
          isDestructive
          title="Delete this message?"
          message="It was never sent, and it can't be brought back."
          confirmLabel="Delete message"
          onConfirm={() => discardMessage(id)}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { maxWidth: '84%' },
  reason: { paddingHorizontal: spacing.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
});
