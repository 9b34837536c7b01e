import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { HeroCard } from '@/components/ui/HeroCard';
import { spacing } from '@/constants/theme';
import type { Member } from '@/types/api';
import { joinDetails } from '@/utils/text';

export function MemberProfile({ member }: { member: Member }) {
  return (
    <HeroCard style={styles.card}>
      <Avatar name={member.name} size="large" />
      <AppText
        variant="displaySmall"
        color="onHero"
        align="center"
        numberOfLines={3}
        style={styles.name}
      >
        {member.name}
      </AppText>
      <AppText color="onHeroMuted" align="center" selectable style={styles.email}>
        {joinDetails(member.email, member.isReadOnly && 'Read-only')}
      </AppText>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: spacing.xl },
  name: { alignSelf: 'stretch', marginTop: spacing.md },
  email: { alignSelf: 'stretch' },
});
