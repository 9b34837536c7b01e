import { isBefore } from 'date-fns';
import { StyleSheet } from 'react-native';

import { SlotGrid } from '@/components/booking/SlotGrid';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconBox } from '@/components/ui/IconBox';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { spacing } from '@/constants/theme';
import { useTimeZone } from '@/context/MembershipContext';
import type { SlotSelection } from '@/hooks/useSlotSelection';
import { getDayRange } from '@/utils/calendarDates';
import { formatDay, formatLocalDate } from '@/utils/dateFormats';
import { getLocalDate } from '@/utils/localDates';

interface DaySlotsProps {
  selection: SlotSelection;
  onSelect: (start: string) => void;
}

/** The slots of the selected date, or a link to the next date that has any. */
export function DaySlots({ selection, onSelect }: DaySlotsProps) {
  const timeZone = useTimeZone();
  const { query, slots, daySlots, date, time } = selection;

  if (!query.data) return <QueryFallback query={query} />;
  if (daySlots.length > 0) {
    return <SlotGrid slots={daySlots} selectedStart={time?.start} onSelect={onSelect} />;
  }

  const dayEnd = getDayRange(date, timeZone).end;
  const nextSlot = slots.find(({ start }) => !isBefore(start, dayEnd));
  return (
    <Card style={styles.card}>
      <IconBox icon="calendar-clear-outline" />
      <AppText variant="bodyStrong" align="center">
        No free times on {formatLocalDate(date)}
      </AppText>
      {nextSlot ? (
        <Button
          variant="text"
          label={`Next free day: ${formatDay(nextSlot.start, timeZone)}`}
          onPress={() => selection.setDate(getLocalDate(nextSlot.start, timeZone))}
        />
      ) : (
        <AppText variant="caption" color="textMuted" align="center">
          Try another week or a shorter length.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.sm },
});
