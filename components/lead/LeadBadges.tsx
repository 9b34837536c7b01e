import { differenceInHours } from 'date-fns';
import { StyleSheet, View } from 'react-native';

import { ReminderBadge } from '@/components/reminder/ReminderBadge';
import { Badge } from '@/components/ui/Badge';
import { spacing } from '@/constants/theme';
import { useMembership } from '@/context/MembershipContext';
import { useActiveMembers } from '@/hooks/useMembers';
import type { Booking, Lead } from '@/types/api';
import { formatAge, formatDayAndTime } from '@/utils/dateFormats';
import { LEAD_SOURCE_LABELS } from '@/utils/leadSource';
import { getLeadStatus } from '@/utils/leadStatus';
import { getFirstName } from '@/utils/text';

const WAITING_THRESHOLD_HOURS = 1;

export interface LeadBadgesProps {
  lead: Lead;
  now: Date;
  nextBooking?: Booking;
  /** Adds the stage or archive reason, for a list that mixes them. */
  isStatusShown?: boolean;
}

export function LeadBadges({ lead, now, nextBooking, isStatusShown }: LeadBadgesProps) {
  const { member, business } = useMembership();
  const assignee = useActiveMembers().find(({ id }) => id === lead.assigneeId);
  const campaign = lead.utm?.utm_source ?? lead.utm?.utm_campaign;
  const isSourceShown = !isStatusShown && !lead.openReminder && !nextBooking;
  const isWaiting =
    lead.stage === 'new' &&
    !lead.archivedAt &&
    differenceInHours(now, lead.createdAt) >= WAITING_THRESHOLD_HOURS;

  return (
    <View style={styles.row}>
      {isStatusShown && <Badge {...getLeadStatus(lead)} />}
      {isSourceShown && <Badge label={LEAD_SOURCE_LABELS[lead.source]} />}
      {isSourceShown && campaign !== undefined && <Badge label={campaign} />}
      {isWaiting && (
        <Badge
          tone="danger"
          icon="time-outline"
          label={`Waiting ${formatAge(lead.createdAt, now)}`}
        />
      )}
      {nextBooking && (
        <Badge
          tone="success"

          label={formatDayAndTime(nextBooking.start, now, business.timezone)}
        />
      )}
      {lead.openReminder && <ReminderBadge reminder={lead.openReminder} />}
      {assignee && assignee.id !== member.id && (
        <Badge tone="primary" icon="person" label={getFirstName(assignee.name)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
