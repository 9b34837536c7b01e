import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BookingCard } from '@/components/booking/BookingCard';
import { NoBookings } from '@/components/booking/NoBookings';
import { TimeZoneNote } from '@/components/booking/TimeZoneNote';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { PagedList } from '@/components/ui/PagedList';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { spacing } from '@/constants/theme';
import { useTimeZone } from '@/context/MembershipContext';
import { useBookingList } from '@/hooks/useBookings';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { Booking, BookingPeriod } from '@/types/api';
import type { ChoiceOption } from '@/types/choice';
import { formatRelativeDay } from '@/utils/dateFormats';

const PERIOD_OPTIONS: ChoiceOption<BookingPeriod>[] = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];

export function BookingList({ memberId }: { memberId?: string }) {
  const timeZone = useTimeZone();
  const now = useCurrentTime();
  const [period, setPeriod] = useState<BookingPeriod>('upcoming');
  const query = useBookingList({ period, memberId });

  function renderBooking(booking: Booking, index: number) {
    const previous = query.data?.[index - 1];
    const dayName = formatRelativeDay(booking.start, now, timeZone);
    const isFirstOfDay = !previous || formatRelativeDay(previous.start, now, timeZone) !== dayName;
    return (
      <View style={styles.row}>
        {isFirstOfDay && <SectionHeading title={dayName} />}
        <BookingCard booking={booking} />
      </View>
    );
  }

  return (
    <PagedList
      query={query}
      rowGap={spacing.sm}
      renderItem={renderBooking}
      emptyState={<NoBookings title={`No ${period} bookings`} />}
      header={
        <>
          <ChipGroup label="Period" options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
          <TimeZoneNote />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md },
});
