import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { spacing, type Theme } from '@/constants/theme';
import { useStyles } from '@/context/ThemeContext';
import { useIsOnline } from '@/hooks/useIsOnline';

export function OfflineBar() {
  const styles = useStyles(createStyles);
  if (useIsOnline()) return null;

  return (
    <View aria-live="polite" style={styles.bar}>
      <Icon name="cloud-offline-outline" size={16} color="onHero" />
      <AppText variant="captionStrong" color="onHero" style={styles.message}>
        Offline.
      </AppText>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      padding: spacing.sm,
      backgroundColor: colors.offlineBar,
    },
    message: { flexShrink: 1 },
  });
