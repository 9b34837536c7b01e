import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';

export function RemindersScreen() {
  return <Screen header={<StackHeader title="Reminders" />} />;
}
