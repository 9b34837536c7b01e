import type { PropsWithChildren } from 'react';
import { RefreshControl, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { sizes, spacing } from '@/constants/theme';
import { useContentBottomInset } from '@/hooks/useContentBottomInset';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

// Keeps the focused field and its error above a ScreenFooter, which follows the keyboard.
const FOCUSED_FIELD_OFFSET = sizes.control + 2 * spacing.xxl;

interface ScrollContentProps extends PropsWithChildren {
  onRefresh?: () => Promise<unknown>;
  style?: StyleProp<ViewStyle>;
}

export function ScrollContent({ onRefresh, style, children }: ScrollContentProps) {
  const refreshControlProps = usePullToRefresh(onRefresh);
  const paddingBottom = useContentBottomInset() + spacing.lg;
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_FIELD_OFFSET}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl {...refreshControlProps} />}
      style={styles.scrollView}
      contentContainerStyle={[styles.content, style, { paddingBottom }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
