import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';

export function SubscriptionScreen() {
  return <Screen header={<StackHeader title="Subscription" />} />;
}
