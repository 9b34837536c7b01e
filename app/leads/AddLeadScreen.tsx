import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';

export function AddLeadScreen() {
  return <Screen header={<StackHeader title="AddLead" />} />;
}
