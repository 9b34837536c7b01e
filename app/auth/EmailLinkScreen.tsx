import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';

export function EmailLinkScreen() {
  return <Screen header={<StackHeader title="EmailLink" />} />;
}
