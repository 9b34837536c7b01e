import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';

export function FormEditorScreen() {
  return <Screen header={<StackHeader title="FormEditor" />} />;
}
