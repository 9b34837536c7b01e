import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconBox } from '@/components/ui/IconBox';
import { sizes, spacing, type Tone } from '@/constants/theme';
import type { IconName } from '@/types/icon';

export interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon, for example with an Avatar. */
  leading?: ReactNode;
  /** Follows the text, and wraps below it when the row is too narrow for both. */
  badge?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  badge,
  trailing,
  onPress,
  hasChevron = true,
}: ListRowProps) {
  const content = (
    <>
      {icon ? <IconBox icon={icon} tone={tone} /> : leading}
      <View style={styles.body}>
        <View style={styles.text}>
          <AppText
            variant="bodyStrong"
            color={tone === 'danger' ? 'danger' : 'text'}
            numberOfLines={2}
          >
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="caption" color="textMuted" numberOfLines={3}>
              {subtitle}
            </AppText>
          )}
        </View>
        {badge}
      </View>
      {trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <AppPressable onPress={() => onPress()} style={styles.row}>
      {content}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
