import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';

export function MagicLinkScreen() {
  return <Screen header={<StackHeader title="MagicLink" />} />;
}
