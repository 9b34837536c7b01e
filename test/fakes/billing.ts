import type { BillingService } from '@/services/billing';

export function createMockBillingService(overrides: Partial<BillingService> = {}): BillingService {
  return {
    store: 'apple',
    getPrice: jest.fn().mockResolvedValue('$14.99'),
    getEntitlement: jest.fn().mockResolvedValue(null),
    purchase: jest.fn().mockResolvedValue({ status: 'purchased', purchaseToken: 'signed-token' }),
    restore: jest.fn().mockResolvedValue(null),
    finishPurchase: jest.fn().mockResolvedValue(undefined),
    subscribeToPurchaseUpdates: jest.fn(() => () => {}),
    openSubscriptionSettings: jest.fn().mockResolvedValue(undefined),
    ...overrides,
  };
}
