import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, spacing, type Theme } from '@/constants/theme';
import { useStyles } from '@/context/ThemeContext';

export function HeroCard({ children, style }: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.card, style]}>
      <View style={[styles.circle, styles.topCircle]} />
      <View style={[styles.circle, styles.bottomCircle]} />
      {children}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: {
      padding: spacing.lg,
      borderRadius: radius.hero,
      backgroundColor: colors.hero,
      overflow: 'hidden',
    },
    circle: {
      position: 'absolute',
      borderRadius: radius.pill,
      backgroundColor: colors.heroDecoration,
    },
    topCircle: { width: 180, height: 180, top: -90, right: -76 },
    bottomCircle: { width: 140, height: 140, bottom: -116, right: 40 },
  });
