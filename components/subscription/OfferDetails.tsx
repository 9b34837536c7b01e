import { OfferCard } from '@/components/subscription/OfferCard';
import { RenewalTerms } from '@/components/subscription/RenewalTerms';
import { Banner } from '@/components/ui/Banner';
import { Skeleton } from '@/components/ui/Skeleton';
import { useProOffer } from '@/hooks/useSubscription';

/** The trial and the store's price, or the reason that Pro cannot be bought. */
export function OfferDetails({ isTrialAvailable }: { isTrialAvailable: boolean }) {
  const { data: offer, error, isLoading, refetch } = useProOffer();

  return (
    <>
      {isTrialAvailable && (
        <OfferCard title="7 days free" message="No card needed. Subscribe monthly to keep Pro." />
      )}
      {!isTrialAvailable && offer && (
        <OfferCard title={`${offer.price} a month`} message="One price for your whole team." />
      )}
      {!isTrialAvailable && isLoading && <Skeleton rowCount={1} />}
      {offer && <RenewalTerms offer={offer} />}
      {offer === null && (
        <Banner
          icon="information-circle-outline"
          message="Purchases aren't set up yet. Ask whoever runs Porchlight for you about Pro."
        />
      )}
      {offer === undefined && error && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          message={error.message}
          action={{ label: 'Retry', onPress: () => refetch() }}
        />
      )}
    </>
  );
}
