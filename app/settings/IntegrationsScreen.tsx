import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';

export function IntegrationsScreen() {
  return <Screen header={<StackHeader title="Integrations" />} />;
}
