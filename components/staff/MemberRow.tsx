import { useNavigation } from '@react-navigation/native';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import type { Member } from '@/types/api';
import { formatWeeklyHours } from '@/utils/weeklyHours';

export function MemberRow({ member }: { member: Member }) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Avatar name={member.name} size="small" />}
      title={member.name}
      subtitle={formatWeeklyHours(member.hours)}
      badge={
        <>
          {member.role === 'owner' && <Badge tone="primary" label="Owner" />}
          {member.isReadOnly && <Badge tone="warning" label="Read-only" />}
        </>
      }
      onPress={() => navigation.navigate('StaffMember', { memberId: member.id })}
    />
  );
}
