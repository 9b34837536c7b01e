import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { spacing, type Theme } from '@/constants/theme';
import { useStyles } from '@/context/ThemeContext';
import { useBarBottomMargin } from '@/hooks/useContentBottomInset';

/** Holds a screen's main action above the home indicator, or above the keyboard when it is open. */
export function ScreenFooter({ children }: PropsWithChildren) {
  const styles = useStyles(createStyles);
  const paddingBottom = useBarBottomMargin();
  return (
    <KeyboardStickyView
      offset={{ opened: paddingBottom - spacing.md }}
      style={[styles.footer, { paddingBottom }]}
    >
      {children}
    </KeyboardStickyView>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
  });
