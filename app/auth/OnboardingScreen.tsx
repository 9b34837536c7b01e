import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';

export function OnboardingScreen() {
  return <Screen header={<StackHeader title="Onboarding" />} />;
}
