import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing, type Theme } from '@/constants/theme';
import { useStyles } from '@/context/ThemeContext';
import type { DayInsight } from '@/types/api';
import { formatLocalDate } from '@/utils/dateFormats';

const MAX_BAR_HEIGHT = 64;
const EMPTY_BAR_HEIGHT = 2;
const MAX_LABELED_DAY_COUNT = 7;

export function DailyRequestsChart({ days }: { days: DayInsight[] }) {
  const styles = useStyles(createStyles);
  const maxLeadCount = Math.max(...days.map((day) => day.leadCount));
  const heightPerLead = MAX_BAR_HEIGHT / Math.max(maxLeadCount, 1);
  const hasLabels = days.length <= MAX_LABELED_DAY_COUNT;

  return (
    <View
      accessible
      role="img"
      aria-label={`Requests per day. The busiest day had ${maxLeadCount}.`}
      style={styles.chart}
    >
      <View style={styles.columns}>
        {days.map(({ date, leadCount }) => (
          <View key={date} style={styles.column}>
            {hasLabels && (
              <AppText variant="badge" color="onHero">
                {leadCount}
              </AppText>
            )}
            <View style={[styles.bar, { height: leadCount * heightPerLead || EMPTY_BAR_HEIGHT }]} />
            {hasLabels && (
              <AppText variant="tab" color="onHeroMuted" numberOfLines={1}>
                {formatLocalDate(date, 'EEE')}
              </AppText>
            )}
          </View>
        ))}
      </View>
      <View style={styles.caption}>
        <AppText variant="caption" color="onHeroMuted">
          Requests per day
        </AppText>
        <AppText variant="caption" color="onHeroMuted">
          Busiest: {maxLeadCount}
        </AppText>
      </View>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    chart: { gap: spacing.sm, marginTop: spacing.md },
    columns: { flexDirection: 'row', alignItems: 'flex-end' },
    column: { flex: 1, alignItems: 'center', gap: spacing.xs },
    bar: { width: '68%', borderRadius: 3, backgroundColor: colors.onHeroMuted },
    caption: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  });
