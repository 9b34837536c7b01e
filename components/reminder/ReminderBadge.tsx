import { Badge } from '@/components/ui/Badge';
import type { Tone } from '@/constants/theme';
import { useTimeZone } from '@/context/MembershipContext';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { Reminder } from '@/types/api';
import { formatDueTime, getDueStatus, type DueStatus } from '@/utils/reminderTimes';

const STATUS_TONES: Record<DueStatus, Tone> = {
  overdue: 'danger',
  today: 'warning',
  upcoming: 'neutral',
};

export function ReminderBadge({ reminder }: { reminder: Reminder }) {
  const now = useCurrentTime();
  const timeZone = useTimeZone();
  return (
    <Badge
      icon="alarm-outline"
      tone={STATUS_TONES[getDueStatus(reminder.dueAt, now, timeZone)]}
      label={formatDueTime(reminder.dueAt, now, timeZone)}
    />
  );
}
