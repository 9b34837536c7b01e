import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';

export function ArchivedLeadsScreen() {
  return <Screen header={<StackHeader title="ArchivedLeads" />} />;
}
