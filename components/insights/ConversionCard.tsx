import { StyleSheet, View } from 'react-native';

import { DailyRequestsChart } from '@/components/insights/DailyRequestsChart';
import { AppText } from '@/components/ui/AppText';
import { HeroCard } from '@/components/ui/HeroCard';
import { spacing } from '@/constants/theme';
import type { Insights } from '@/types/api';

export function ConversionCard({ insights }: { insights: Insights }) {
  const { conversionRate, bookedCount, leadCount, days } = insights;
  return (
    <HeroCard>
      <AppText variant="captionStrong" color="onHeroMuted">
        Requests that became bookings
      </AppText>
      <View style={styles.figures}>
        <AppText variant="metric" color="onHero">
          {Math.round((conversionRate ?? 0) * 100)}%
        </AppText>
        <AppText variant="captionStrong" color="onHeroMuted">
          {bookedCount} of {leadCount}
        </AppText>
      </View>
      <DailyRequestsChart days={days} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', gap: spacing.md },
});
