import * as SplashScreen from 'expo-splash-screen';
import type { FallbackProps } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { spacing, type Theme } from '@/constants/theme';
import { useClearQueryCache } from '@/context/QueryProvider';
import { useStyles } from '@/context/ThemeContext';

/** Replaces the app after a render error. The send queue and drafts are not affected. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const styles = useStyles(createStyles);
  const clearQueryCache = useClearQueryCache();

  async function restartApp() {
    // Cached data that caused the error would cause it again on every start.
    await clearQueryCache();
    resetErrorBoundary();
  }

  return (
    <View style={styles.screen} onLayout={() => SplashScreen.hide()}>
      <EmptyState
        icon="construct-outline"
        title="Something went wrong"
        message="Your leads and unsent messages are safe."
        action={{ label: 'Restart', onPress: restartApp }}
      />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    screen: {
      flex: 1,
      justifyContent: 'center',
      padding: spacing.lg,
      backgroundColor: colors.background,
    },
  });
