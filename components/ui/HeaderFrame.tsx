import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing, type Theme } from '@/constants/theme';
import { useStyles } from '@/context/ThemeContext';

export function HeaderFrame({
  hasBorder = true,
  children,
}: PropsWithChildren<{ hasBorder?: boolean }>) {
  const styles = useStyles(createStyles);
  const paddingTop = useSafeAreaInsets().top + spacing.md;
  return <View style={[styles.frame, hasBorder && styles.border, { paddingTop }]}>{children}</View>;
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    frame: {
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingBottom: spacing.md,
      backgroundColor: colors.surface,
    },
    border: { borderBottomWidth: 1, borderBottomColor: colors.border },
  });
