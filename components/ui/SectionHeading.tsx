import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { radius, spacing, type Theme } from '@/constants/theme';
import { useStyles } from '@/context/ThemeContext';

interface SectionHeadingProps {
  title: string;
  count?: number;
  action?: ReactNode;
}

export function SectionHeading({ title, count, action }: SectionHeadingProps) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.row}>
      <View style={styles.bar} />
      <AppText variant="label" role="heading" style={styles.title}>
        {title}
      </AppText>
      {count !== undefined && <Badge label={count.toLocaleString('en-US')} tone="primary" />}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.sm },
    bar: { width: 3, height: 16, borderRadius: radius.pill, backgroundColor: colors.primary },
    title: { flexShrink: 1 },
    // The negative margin keeps a 44-point action from making the heading taller.
    action: { marginLeft: 'auto', marginVertical: -spacing.md },
  });
