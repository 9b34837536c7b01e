import { NoBookings } from '@/components/booking/NoBookings';
import { EmptyState } from '@/components/ui/EmptyState';
import { useTimeZone } from '@/context/MembershipContext';
import { useBookingList } from '@/hooks/useBookings';
import { formatBookingStart } from '@/utils/bookingText';
import { getLocalDate } from '@/utils/localDates';

interface EmptyDayProps {
  date: string;
  memberId?: string;
  onSelectDate: (date: string) => void;
}

/** The state of a `date` without bookings. It links to the next date that has one. */
export function EmptyDay({ date, memberId, onSelectDate }: EmptyDayProps) {
  const timeZone = useTimeZone();
  const upcomingBookings = useBookingList({ period: 'upcoming', memberId }).data;
  const nextBooking = upcomingBookings?.find(({ start }) => getLocalDate(start, timeZone) > date);

  if (!nextBooking) return <NoBookings title="Nothing booked" />;
  return (
    <EmptyState
      icon="cafe-outline"
      title="Nothing booked"
      message={`Next up: ${formatBookingStart(nextBooking, timeZone)}`}
      action={{
        label: 'Go to that day',
        variant: 'secondary',
        onPress: () => onSelectDate(getLocalDate(nextBooking.start, timeZone)),
      }}
    />
  );
}
