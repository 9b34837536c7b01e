import { differenceInDays } from 'date-fns';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { spacing } from '@/constants/theme';
import { useTimeZone } from '@/context/MembershipContext';
import type { Lead } from '@/types/api';
import { formatAge, formatFullDate } from '@/utils/dateFormats';
import { getLeadStatus } from '@/utils/leadStatus';

const MAX_RELATIVE_AGE_DAYS = 30;

interface LeadSummaryProps {
  lead: Lead;
  now: Date;
}

export function LeadSummary({ lead, now }: LeadSummaryProps) {
  const timeZone = useTimeZone();
  const isRecent = differenceInDays(now, lead.createdAt) <= MAX_RELATIVE_AGE_DAYS;

  return (
    <View style={styles.row}>
      <Avatar name={lead.name} tone={getLeadStatus(lead).tone} />
      <View style={styles.text}>
        <View style={styles.row}>
          <AppText variant="button" numberOfLines={1} style={styles.text}>
            {lead.name}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {isRecent ? formatAge(lead.createdAt, now) : formatFullDate(lead.createdAt, timeZone)}
          </AppText>
        </View>
        <AppText color="textSecondary" numberOfLines={1}>
          {lead.summary || (lead.email ?? lead.phone)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
