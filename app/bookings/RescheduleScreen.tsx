import { FallbackScreen } from '@/components/booking/FallbackScreen';
import { RescheduleForm } from '@/components/booking/RescheduleForm';
import { useBooking } from '@/hooks/useBookings';
import type { RootScreenProps } from '@/navigation/types';

export function RescheduleScreen({ route }: RootScreenProps<'Reschedule'>) {
  const query = useBooking(route.params.bookingId);
  if (!query.data) return <FallbackScreen title="Reschedule" query={query} />;
  return <RescheduleForm key={query.data.id} booking={query.data} />;
}
