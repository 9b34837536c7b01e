import { differenceInHours } from 'date-fns';

import { Banner } from '@/components/ui/Banner';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useSubscription } from '@/hooks/useSubscription';
import { formatRemainingDays } from '@/utils/subscription';

const WARNING_THRESHOLD_HOURS = 48;

export function TrialEndingBanner({ onSubscribe }: { onSubscribe: () => void }) {
  const now = useCurrentTime();
  const subscription = useSubscription().data;
  const endsAt = subscription?.status === 'trial' ? subscription.trialEndsAt : null;

  if (!endsAt || differenceInHours(endsAt, now) >= WARNING_THRESHOLD_HOURS) return null;
  return (
    <Banner
      icon="ribbon-outline"
      message={`${formatRemainingDays(endsAt, now)} in your Pro trial`}
      action={{ label: 'Keep Pro', onPress: onSubscribe }}
    />
  );
}
