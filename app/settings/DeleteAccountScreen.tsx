import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';

export function DeleteAccountScreen() {
  return <Screen header={<StackHeader title="DeleteAccount" />} />;
}
