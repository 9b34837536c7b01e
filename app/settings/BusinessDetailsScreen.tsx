import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';

export function BusinessDetailsScreen() {
  return <Screen header={<StackHeader title="BusinessDetails" />} />;
}
