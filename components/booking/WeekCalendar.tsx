import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { WeekStrip, type WeekStripProps } from '@/components/booking/WeekStrip';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { DateTimePicker } from '@/components/ui/DateTimePicker';
import { Icon } from '@/components/ui/Icon';
import { sizes, spacing } from '@/constants/theme';
import { useToday } from '@/hooks/useToday';
import { DAYS_PER_WEEK, getWeekStart } from '@/utils/calendarDates';
import { formatLocalDate } from '@/utils/dateFormats';
import { addLocalDays } from '@/utils/localDates';

/** A week strip below its month, which opens the date picker. */
export function WeekCalendar(props: Omit<WeekStripProps, 'onSwipe'>) {
  const { date, minimumDate, onChange } = props;
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const monthName = formatLocalDate(date, 'MMMM yyyy');

  function shiftWeek(weekCount: number) {
    const nextDate = addLocalDays(date, weekCount * DAYS_PER_WEEK);
    onChange(minimumDate && nextDate < minimumDate ? minimumDate : nextDate);
  }

  function confirmDate(nextDate: string) {
    setIsPickerOpen(false);
    onChange(nextDate);
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.toolbar}>
        <AppPressable
          aria-label={`${monthName}, choose a date`}
          onPress={() => setIsPickerOpen(true)}
          style={styles.month}
        >
          <AppText variant="button" numberOfLines={1} style={styles.monthName}>
            {monthName}
          </AppText>
          <Icon name="chevron-down" size={16} />
        </AppPressable>
        {date !== today && (
          <AppPressable onPress={() => onChange(today)} style={styles.button}>
            <Badge label="Today" tone="primary" />
          </AppPressable>
        )}
        <AppPressable
          aria-label="Previous week"
          disabled={minimumDate !== undefined && getWeekStart(date) <= minimumDate}
          onPress={() => shiftWeek(-1)}
          style={styles.button}
        >
          <Icon name="chevron-back" />
        </AppPressable>
        <AppPressable aria-label="Next week" onPress={() => shiftWeek(1)} style={styles.button}>
          <Icon name="chevron-forward" />
        </AppPressable>
      </View>
      <WeekStrip {...props} onSwipe={shiftWeek} />
      {isPickerOpen && (
        <DateTimePicker
          title="Go to date"
          mode="date"
          value={date}
          minimumDate={minimumDate}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { marginTop: -spacing.sm, marginBottom: -spacing.xs },
  toolbar: { flexDirection: 'row', minHeight: sizes.touchTarget, marginRight: -spacing.sm },
  month: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  monthName: { flexShrink: 1 },
  button: { minWidth: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
