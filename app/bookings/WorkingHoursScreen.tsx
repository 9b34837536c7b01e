import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';

export function WorkingHoursScreen() {
  return <Screen header={<StackHeader title="WorkingHours" />} />;
}
