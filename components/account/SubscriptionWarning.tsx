import { Banner } from '@/components/ui/Banner';
import { useSubscription } from '@/hooks/useSubscription';
import { STORE_NAMES } from '@/utils/subscription';

/** Warns an owner that the store keeps billing a renewing subscription after account deletion. */
export function SubscriptionWarning({ onPress }: { onPress: () => void }) {
  const subscription = useSubscription().data;
  if (!subscription?.store || !subscription.willRenew) return null;

  const storeName = STORE_NAMES[subscription.store];
  return (
    <Banner
      tone="warning"
      icon="card-outline"
      message={`Cancel your ${storeName} subscription first, or you'll keep paying for Pro.`}
      onPress={onPress}
    />
  );
}
