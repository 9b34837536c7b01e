import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking } from 'react-native';

import { API_URL } from '@/config/environment';
import type { BillingService } from '@/services/billing';

const PURCHASE_TOKEN_KEY = 'fake-purchase-token';

/** Every purchase succeeds, with a token that only the development server accepts. */
export const fakeBillingService: BillingService = {
  store: 'apple',
  getPrice: async () => '$14.99',
  getEntitlement: async () => null,
  purchase: async (businessId) => {
    const purchaseToken = `fake.${businessId}.${Date.now()}`;
    await AsyncStorage.setItem(PURCHASE_TOKEN_KEY, purchaseToken);
    return { status: 'purchased', purchaseToken };
  },
  restore: () => AsyncStorage.getItem(PURCHASE_TOKEN_KEY),
  finishPurchase: async () => {},
  subscribeToPurchaseUpdates: () => () => {},
  openSubscriptionSettings: () => Linking.openURL(`${API_URL}/dev/billing`),
};
