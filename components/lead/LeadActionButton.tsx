import { StyleSheet } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { COMPACT_FONT_SCALE, radius, spacing, type Theme } from '@/constants/theme';
import { useStyles } from '@/context/ThemeContext';
import type { IconName } from '@/types/icon';

interface LeadActionButtonProps {
  icon: IconName;
  label: string;
  /** undefined disables the button. */
  onPress: (() => void) | undefined;
}

export function LeadActionButton({ icon, label, onPress }: LeadActionButtonProps) {
  const styles = useStyles(createStyles);
  return (
    <AppPressable aria-label={label} disabled={!onPress} onPress={onPress} style={styles.button}>
      <Icon name={icon} color="primary" />
      <AppText
        variant="badge"
        color="primary"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    button: {
      flex: 1,
      alignItems: 'center',
      gap: 2,
      paddingVertical: spacing.sm,
      borderRadius: radius.control,
      backgroundColor: colors.primaryTint,
    },
  });
