import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';

export function ConversationScreen() {
  return <Screen header={<StackHeader title="Conversation" />} />;
}
