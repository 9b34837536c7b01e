import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { Card } from '@/components/ui/Card';
import { radius, spacing, type Theme } from '@/constants/theme';
import { useStyles } from '@/context/ThemeContext';

export function Skeleton({ rowCount = 4 }: { rowCount?: number }) {
  const styles = useStyles(createStyles);
  const opacity = useSharedValue(1);

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.list, { opacity }]}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <View style={styles.circle} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.shortLine]} />
            <View style={styles.line} />
          </View>
        </Card>
      ))}
    </Animated.View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    list: { gap: spacing.md },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    circle: { width: 44, height: 44, borderRadius: radius.pill, backgroundColor: colors.border },
    lines: { flex: 1, gap: spacing.sm },
    line: { height: 12, borderRadius: radius.pill, backgroundColor: colors.border },
    shortLine: { width: '50%' },
  });
