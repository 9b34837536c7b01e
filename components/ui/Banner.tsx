import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { radius, sizes, spacing, tones, type Theme, type Tone } from '@/constants/theme';
import { useStyles, useTheme } from '@/context/ThemeContext';
import type { IconName } from '@/types/icon';

interface BannerProps {
  message: string;
  icon: IconName;
  tone?: Tone;
  /** A text button at the end of the banner. */
  action?: { label: string; onPress: () => void };
  /** Makes the whole banner a button. */
  onPress?: () => void;
}

export function Banner({ message, icon, tone = 'neutral', action, onPress }: BannerProps) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  const style = [
    styles.banner,
    tone === 'neutral' ? styles.neutral : { backgroundColor: colors[background] },
  ];
  const content = (
    <>
      <Icon name={icon} size={18} color={foreground} />
      <AppText variant="captionStrong" color={foreground} style={styles.message}>
        {message}
      </AppText>
    </>
  );

  if (onPress) {
    return (
      <AppPressable onPress={onPress} style={style}>
        {content}
        <Icon name="chevron-forward" size={16} color={foreground} />
      </AppPressable>
    );
  }
  return (
    <View aria-live="polite" style={style}>
      {content}
      {action && <Button variant="text" {...action} />}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    banner: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      borderRadius: radius.card,
    },
    neutral: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
    message: { flex: 1, paddingVertical: spacing.md },
  });
