import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';

export function TimeOffScreen() {
  return <Screen header={<StackHeader title="TimeOff" />} />;
}
