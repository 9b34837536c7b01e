import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
import { radius, sizes, spacing, type Theme } from '@/constants/theme';
import { useStyles } from '@/context/ThemeContext';
import type { IconName } from '@/types/icon';

export interface FieldProps {
  label: string;
  icon?: IconName;
  hint?: string;
  error?: string;
}

type FieldFrameProps = PropsWithChildren<FieldProps & { isFocused?: boolean }>;

/** The label, border, hint and error around an input. */
export function FieldFrame({ label, icon, hint, error, isFocused, children }: FieldFrameProps) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.field}>
      <AppText variant="label" color="textMuted" aria-hidden>
        {label}
      </AppText>
      <View
        style={[styles.box, isFocused && styles.focusedBox, Boolean(error) && styles.invalidBox]}
      >
        {icon && <Icon name={icon} color="textMuted" />}
        {children}
      </View>
      <FieldError message={error} />
      {Boolean(hint) && !error && (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    field: { gap: 6, marginTop: spacing.xs, marginBottom: 2 },
    box: {
      minHeight: sizes.control,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      borderRadius: radius.control,
      borderWidth: 1,
      borderColor: colors.inputBorder,
      backgroundColor: colors.surface,
    },
    focusedBox: { borderColor: colors.primary },
    invalidBox: { borderColor: colors.danger },
  });
