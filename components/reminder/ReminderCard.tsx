import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { ReminderBadge } from '@/components/reminder/ReminderBadge';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { STAGE_APPEARANCE } from '@/constants/stages';
import { sizes, spacing } from '@/constants/theme';
import { useMembership } from '@/context/MembershipContext';
import { useCompleteReminder } from '@/hooks/useReminders';
import type { ReminderWithLead } from '@/types/api';

interface ReminderCardProps {
  reminder: ReminderWithLead;
  onSnooze: () => void;
}

export function ReminderCard({ reminder, onSnooze }: ReminderCardProps) {
  const navigation = useNavigation();
  const { member } = useMembership();
  const completion = useCompleteReminder();
  const { lead } = reminder;

  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={lead.name} tone={STAGE_APPEARANCE[lead.stage].tone} />}
        title={lead.name}
        subtitle={lead.summary}
        onPress={() => navigation.navigate('LeadDetail', { leadId: lead.id })}
      />
      <View style={styles.footer}>
        <ReminderBadge reminder={reminder} />
        {!member.isReadOnly && (
          <View style={styles.actions}>
            <Button variant="text" label="Snooze" onPress={onSnooze} />
            <Button
              variant="text"
              icon="checkmark-circle"
              label="Done"
              isLoading={completion.isPending && completion.variables === reminder.id}
              onPress={() => completion.mutate(reminder.id)}
            />
          </View>
        )}
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  footer: {
    minHeight: sizes.control,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    paddingVertical: spacing.sm,
  },
  actions: { flexDirection: 'row', gap: spacing.md, marginLeft: 'auto' },
});
