import { useNavigation } from '@react-navigation/native';

import { Banner } from '@/components/ui/Banner';
import { useTimeZone } from '@/context/MembershipContext';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useReminders } from '@/hooks/useReminders';
import { getDueStatus } from '@/utils/reminderTimes';
import { formatCount } from '@/utils/text';

export function DueRemindersBanner() {
  const navigation = useNavigation();
  const now = useCurrentTime();
  const timeZone = useTimeZone();
  const { data: reminders = [], hasNextPage } = useReminders();

  const dueCount = reminders.filter(
    ({ dueAt }) => getDueStatus(dueAt, now, timeZone) !== 'upcoming',
  ).length;
  if (dueCount === 0) return null;

  const isCountPartial = hasNextPage && dueCount === reminders.length;
  return (
    <Banner
      tone="warning"
      icon="alarm"
      message={`${isCountPartial ? 'At least ' : ''}${formatCount(dueCount, 'follow-up')} due today`}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
