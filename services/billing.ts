import { Linking, Platform } from 'react-native';

import {
  storeBillingModule,
  type PurchaseResult,
  type StoreBillingModule,
} from '@/modules/store-billing';
import type { Store } from '@/types/api';

/** Must equal the server's STORE_PRODUCT_ID. */
const PRO_PRODUCT_ID = 'pro_monthly';
const SUBSCRIPTION_SETTINGS_URLS: Record<Store, string> = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
};

/** The device's app store. Its purchase tokens grant nothing until the server has verified them. */
export interface BillingService {
  store: Store;
  /** Resolves to the localized monthly price, or null when Pro is not for sale. */
  getPrice: () => Promise<string | null>;
  /** Resolves to the purchase token of the store account's active subscription, or null. */
  getEntitlement: () => Promise<string | null>;
  purchase: (businessId: string) => Promise<PurchaseResult>;
  /** Like getEntitlement, but it first syncs with the store, which may ask for a password. */
  restore: () => Promise<string | null>;
  /** Tells the store that the server has stored the purchase. */
  finishPurchase: () => Promise<void>;
  /** Reports changes outside a checkout, such as an approved payment. Returns the unsubscriber. */
  subscribeToPurchaseUpdates: (listener: () => void) => () => void;
  openSubscriptionSettings: () => Promise<void>;
}

export class StoreUnavailableError extends Error {
  constructor(cause?: unknown) {
    super("Can't reach the store. Check that you're online and signed in to it.", { cause });
  }
}

export function createStoreBillingService(
  store: Store,
  nativeModule: StoreBillingModule | null,
): BillingService {
  async function callStore<Result>(request: (native: StoreBillingModule) => Promise<Result>) {
    if (!nativeModule) throw new StoreUnavailableError();
    try {
      return await request(nativeModule);
    } catch (error) {
      throw new StoreUnavailableError(error);
    }
  }

  return {
    store,
    getPrice: async () => nativeModule && callStore((native) => native.getPrice(PRO_PRODUCT_ID)),
    getEntitlement: () => callStore((native) => native.getPurchaseToken(PRO_PRODUCT_ID)),
    purchase: (businessId) => callStore((native) => native.purchase(PRO_PRODUCT_ID, businessId)),
    restore: () =>
      callStore(async (native) => {
        await native.syncTransactions?.();
        return native.getPurchaseToken(PRO_PRODUCT_ID);
      }),
    finishPurchase: () => callStore(async (native) => native.finishTransactions?.(PRO_PRODUCT_ID)),
    subscribeToPurchaseUpdates: (listener) => {
      const subscription = nativeModule?.addListener('onPurchaseUpdate', listener);
      return () => subscription?.remove();
    },
    openSubscriptionSettings: () =>
      callStore(() => Linking.openURL(SUBSCRIPTION_SETTINGS_URLS[store])),
  };
}

export const storeBillingService = createStoreBillingService(
  Platform.OS === 'android' ? 'google' : 'apple',
  storeBillingModule,
);
