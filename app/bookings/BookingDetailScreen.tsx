import { BookingDetails } from '@/components/booking/BookingDetails';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useBooking } from '@/hooks/useBookings';
import type { RootScreenProps } from '@/navigation/types';

export function BookingDetailScreen({ route }: RootScreenProps<'BookingDetail'>) {
  const query = useBooking(route.params.bookingId);
  return (
    <Screen header={<StackHeader title="Booking" />}>
      <QueryContent query={query}>
        {(booking) => (
          <BookingDetails key={booking.id} booking={booking} onRefresh={query.refetch} />
        )}
      </QueryContent>
    </Screen>
  );
}
