import { useNavigation } from '@react-navigation/native';

import { ListRow } from '@/components/ui/ListRow';
import type { Member } from '@/types/api';
import { formatWeeklyHours } from '@/utils/weeklyHours';

export function WorkingHoursRow({ member }: { member: Member }) {
  const navigation = useNavigation();

  return (
    <ListRow
      icon="time-outline"
      title="Working hours"
      subtitle={formatWeeklyHours(member.hours)}
      onPress={() => navigation.navigate('WorkingHours', { memberId: member.id })}
    />
  );
}
