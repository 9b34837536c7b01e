import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';

export function DeletedLeadsScreen() {
  return <Screen header={<StackHeader title="DeletedLeads" />} />;
}
