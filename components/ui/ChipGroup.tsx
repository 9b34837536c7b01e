import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { radius, sizes, spacing, type Theme } from '@/constants/theme';
import { useStyles } from '@/context/ThemeContext';
import type { SingleChoiceProps } from '@/types/choice';

/** A row of single-choice chips. It wraps, unless it is inside a horizontal ScrollView. */
export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>) {
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <AppPressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.chip, isSelected && styles.selectedChip]}
          >
            <AppText variant="bodyStrong" color={isSelected ? 'primary' : 'text'} numberOfLines={1}>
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
    group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    chip: {
      minHeight: sizes.touchTarget,
      maxWidth: 240,
      justifyContent: 'center',
      paddingHorizontal: spacing.lg,
      borderRadius: radius.pill,
      borderWidth: 1,
      borderColor: colors.inputBorder,
      backgroundColor: colors.surface,
    },
    selectedChip: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  });
