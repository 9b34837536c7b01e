import { useNavigation } from '@react-navigation/native';
import { isAfter } from 'date-fns';
import { useState } from 'react';

import { BookingMemberBadge } from '@/components/booking/BookingMemberBadge';
import { TimeZoneNote } from '@/components/booking/TimeZoneNote';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useTimeZone } from '@/context/MembershipContext';
import { useLeadBookings } from '@/hooks/useBookings';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { formatRelativeDay, formatTimeRange } from '@/utils/dateFormats';
import { joinDetails } from '@/utils/text';

const COLLAPSED_ROW_COUNT = 3;

/** The lead's upcoming bookings, then its past ones. It renders nothing when there are none. */
export function LeadBookings({ leadId }: { leadId: string }) {
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const now = useCurrentTime();
  const bookings = useLeadBookings(leadId).data ?? [];
  const [isExpanded, setIsExpanded] = useState(false);
  const upcoming = bookings.filter(({ end }) => isAfter(end, now));
  const past = bookings.filter(({ end }) => !isAfter(end, now)).reverse();
  const rowCount = isExpanded ? bookings.length : COLLAPSED_ROW_COUNT;

  if (bookings.length === 0) return null;
  return (
    <>
      <SectionHeading
        title="Bookings"
        count={bookings.length}
        action={
          bookings.length > rowCount && (
            <Button variant="text" label="Show all" onPress={() => setIsExpanded(true)} />
          )
        }
      />
      <RowGroup>
        {[...upcoming, ...past].slice(0, rowCount).map((booking) => (
          <ListRow
            key={booking.id}
            icon="calendar-outline"
            tone={past.includes(booking) ? 'neutral' : 'primary'}
            title={formatRelativeDay(booking.start, now, timeZone)}
            subtitle={joinDetails(
              formatTimeRange(booking.start, booking.end, timeZone),
              booking.title,
            )}
            trailing={<BookingMemberBadge booking={booking} />}
            onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
          />
        ))}
      </RowGroup>
      <TimeZoneNote />
    </>
  );
}
