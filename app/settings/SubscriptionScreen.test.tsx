import { screen } from '@testing-library/react-native';

import { StoreUnavailableError } from '@/services/billing';
import { buildBusiness, buildOwner, buildStaff } from '@/test/factories/account';
import {
  buildBillingConfiguration,
  buildLapsedSubscription,
  buildPaidSubscription,
  buildSubscription,
  buildTrialSubscription,
} from '@/test/factories/subscription';
import { createMockBillingService } from '@/test/fakes/billing';
import { mockApi } from '@/test/mockApi';
import { renderApp, type RenderAppOptions } from '@/test/renderApp';
import type { Subscription } from '@/types/api';

function renderPlan(subscription: Subscription, options?: RenderAppOptions) {
  mockApi.onGet('/subscription').reply(200, subscription);
  mockApi.onGet('/subscription/configuration').reply(200, buildBillingConfiguration());
  const business = buildBusiness({
    plan: subscription.active ? 'pro' : 'free',
    proExpiresAt: subscription.expiresAt,
  });
  return renderApp({ path: 'subscription', business, ...options });
}

test.each([
  ['Free plan', buildSubscription()],
  ['Pro trial · 5 days left', buildTrialSubscription()],
  ['Renews on Feb 10, 2027.', buildPaidSubscription()],
  ['Ends on Feb 10, 2027 unless you renew it.', buildPaidSubscription({ willRenew: false })],
  ['Pro ended on Jan 4, 2027.', buildLapsedSubscription()],
])('describes the plan as "%s"', async (expectedText, subscription) => {
  await renderPlan(subscription);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('offers a subscription during the trial', async () => {
  await renderPlan(buildTrialSubscription());

  expect(await screen.findByRole('button', { name: 'Subscribe now' })).toBeOnTheScreen();
});

test('says why staff are read-only after Pro lapses', async () => {
  const members = [buildOwner(), buildStaff({ isReadOnly: true })];

  await renderPlan(buildLapsedSubscription(), { members });

  expect(await screen.findByText(/Pro has ended, so your staff are read-only/)).toBeOnTheScreen();
});

test("opens the store's settings to manage a subscription", async () => {
  const { user, services } = await renderPlan(buildPaidSubscription());

  await user.press(await screen.findByRole('button', { name: /Manage subscription/ }));

  expect(services.billing.openSubscriptionSettings).toHaveBeenCalledTimes(1);
});

test('names the store of a subscription bought on another platform', async () => {
  await renderPlan(buildPaidSubscription({ store: 'google' }));

  expect(await screen.findByText(/in your Google Play account/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Manage subscription/ })).not.toBeOnTheScreen();
});

test('shows the last known entitlement while the store is unreachable', async () => {
  const getEntitlement = jest.fn().mockRejectedValue(new StoreUnavailableError());
  const billing = createMockBillingService({ getEntitlement });

  await renderPlan(buildPaidSubscription(), { services: { billing } });

  expect(await screen.findByRole('heading', { name: "You're on Pro" })).toBeOnTheScreen();
});
