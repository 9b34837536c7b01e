import { WorkingHoursForm } from '@/components/hours/WorkingHoursForm';
import { MemberContent } from '@/components/staff/MemberContent';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import type { RootScreenProps } from '@/navigation/types';

export function WorkingHoursScreen({ route }: RootScreenProps<'WorkingHours'>) {
  return (
    <Screen header={<StackHeader title="Working hours" />}>
      <MemberContent memberId={route.params.memberId}>
        {(member) => <WorkingHoursForm member={member} />}
      </MemberContent>
    </Screen>
  );
}
