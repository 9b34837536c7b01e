import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HeroCard } from '@/components/ui/HeroCard';
import { spacing } from '@/constants/theme';

interface PlanHeroProps {
  badge: ReactNode;
  title: string;
  message: string;
}

export function PlanHero({ badge, title, message }: PlanHeroProps) {
  return (
    <HeroCard style={styles.card}>
      <View style={styles.badge}>{badge}</View>
      <AppText variant="displaySmall" color="onHero" role="heading">
        {title}
      </AppText>
      <AppText color="onHeroMuted">{message}</AppText>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.xl },
  badge: { flexDirection: 'row' },
});
