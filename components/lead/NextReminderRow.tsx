import { isBefore } from 'date-fns';

import { ListRow } from '@/components/ui/ListRow';
import { useTimeZone } from '@/context/MembershipContext';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { Reminder } from '@/types/api';
import { formatDayAndTime } from '@/utils/dateFormats';

interface NextReminderRowProps {
  reminder: Reminder | null;
  onPress?: () => void;
}

export function NextReminderRow({ reminder, onPress }: NextReminderRowProps) {
  const now = useCurrentTime();
  const timeZone = useTimeZone();
  if (!reminder) return <ListRow icon="alarm-outline" title="No reminder set" onPress={onPress} />;

  const isOverdue = isBefore(reminder.dueAt, now);
  return (
    <ListRow
      icon="alarm-outline"
      tone={isOverdue ? 'danger' : 'primary'}
      title={formatDayAndTime(reminder.dueAt, now, timeZone)}
      subtitle={isOverdue ? 'Overdue reminder' : 'Next reminder'}
      onPress={onPress}
    />
  );
}
