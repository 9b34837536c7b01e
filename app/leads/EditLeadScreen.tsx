import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';

export function EditLeadScreen() {
  return <Screen header={<StackHeader title="EditLead" />} />;
}
