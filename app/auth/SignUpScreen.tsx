import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';

export function SignUpScreen() {
  return <Screen header={<StackHeader title="SignUp" />} />;
}
