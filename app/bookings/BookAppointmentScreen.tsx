import { BookingForm } from '@/components/booking/BookingForm';
import { FallbackScreen } from '@/components/booking/FallbackScreen';
import { useLead } from '@/hooks/useLeadQueries';
import type { RootScreenProps } from '@/navigation/types';

export function BookAppointmentScreen({ route }: RootScreenProps<'BookAppointment'>) {
  const query = useLead(route.params.leadId);
  if (!query.data) return <FallbackScreen title="Book appointment" query={query} />;
  return <BookingForm key={query.data.id} lead={query.data} />;
}
