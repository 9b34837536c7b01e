import { useState } from 'react';

import { TimeZoneNote } from '@/components/booking/TimeZoneNote';
import { TimeOffCard } from '@/components/hours/TimeOffCard';
import { TimeOffSheet } from '@/components/hours/TimeOffSheet';
import { ReadOnlyBanner } from '@/components/staff/ReadOnlyBanner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { StackHeader } from '@/components/ui/StackHeader';
import { useMembership } from '@/context/MembershipContext';
import { useTimeOff } from '@/hooks/useTimeOff';
import type { RootScreenProps } from '@/navigation/types';

export function TimeOffScreen({ route }: RootScreenProps<'TimeOff'>) {
  const { memberId } = route.params;
  const { isReadOnly } = useMembership().member;
  const query = useTimeOff(memberId);
  const [isAdding, setIsAdding] = useState(false);

  return (
    <Screen header={<StackHeader title="Time off" />}>
      <PagedList
        query={query}
        renderItem={(timeOff) => (
          <TimeOffCard key={timeOff.id} memberId={memberId} timeOff={timeOff} />
        )}
        header={
          <>
            <ReadOnlyBanner />
            <TimeZoneNote />
          </>
        }
        emptyState={
          <EmptyState
            icon="airplane-outline"
            title="No time off planned"
            message="Vacations and hours away show here, and those times aren't offered."
          />
        }
      />
      {!isReadOnly && (
        <ScreenFooter>
          <Button label="Add time off" icon="add" onPress={() => setIsAdding(true)} />
        </ScreenFooter>
      )}
      {isAdding && <TimeOffSheet memberId={memberId} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
