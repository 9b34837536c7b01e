import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { PlanBadge } from '@/components/subscription/PlanBadge';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { HeroCard } from '@/components/ui/HeroCard';
import { spacing } from '@/constants/theme';
import { useMembership } from '@/context/MembershipContext';

export function ProfileCard() {
  const navigation = useNavigation();
  const { member, isOwner } = useMembership();
  return (
    <HeroCard style={styles.card}>
      <Avatar name={member.name} />
      <View style={styles.details}>
        <View style={styles.identity}>
          <AppText variant="heading" color="onHero" numberOfLines={2}>
            {member.name}
          </AppText>
          <AppText variant="caption" color="onHeroMuted">
            {isOwner ? 'Owner' : 'Staff'}
          </AppText>
        </View>
        {isOwner && (
          <AppPressable
            accessibilityHint="Opens your plan"
            hitSlop={spacing.md}
            onPress={() => navigation.navigate('Subscription')}
          >
            <PlanBadge />
          </AppPressable>
        )}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  identity: { flexShrink: 1 },
});
