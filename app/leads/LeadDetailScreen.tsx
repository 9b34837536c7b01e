import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';

export function LeadDetailScreen() {
  return <Screen header={<StackHeader title="LeadDetail" />} />;
}
