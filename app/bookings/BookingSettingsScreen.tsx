import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';

export function BookingSettingsScreen() {
  return <Screen header={<StackHeader title="BookingSettings" />} />;
}
