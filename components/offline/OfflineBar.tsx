import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { spacing, type Theme } from '@/constants/theme';
import { useStyles } from '@/context/ThemeContext';
import { useAccount } from '@/hooks/useAccount';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useQueueEntries } from '@/hooks/useSendQueue';
import { isPendingEntry, type QueueEntry } from '@/services/sendQueue';
import { formatCount } from '@/utils/text';

export function OfflineBar() {
  return useIsOnline() ? null : <OfflineStatus />;
}

function OfflineStatus() {
  const styles = useStyles(createStyles);
  const pendingEntries = useQueueEntries(useAccount().data?.user.id).filter(isPendingEntry);

  return (
    <View aria-live="polite" style={styles.bar}>
      <Icon name="cloud-offline-outline" size={16} color="onHero" />
      <AppText variant="captionStrong" color="onHero" style={styles.message}>
        {formatStatus(pendingEntries)}
      </AppText>
    </View>
  );
}

function formatStatus(pendingEntries: QueueEntry[]): string {
  if (pendingEntries.length === 0) return "Offline. Showing what's saved on this phone.";
  const noun = pendingEntries.every(({ type }) => type === 'message') ? 'message' : 'update';
  return `Offline. ${formatCount(pendingEntries.length, noun)} will send when you're back.`;
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      backgroundColor: colors.offlineBar,
    },
    message: { flexShrink: 1 },
  });
