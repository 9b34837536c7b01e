import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { COMPACT_FONT_SCALE, radius, shadows, sizes, spacing, type Theme } from '@/constants/theme';
import { useStyles } from '@/context/ThemeContext';
import type { SingleChoiceProps } from '@/types/choice';
import { playSelectionHaptic } from '@/utils/feedback';

// With more options, each segment is as wide as its label needs, so that all of them fit.
const MAX_EQUAL_WIDTH_COUNT = 3;

interface SegmentedControlProps<Value> extends SingleChoiceProps<Value> {
  isDisabled?: boolean;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isDisabled,
}: SegmentedControlProps<Value>) {
  const styles = useStyles(createStyles);
  const flexBasis = options.length <= MAX_EQUAL_WIDTH_COUNT ? 0 : 'auto';

  function selectValue(nextValue: Value) {
    if (nextValue === value) return;
    playSelectionHaptic();
    onChange(nextValue);
  }

  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <AppPressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            disabled={isDisabled && !isSelected}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => selectValue(option.value)}
            style={[styles.segment, { flexBasis }, isSelected && styles.selectedSegment]}
          >
            <AppText
              variant="captionStrong"
              color={isSelected ? 'primary' : 'textMuted'}
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {option.label}
            </AppText>
          </AppPressable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      padding: spacing.xs,
      borderRadius: radius.control,
      backgroundColor: colors.controlBackground,
    },
    segment: {
      flexGrow: 1,
      flexShrink: 1,
      minHeight: sizes.touchTarget - 2 * spacing.xs,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.xs,
      borderRadius: radius.control - 2,
    },
    selectedSegment: { backgroundColor: colors.raisedSurface, boxShadow: shadows.raised },
  });
