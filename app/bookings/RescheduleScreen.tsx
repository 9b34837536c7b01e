import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';

export function RescheduleScreen() {
  return <Screen header={<StackHeader title="Reschedule" />} />;
}
