import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReminderCard } from '@/components/reminder/ReminderCard';
import { ReminderSheet } from '@/components/reminder/ReminderSheet';
import { ReadOnlyBanner } from '@/components/staff/ReadOnlyBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { StackHeader } from '@/components/ui/StackHeader';
import { spacing } from '@/constants/theme';
import { useMembership } from '@/context/MembershipContext';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useReminders } from '@/hooks/useReminders';
import type { RootScreenProps } from '@/navigation/types';
import type { Lead, ReminderWithLead } from '@/types/api';
import { getDueStatus, type DueStatus } from '@/utils/reminderTimes';

const SECTION_TITLES: Record<DueStatus, string> = {
  overdue: 'Due now',
  today: 'Later today',
  upcoming: 'Upcoming',
};

export function RemindersScreen({ navigation }: RootScreenProps<'Reminders'>) {
  const { member, business } = useMembership();
  const now = useCurrentTime();
  const remindersQuery = useReminders();
  const [snoozedLead, setSnoozedLead] = useState<Lead | null>(null);
  const statuses = (remindersQuery.data ?? []).map(({ dueAt }) =>
    getDueStatus(dueAt, now, business.timezone),
  );

  function renderReminder(reminder: ReminderWithLead, index: number) {
    const status = statuses[index];
    return (
      <View style={styles.item}>
        {status && status !== statuses[index - 1] && (
          <SectionHeading title={SECTION_TITLES[status]} />
        )}
        <ReminderCard reminder={reminder} onSnooze={() => setSnoozedLead(reminder.lead)} />
      </View>
    );
  }

  return (
    <Screen header={<StackHeader title="Reminders" />}>
      <PagedList
        query={remindersQuery}
        renderItem={renderReminder}
        header={member.isReadOnly ? <ReadOnlyBanner /> : undefined}
        emptyState={
          <EmptyState
            icon="alarm-outline"
            title="No reminders"
            message={
              member.isReadOnly
                ? 'Reminders on your leads show here.'
                : 'Move a lead to Follow-up, or tap Remind on it, and it shows here.'
            }
            action={{
              label: 'See your leads',
              onPress: () => navigation.popTo('Tabs', { screen: 'Pipeline' }),
            }}
          />
        }
      />
      {snoozedLead && <ReminderSheet lead={snoozedLead} onClose={() => setSnoozedLead(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.md },
});
