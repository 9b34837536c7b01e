import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';

export function InsightsScreen() {
  return <Screen header={<StackHeader title="Insights" />} />;
}
