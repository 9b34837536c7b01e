import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { spacing } from '@/constants/theme';

interface MetricTileProps {
  label: string;
  value: string;
}

export function MetricTile({ label, value }: MetricTileProps) {
  return (
    <Card style={styles.card}>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
      <AppText variant="title">{value}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, justifyContent: 'space-between', paddingVertical: spacing.md },
});
