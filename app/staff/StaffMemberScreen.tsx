import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';

export function StaffMemberScreen() {
  return <Screen header={<StackHeader title="StaffMember" />} />;
}
