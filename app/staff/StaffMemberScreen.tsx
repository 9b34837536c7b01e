import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { WorkingHoursRow } from '@/components/hours/WorkingHoursRow';
import { MemberContent } from '@/components/staff/MemberContent';
import { MemberNameSheet } from '@/components/staff/MemberNameSheet';
import { MemberProfile } from '@/components/staff/MemberProfile';
import { RemoveMemberSheet } from '@/components/staff/RemoveMemberSheet';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackHeader } from '@/components/ui/StackHeader';
import type { RootScreenProps } from '@/navigation/types';
import type { CalendarStatus, Member } from '@/types/api';

const CALENDAR_STATUS_LABELS: Record<CalendarStatus, string> = {
  connected: 'Connected',
  disconnected: 'Not connected',
  reconnect_required: 'Needs reconnecting',
};

export function StaffMemberScreen({ route }: RootScreenProps<'StaffMember'>) {
  return (
    <Screen header={<StackHeader title="Team member" />}>
      <MemberContent memberId={route.params.memberId}>
        {(member) => <MemberDetails member={member} />}
      </MemberContent>
    </Screen>
  );
}

function MemberDetails({ member }: { member: Member }) {
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'name' | 'removal' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <ScrollContent>
      <MemberProfile member={member} />
      <RowGroup>
        <ListRow
          icon="person-outline"
          title="Name"
          subtitle={member.name}
          onPress={() => setOpenSheet('name')}
        />
        <WorkingHoursRow member={member} />
        <ListRow
          icon="airplane-outline"
          title="Time off"
          subtitle="Days and hours that can't be booked"
          onPress={() => navigation.navigate('TimeOff', { memberId: member.id })}
        />
        <ListRow
          icon="calendar-outline"
          title="Google Calendar"
          subtitle={CALENDAR_STATUS_LABELS[member.calendarStatus]}
        />
      </RowGroup>
      {member.role === 'staff' && (
        <RowGroup>
          <ListRow
            icon="person-remove-outline"
            tone="danger"
            title="Remove from team"
            hasChevron={false}
            onPress={() => setOpenSheet('removal')}
          />
        </RowGroup>
      )}
      {openSheet === 'name' && <MemberNameSheet member={member} onClose={closeSheet} />}
      {openSheet === 'removal' && (
        <RemoveMemberSheet member={member} onRemoved={navigation.goBack} onClose={closeSheet} />
      )}
    </ScrollContent>
  );
}
