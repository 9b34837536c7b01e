import { differenceInMinutes } from 'date-fns';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { HeroCard } from '@/components/ui/HeroCard';
import { spacing } from '@/constants/theme';
import { useTimeZone } from '@/context/MembershipContext';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { Booking } from '@/types/api';
import { formatDurationMinutes, formatRelativeDay, formatTimeRange } from '@/utils/dateFormats';
import { joinDetails } from '@/utils/text';

export function BookingHero({ booking }: { booking: Booking }) {
  const timeZone = useTimeZone();
  const now = useCurrentTime();
  const { start, end, title, lead, status } = booking;

  return (
    <HeroCard style={styles.card}>
      <AppText variant="label" color="onHeroMuted">
        {joinDetails(title, formatDurationMinutes(differenceInMinutes(end, start)))}
      </AppText>
      <AppText variant="displaySmall" color="onHero" role="heading" numberOfLines={3}>
        {lead.name}
      </AppText>
      <AppText variant="heading" color="onHero" style={status === 'dismissed' && styles.dismissed}>
        {joinDetails(
          formatRelativeDay(start, now, timeZone),
          formatTimeRange(start, end, timeZone),
        )}
      </AppText>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.xl },
  dismissed: { textDecorationLine: 'line-through' },
});
