import { PanResponder, StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { COMPACT_FONT_SCALE, radius, spacing, type Theme } from '@/constants/theme';
import { useTimeZone } from '@/context/MembershipContext';
import { useStyles } from '@/context/ThemeContext';
import { useToday } from '@/hooks/useToday';
import { filterByDate, listWeekDates, type TimeRange } from '@/utils/calendarDates';
import { formatLocalDate } from '@/utils/dateFormats';
import { playSelectionHaptic } from '@/utils/feedback';
import { formatCount } from '@/utils/text';

const SWIPE_DISTANCE = 16;

export interface WeekStripProps {
  date: string;
  minimumDate?: string;
  /** A date that overlaps any of these ranges gets a dot. */
  markedRanges: TimeRange[];
  /** What screen readers call one marked range, such as "booking". */
  markName: string;
  onChange: (date: string) => void;
  onSwipe: (weekCount: number) => void;
}

export function WeekStrip({
  date,
  minimumDate,
  markedRanges,
  markName,
  onChange,
  onSwipe,
}: WeekStripProps) {
  const styles = useStyles(createStyles);
  const timeZone = useTimeZone();
  const today = useToday();
  const { panHandlers } = PanResponder.create({
    onMoveShouldSetPanResponderCapture: (_event, { dx }) => Math.abs(dx) > SWIPE_DISTANCE,
    onPanResponderRelease: (_event, { dx }) => onSwipe(-Math.sign(dx)),
  });

  function selectDate(nextDate: string) {
    playSelectionHaptic();
    onChange(nextDate);
  }

  return (
    <View {...panHandlers} role="radiogroup" aria-label="Date" style={styles.strip}>
      {listWeekDates(date).map((weekDate) => {
        const isSelected = weekDate === date;
        const markCount = filterByDate(markedRanges, weekDate, timeZone).length;
        const unselectedColor = markCount > 0 ? 'text' : 'textMuted';
        return (
          <AppPressable
            key={weekDate}
            role="radio"
            aria-label={`${formatLocalDate(weekDate, 'EEEE, MMMM d')}, ${formatCount(markCount, markName)}`}
            aria-checked={isSelected}
            disabled={minimumDate !== undefined && weekDate < minimumDate}
            onPress={() => selectDate(weekDate)}
            style={styles.day}
          >
            <AppText
              variant="badge"
              color={weekDate === today ? 'primary' : 'textMuted'}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {formatLocalDate(weekDate, 'EEE')}
            </AppText>
            <View
              style={[
                styles.number,
                weekDate === today && styles.today,
                isSelected && styles.filled,
              ]}
            >
              <AppText
                variant="button"
                color={isSelected ? 'onPrimary' : unselectedColor}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {formatLocalDate(weekDate, 'd')}
              </AppText>
            </View>
            <View style={[styles.dot, markCount > 0 && styles.filled]} />
          </AppPressable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    strip: { flexDirection: 'row', marginHorizontal: -spacing.sm },
    day: { flex: 1, alignItems: 'center', gap: spacing.xs },
    number: {
      width: 40,
      height: 40,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.card,
      backgroundColor: colors.surface,
    },
    today: { backgroundColor: colors.primaryTint },
    dot: { width: 5, height: 5, borderRadius: radius.pill, backgroundColor: colors.surface },
    filled: { backgroundColor: colors.primary },
  });
