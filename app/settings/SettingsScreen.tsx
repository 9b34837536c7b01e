import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';

export function SettingsScreen() {
  return <Screen header={<StackHeader title="Settings" />} />;
}
