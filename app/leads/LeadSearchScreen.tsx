import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';

export function LeadSearchScreen() {
  return <Screen header={<StackHeader title="LeadSearch" />} />;
}
