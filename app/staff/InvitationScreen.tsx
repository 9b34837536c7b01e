import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';

export function InvitationScreen() {
  return <Screen header={<StackHeader title="Invitation" />} />;
}
