import { StaffReadOnlyBanner } from '@/components/staff/StaffReadOnlyBanner';
import { ManageSubscriptionRow } from '@/components/subscription/ManageSubscriptionRow';
import { OfferDetails } from '@/components/subscription/OfferDetails';
import { PlanBadge } from '@/components/subscription/PlanBadge';
import { PlanHero } from '@/components/subscription/PlanHero';
import { ProFeatureList } from '@/components/subscription/ProFeatureList';
import { PurchaseFooter } from '@/components/subscription/PurchaseFooter';
import { QueryContent } from '@/components/ui/QueryContent';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { StackHeader } from '@/components/ui/StackHeader';
import { useTimeZone } from '@/context/MembershipContext';
import { useSubscription } from '@/hooks/useSubscription';
import type { Subscription } from '@/types/api';
import { describeSubscription } from '@/utils/subscription';

export function SubscriptionScreen() {
  const query = useSubscription();
  return (
    <Screen header={<StackHeader title="Plan" />}>
      <QueryContent query={query}>
        {(subscription) => <PlanDetails subscription={subscription} onRefresh={query.refetch} />}
      </QueryContent>
    </Screen>
  );
}

interface PlanDetailsProps {
  subscription: Subscription;
  onRefresh: () => Promise<unknown>;
}

function PlanDetails({ subscription, onRefresh }: PlanDetailsProps) {
  const timeZone = useTimeZone();
  const { status, store, isTrialAvailable } = subscription;
  const canSubscribe = status !== 'paid' && status !== 'granted';

  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        <PlanHero badge={<PlanBadge />} {...describeSubscription(subscription, timeZone)} />
        <StaffReadOnlyBanner />
        {store && (
          <RowGroup>
            <ManageSubscriptionRow store={store} />
          </RowGroup>
        )}
        {canSubscribe && <OfferDetails isTrialAvailable={isTrialAvailable} />}
        <SectionHeading title={subscription.active ? 'In your plan' : 'With Pro'} />
        <ProFeatureList />
      </ScrollContent>
      {canSubscribe && <PurchaseFooter isTrialAvailable={isTrialAvailable} />}
    </>
  );
}
