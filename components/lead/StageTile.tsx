import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { STAGE_APPEARANCE } from '@/constants/stages';
import { COMPACT_FONT_SCALE, radius, spacing, tones, type Theme } from '@/constants/theme';
import { useStyles, useTheme } from '@/context/ThemeContext';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import type { Stage } from '@/types/api';

// Below this window width, "Contacted" fits a tile only with less padding and a smaller font.
const REGULAR_LAYOUT_MIN_WIDTH = 385;
const SELECTED_ICON_COLORS = { foreground: 'onPrimary', background: 'heroDecoration' } as const;
const FIT_TO_WIDTH_PROPS = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: COMPACT_FONT_SCALE,
};

interface StageTileProps {
  stage: Stage;
  /** undefined until the counts have loaded. */
  count: number | undefined;
  isSelected: boolean;
  onPress: () => void;
}

export function StageTile({ stage, count, isSelected, onPress }: StageTileProps) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const isCompactHeight = useIsCompactHeight();
  const isNarrow = useWindowDimensions().width < REGULAR_LAYOUT_MIN_WIDTH;
  const { label, icon, tone } = STAGE_APPEARANCE[stage];
  const iconColors = isSelected ? SELECTED_ICON_COLORS : tones[tone];

  return (
    <AppPressable
      role="tab"
      aria-label={count === undefined ? label : `${label}, ${count}`}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tile, isNarrow && styles.narrowTile, isSelected && styles.selectedTile]}
    >
      {!isCompactHeight && (
        <View style={[styles.iconBox, { backgroundColor: colors[iconColors.background] }]}>
          <Icon name={icon} size={16} color={iconColors.foreground} />
        </View>
      )}
      <AppText {...FIT_TO_WIDTH_PROPS} variant="title" color={isSelected ? 'onPrimary' : 'text'}>
        {count?.toLocaleString('en-US') ?? '–'}
      </AppText>
      <AppText
        {...FIT_TO_WIDTH_PROPS}
        variant={isNarrow ? 'tab' : 'badge'}
        color={isSelected ? 'onPrimary' : 'textSecondary'}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    tile: {
      flex: 1,
      paddingLeft: 10,
      paddingVertical: 10,
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    narrowTile: { paddingLeft: 0, alignItems: 'center' },
    selectedTile: { borderColor: colors.primary, backgroundColor: colors.primary },
    iconBox: {
      width: 28,
      height: 28,
      marginBottom: spacing.xs,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: spacing.sm,
    },
  });
