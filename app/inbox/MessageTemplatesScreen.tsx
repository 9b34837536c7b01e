import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';

export function MessageTemplatesScreen() {
  return <Screen header={<StackHeader title="MessageTemplates" />} />;
}
