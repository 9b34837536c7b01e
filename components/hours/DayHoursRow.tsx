import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IntervalSheet } from '@/components/hours/IntervalSheet';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppSwitch } from '@/components/ui/AppSwitch';
import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldError';
import { Icon } from '@/components/ui/Icon';
import { COMPACT_FONT_SCALE, radius, sizes, spacing, type Theme } from '@/constants/theme';
import { useStyles } from '@/context/ThemeContext';
import {
  DEFAULT_INTERVAL,
  formatLocalInterval,
  suggestNextInterval,
  type LocalInterval,
  type Weekday,
} from '@/utils/weeklyHours';

interface DayHoursRowProps {
  weekday: Weekday;
  intervals: LocalInterval[];
  error?: string;
  isDisabled?: boolean;
  onChange: (intervals: LocalInterval[]) => void;
  onCopy: () => void;
}

export function DayHoursRow({
  weekday,
  intervals,
  error,
  isDisabled,
  onChange,
  onCopy,
}: DayHoursRowProps) {
  const styles = useStyles(createStyles);
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const editedInterval = editedIndex === null ? undefined : intervals[editedIndex];
  const isOpen = intervals.length > 0;

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <AppSwitch
          label={weekday.name}
          value={isOpen}
          isDisabled={isDisabled}
          onChange={(shouldOpen) => onChange(shouldOpen ? [DEFAULT_INTERVAL] : [])}
        />
        <AppText
          variant="bodyStrong"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.dayName}
          aria-hidden
        >
          {weekday.shortName}
        </AppText>
        <View style={styles.intervals}>
          {!isOpen && (
            <AppText variant="caption" color="textMuted" align="right">
              Closed
            </AppText>
          )}
          {intervals.map((interval, index) =>
            isDisabled ? (
              <AppText key={index} variant="captionStrong" align="right">
                {formatLocalInterval(interval)}
              </AppText>
            ) : (
              <AppPressable
                key={index}
                aria-label={`${weekday.name}, ${formatLocalInterval(interval)}`}
                onPress={() => setEditedIndex(index)}
                style={styles.interval}
              >
                <AppText variant="captionStrong" align="center">
                  {formatLocalInterval(interval)}
                </AppText>
              </AppPressable>
            ),
          )}
        </View>
        {isOpen && !isDisabled && (
          <AppPressable
            aria-label={`Add hours on ${weekday.name}`}
            onPress={() => onChange([...intervals, suggestNextInterval(intervals)])}
            style={styles.addButton}
          >
            <Icon name="add" size={22} color="primary" />
          </AppPressable>
        )}
      </View>
      <FieldError message={error} />
      {editedInterval && (
        <IntervalSheet
          dayName={weekday.name}
          interval={editedInterval}
          onChange={(edited) =>
            onChange(
              intervals.map((interval, index) => (index === editedIndex ? edited : interval)),
            )
          }
          onCopy={onCopy}
          onRemove={() => onChange(intervals.filter((_, index) => index !== editedIndex))}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: { gap: spacing.sm, paddingVertical: spacing.sm },
    row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
    dayName: { minWidth: '15%', marginLeft: spacing.sm },
    intervals: { flex: 1, gap: spacing.sm },
    interval: {
      minHeight: sizes.touchTarget,
      justifyContent: 'center',
      borderRadius: radius.control,
      backgroundColor: colors.controlBackground,
    },
    addButton: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      marginRight: -spacing.lg,
    },
  });
