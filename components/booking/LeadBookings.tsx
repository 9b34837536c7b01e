import { useNavigation } from '@react-navigation/native';
import { isAfter } from 'date-fns';

import { BookingMemberBadge } from '@/components/booking/BookingMemberBadge';
import { TimeZoneNote } from '@/components/booking/TimeZoneNote';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useTimeZone } from '@/context/MembershipContext';
import { useLeadBookings } from '@/hooks/useBookings';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { summarizeBooking } from '@/utils/bookingText';
import { formatRelativeDay, formatTimeRange } from '@/utils/dateFormats';
import { joinDetails } from '@/utils/text';

/** The lead's upcoming bookings, then its past ones. It renders nothing when there are none. */
export function LeadBookings({ leadId }: { leadId: string }) {
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const now = useCurrentTime();
  const bookings = useLeadBookings(leadId).data ?? [];
  const upcoming = bookings.filter(({ end }) => isAfter(end, now));
  const past = bookings.filter(({ end }) => !isAfter(end, now)).reverse();

  if (bookings.length === 0) return null;
  return (
    <>
      <SectionHeading title="Appointments" />
      <RowGroup>
        {[...upcoming, ...past].map((booking) => (
          <ListRow
            key={booking.id}
            icon="calendar-outline"
            tone={past.includes(booking) ? 'neutral' : 'primary'}
            title={formatRelativeDay(booking.start, now, timeZone)}
            subtitle={joinDetails(
              formatTimeRange(booking.start, booking.end, timeZone),
              summarizeBooking(booking),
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
