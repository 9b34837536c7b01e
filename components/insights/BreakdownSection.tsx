import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { radius, spacing, type Theme } from '@/constants/theme';
import { useStyles } from '@/context/ThemeContext';

interface BreakdownSectionProps {
  title: string;
  rows: { label: string; leadCount: number; bookedCount: number }[];
}

/** One bar per row. Its length is the row's leads, and its dark part is those that booked. */
export function BreakdownSection({ title, rows }: BreakdownSectionProps) {
  const styles = useStyles(createStyles);
  const maxLeadCount = Math.max(...rows.map((row) => row.leadCount));

  return (
    <>
      <SectionHeading title={title} />
      <RowGroup>
        {rows.map(({ label, leadCount, bookedCount }, index) => (
          <View
            key={index}
            accessible
            aria-label={`${label}: ${bookedCount} booked of ${leadCount}`}
            style={styles.row}
          >
            <View style={styles.labels}>
              <AppText variant="bodyStrong" numberOfLines={2} style={styles.label}>
                {label}
              </AppText>
              <AppText variant="caption" color="textMuted">
                <AppText variant="captionStrong">{bookedCount}</AppText> booked of {leadCount}
              </AppText>
            </View>
            <View style={[styles.leadBar, { width: `${(100 * leadCount) / maxLeadCount}%` }]}>
              <View style={[styles.bookedBar, { width: `${(100 * bookedCount) / leadCount}%` }]} />
            </View>
          </View>
        ))}
      </RowGroup>
    </>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: { gap: spacing.sm, paddingVertical: spacing.md },
    labels: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    label: { flex: 1 },
    leadBar: {
      height: 8,
      minWidth: 8,
      borderRadius: radius.pill,
      backgroundColor: colors.primaryTintStrong,
      overflow: 'hidden',
    },
    bookedBar: { height: '100%', backgroundColor: colors.primary },
  });
