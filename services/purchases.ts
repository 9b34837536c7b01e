import { claimPurchase, fetchBillingConfiguration } from '@/services/api/subscription';
import type { BillingService } from '@/services/billing';
import type { BillingConfiguration, Subscription } from '@/types/api';

export interface ProOffer extends Omit<BillingConfiguration, 'stores'> {
  price: string;
}

/** Resolves to null unless the store sells Pro and the server can verify its purchases. */
export async function fetchProOffer(billing: BillingService): Promise<ProOffer | null> {
  const { stores, ...legalUrls } = await fetchBillingConfiguration();
  const price = stores.includes(billing.store) ? await billing.getPrice() : null;
  return price ? { price, ...legalUrls } : null;
}

/** The purchase is finished last, so that the store delivers it again if the request fails. */
export async function submitPurchase(
  billing: BillingService,
  purchaseToken: string,
): Promise<Subscription> {
  const subscription = await claimPurchase({ store: billing.store, purchaseToken });
  await billing.finishPurchase();
  return subscription;
}
