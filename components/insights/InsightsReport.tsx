import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { BreakdownSection } from '@/components/insights/BreakdownSection';
import { ConversionCard } from '@/components/insights/ConversionCard';
import { MetricTile } from '@/components/insights/MetricTile';
import { EmptyState } from '@/components/ui/EmptyState';
import { spacing } from '@/constants/theme';
import type { Insights } from '@/types/api';
import { formatShortDuration } from '@/utils/dateFormats';
import { LEAD_SOURCE_LABELS } from '@/utils/leadSource';
import { joinDetails } from '@/utils/text';

export function InsightsReport({ insights }: { insights: Insights }) {
  const navigation = useNavigation();

  if (insights.leadCount === 0) {
    return (
      <EmptyState
        icon="stats-chart-outline"
        title="No requests in this period"
        message="Share a campaign link, and see here which ads fill your calendar."
        action={{
          label: 'Share your form',
          icon: 'share-outline',
          onPress: () => navigation.navigate('Tabs', { screen: 'Share' }, { pop: true }),
        }}
      />
    );
  }

  const campaignRows = insights.campaigns.map((row) => ({
    ...row,
    label: joinDetails(row.source, row.campaign) || 'No campaign',
  }));
  const sourceRows = insights.sources.map((row) => ({
    ...row,
    label: LEAD_SOURCE_LABELS[row.source],
  }));

  return (
    <>
      <ConversionCard insights={insights} />
      <View style={styles.tiles}>
        <MetricTile
          label="Typical first reply"
          value={formatResponseTime(insights.medianFirstResponseSeconds)}
        />
        <MetricTile label="Still waiting" value={String(insights.waitingCount)} />
      </View>
      <BreakdownSection title="By campaign" rows={campaignRows} />
      <BreakdownSection title="By source" rows={sourceRows} />
    </>
  );
}

function formatResponseTime(seconds: number | null): string {
  return seconds === null ? '–' : formatShortDuration(Math.max(1, Math.round(seconds / 60)));
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.md },
});
