import { Linking } from 'react-native';

import {
  createStoreBillingService,
  storeBillingService,
  StoreUnavailableError,
} from '@/services/billing';

function createNativeModule(overrides = {}) {
  return {
    getPrice: jest.fn().mockResolvedValue('$14.99'),
    getPurchaseToken: jest.fn().mockResolvedValue('store-token'),
    purchase: jest.fn().mockResolvedValue({ status: 'cancelled' }),
    ...overrides,
  };
}

test('names the product and the business at checkout', async () => {
  const nativeModule = createNativeModule();

  await createStoreBillingService('apple', nativeModule).purchase('business-1');

  expect(nativeModule.purchase).toHaveBeenCalledWith('pro_monthly', 'business-1');
});

test('syncs with the App Store on restore', async () => {
  const syncTransactions = jest.fn();

  await createStoreBillingService('apple', createNativeModule({ syncTransactions })).restore();

  expect(syncTransactions).toHaveBeenCalledTimes(1);
});

test('reads the entitlement without a sync, which would prompt for a password', async () => {
  const syncTransactions = jest.fn();
  const billing = createStoreBillingService('apple', createNativeModule({ syncTransactions }));

  await billing.getEntitlement();

  expect(syncTransactions).not.toHaveBeenCalled();
});

test('restores on Android, whose module has no sync function', async () => {
  const billing = createStoreBillingService('google', createNativeModule());

  expect(await billing.restore()).toBe('store-token');
});

test('converts a native failure to StoreUnavailableError', async () => {
  const purchase = jest.fn().mockRejectedValue(new Error('responseCode 2'));
  const billing = createStoreBillingService('google', createNativeModule({ purchase }));

  await expect(billing.purchase('business-1')).rejects.toThrow(StoreUnavailableError);
});

test('removes its native listener on unsubscribe', () => {
  const remove = jest.fn();
  const nativeModule = createNativeModule({ addListener: () => ({ remove }) });
  const billing = createStoreBillingService('apple', nativeModule);
  const unsubscribe = billing.subscribeToPurchaseUpdates(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});

test("opens the subscription settings of the device's store", async () => {
  await createStoreBillingService('google', createNativeModule()).openSubscriptionSettings();

  expect(Linking.openURL).toHaveBeenCalledWith(
    'https://play.google.com/store/account/subscriptions',
  );
});

describe('without the native module', () => {
  test('has no price', async () => {
    expect(await storeBillingService.getPrice()).toBeNull();
  });

  test('rejects a purchase', async () => {
    await expect(storeBillingService.purchase('business-1')).rejects.toThrow(StoreUnavailableError);
  });
});
