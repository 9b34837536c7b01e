import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';

export function BookingDetailScreen() {
  return <Screen header={<StackHeader title="BookingDetail" />} />;
}
