import { WorkingHoursForm } from '@/components/hours/WorkingHoursForm';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useMembers } from '@/hooks/useMembers';
import type { RootScreenProps } from '@/navigation/types';

export function WorkingHoursScreen({ route }: RootScreenProps<'WorkingHours'>) {
  const query = useMembers();
  const member = query.data?.find(({ id }) => id === route.params.memberId);

  return (
    <Screen header={<StackHeader title="Working hours" />}>
      <QueryContent query={query}>
        {() =>
          member ? (
            <WorkingHoursForm member={member} />
          ) : (
            <EmptyState
              icon="people-outline"
              title="Not found"
              message="This person is no longer on the team."
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}
