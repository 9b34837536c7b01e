import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { ReminderBadge } from '@/components/reminder/ReminderBadge';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { STAGE_APPEARANCE } from '@/constants/stages';
import { spacing } from '@/constants/theme';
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
      <AppPressable
        onPress={() => navigation.navigate('LeadDetail', { leadId: lead.id })}
        style={styles.lead}
      >
        <Avatar name={lead.name} tone={STAGE_APPEARANCE[lead.stage].tone} />
        <View style={styles.details}>
          <AppText variant="button" numberOfLines={1}>
            {lead.name}
          </AppText>
          {Boolean(lead.summary) && (
            <AppText color="textSecondary" numberOfLines={1}>
              {lead.summary}
            </AppText>
          )}
          <View style={styles.badge}>
            <ReminderBadge reminder={reminder} />
          </View>
        </View>
      </AppPressable>
      {!member.isReadOnly && (
        <View style={styles.actions}>
          <Button
            variant="text"
            label="Contact"
            onPress={() => navigation.navigate('Conversation', { leadId: lead.id })}
            style={styles.action}
          />
          <Button variant="text" label="Snooze" onPress={onSnooze} style={styles.action} />
          <Button
            variant="text"
            icon="checkmark-circle"
            label="Done"
            isLoading={completion.isPending && completion.variables === reminder.id}
            onPress={() => completion.mutate(reminder.id)}
            style={styles.action}
          />
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  lead: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  details: { flex: 1 },
  badge: { flexDirection: 'row', marginTop: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: 2 },
  action: { flexGrow: 1 },
});
