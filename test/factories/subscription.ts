import type { BillingConfiguration, Subscription } from '@/types/api';

export function buildSubscription(overrides: Partial<Subscription> = {}): Subscription {
  return {
    entitlement: 'pro',
    status: 'free',
    active: false,
    expiresAt: null,
    isTrialAvailable: true,
    trialEndsAt: null,
    store: null,
    renewsAt: null,
    willRenew: false,
    ...overrides,
  };
}

export function buildTrialSubscription(): Subscription {
  return buildSubscription({
    status: 'trial',
    active: true,
    expiresAt: '2027-01-16T12:00:00Z',
    isTrialAvailable: false,
    trialEndsAt: '2027-01-16T12:00:00Z',
  });
}

export function buildPaidSubscription(overrides: Partial<Subscription> = {}): Subscription {
  return buildSubscription({
    status: 'paid',
    active: true,
    expiresAt: '2027-02-10T13:00:00Z',
    isTrialAvailable: false,
    store: 'apple',
    renewsAt: '2027-02-10T12:00:00Z',
    willRenew: true,
    ...overrides,
  });
}

export function buildLapsedSubscription(): Subscription {
  return buildSubscription({
    status: 'lapsed',
    expiresAt: '2027-01-04T12:00:00Z',
    isTrialAvailable: false,
    trialEndsAt: '2027-01-04T12:00:00Z',
  });
}

export function buildBillingConfiguration(
  overrides: Partial<BillingConfiguration> = {},
): BillingConfiguration {
  return {
    stores: ['apple', 'google'],
    termsUrl: 'https://example.com/terms',
    privacyPolicyUrl: 'https://example.com/privacy',
    ...overrides,
  };
}
