import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { spacing } from '@/constants/theme';
import type { Lead } from '@/types/api';
import { getLeadStatus } from '@/utils/leadStatus';

interface LeadSummaryProps {
  lead: Lead;
  timeLabel: string;
}

export function LeadSummary({ lead, timeLabel }: LeadSummaryProps) {
  return (
    <View style={styles.row}>
      <Avatar name={lead.name} tone={getLeadStatus(lead).tone} />
      <View style={styles.text}>
        <View style={styles.row}>
          <AppText variant="button" numberOfLines={1} style={styles.text}>
            {lead.name}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {timeLabel}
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
