import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { radius, sizes, spacing, type Theme } from '@/constants/theme';
import { useStyles } from '@/context/ThemeContext';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import type { IconName } from '@/types/icon';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonProps;
  /** Pass false to omit the icon at a compact height, where `action` needs the space. */
  hasCompactIcon?: boolean;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  hasCompactIcon = true,
}: EmptyStateProps) {
  const styles = useStyles(createStyles);
  const isCompact = useIsCompactHeight();
  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      {isCompact && hasCompactIcon && (
        <View style={[styles.innerCircle, styles.compactCircle]}>
          <Icon name={icon} size={26} color="primary" />
        </View>
      )}
      {!isCompact && (
        <View style={styles.outerCircle}>
          <View style={styles.innerCircle}>
            <Icon name={icon} size={38} color="primary" />
          </View>
        </View>
      )}
      <AppText variant="subtitle" role="heading" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: { alignItems: 'center', gap: spacing.sm, padding: spacing.xl },
    compactContainer: { padding: spacing.sm },
    outerCircle: {
      marginBottom: spacing.md,
      padding: spacing.md,
      borderRadius: radius.pill,
      backgroundColor: colors.primaryTint,
    },
    innerCircle: {
      width: 88,
      height: 88,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      backgroundColor: colors.primaryTintStrong,
    },
    compactCircle: { width: sizes.control, height: sizes.control },
    action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
  });
