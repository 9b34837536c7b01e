import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';

export function BookAppointmentScreen() {
  return <Screen header={<StackHeader title="BookAppointment" />} />;
}
