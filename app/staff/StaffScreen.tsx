import { useState } from 'react';

import { InvitedMemberRow } from '@/components/staff/InvitedMemberRow';
import { InviteSheet } from '@/components/staff/InviteSheet';
import { MemberRow } from '@/components/staff/MemberRow';
import { StaffReadOnlyBanner } from '@/components/staff/StaffReadOnlyBanner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { StackHeader } from '@/components/ui/StackHeader';
import { useMembers } from '@/hooks/useMembers';
import { useProGate } from '@/hooks/useProGate';
import type { RootScreenProps } from '@/navigation/types';
import type { Member } from '@/types/api';

export function StaffScreen({ navigation }: RootScreenProps<'Staff'>) {
  const query = useMembers();
  const requirePro = useProGate('staff');
  const [isInviting, setIsInviting] = useState(false);

  return (
    <Screen header={<StackHeader title="Staff" />}>
      <QueryContent query={query}>
        {(members) => (
          <ScrollContent onRefresh={query.refetch}>
            <StaffReadOnlyBanner
              onRenew={() => navigation.navigate('Upgrade', { feature: 'staff' })}
            />
            <MemberSections members={members} />
          </ScrollContent>
        )}
      </QueryContent>
      <ScreenFooter>
        <Button
          icon="person-add-outline"
          label="Invite"
          onPress={() => requirePro(() => setIsInviting(true))}
        />
      </ScreenFooter>
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
    </Screen>
  );
}

function MemberSections({ members }: { members: Member[] }) {
  const activeMembers = members.filter(({ status }) => status === 'active');
  const invitedMembers = members.filter(({ status }) => status === 'invited');

  return (
    <>
      <SectionHeading title="Team" count={activeMembers.length} />
      <RowGroup>
        {activeMembers.map((member) => (
          <MemberRow key={member.id} member={member} />
        ))}
      </RowGroup>
      {invitedMembers.length > 0 && (
        <>
          <SectionHeading title="Invited" count={invitedMembers.length} />
          <RowGroup>
            {invitedMembers.map((member) => (
              <InvitedMemberRow key={member.id} member={member} />
            ))}
          </RowGroup>
        </>
      )}
      {members.length === 1 && (
        <EmptyState
          icon="people-outline"
          title="Just you so far"
          message="Invite the people you work with, and give each their own leads, hours and bookings."
        />
      )}
    </>
  );
}
