import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';

export function StaffScreen() {
  return <Screen header={<StackHeader title="Staff" />} />;
}
