import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/ui/Button';
import { useUpcomingLeadBookings } from '@/hooks/useUpcomingLeadBookings';

export function BookAppointmentButton({ leadId }: { leadId: string }) {
  const navigation = useNavigation();
  const isBooked = useUpcomingLeadBookings(leadId).length > 0;

  return (
    <Button
      icon="calendar-outline"
      label={isBooked ? 'Book another appointment' : 'Book appointment'}
      variant={isBooked ? 'secondary' : 'primary'}
      onPress={() => navigation.navigate('BookAppointment', { leadId })}
    />
  );
}
