import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';

export function NewPasswordScreen() {
  return <Screen header={<StackHeader title="NewPassword" />} />;
}
