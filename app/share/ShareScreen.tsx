import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';

export function ShareScreen() {
  return <Screen header={<TabHeader overline="Porchlight" title="Share" />} />;
}
