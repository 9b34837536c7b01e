import { Badge } from '@/components/ui/Badge';
import { useMembership } from '@/context/MembershipContext';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useSubscription } from '@/hooks/useSubscription';
import { formatRemainingDays } from '@/utils/subscription';

export function PlanBadge() {
  const { plan, proExpiresAt } = useMembership().business;
  const isTrial = useSubscription().data?.status === 'trial';
  const now = useCurrentTime();

  if (plan === 'free') return <Badge label={proExpiresAt ? 'Pro ended' : 'Free plan'} />;
  if (isTrial && proExpiresAt) {
    return <Badge tone="pro" label={`Pro trial · ${formatRemainingDays(proExpiresAt, now)}`} />;
  }
  return <Badge tone="pro" label="Pro" />;
}
