import { screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { StoreUnavailableError, type BillingService } from '@/services/billing';
import { buildAccount, buildBusiness, buildStaff } from '@/test/factories/account';
import {
  buildBillingConfiguration,
  buildLapsedSubscription,
  buildPaidSubscription,
  buildSubscription,
  buildTrialSubscription,
} from '@/test/factories/subscription';
import { createMockBillingService } from '@/test/fakes/billing';
import { getRequestBodies, mockApi } from '@/test/mockApi';
import { renderApp } from '@/test/renderApp';
import type { Subscription } from '@/types/api';

jest.mock('expo-web-browser');

function renderUpgrade(billingOverrides?: Partial<BillingService>) {
  const billing = createMockBillingService(billingOverrides);
  return renderApp({ path: 'upgrade', services: { billing } });
}

function mockUpgradeRoute(url: string, subscription: Subscription) {
  mockApi.onPost(url).reply(() => {
    mockApi.onGet('/me').reply(200, buildAccount({ business: buildBusiness({ plan: 'pro' }) }));
    return [200, subscription];
  });
}

beforeEach(() => {
  mockApi.onGet('/subscription').reply(200, buildSubscription());
  mockApi.onGet('/subscription/configuration').reply(200, buildBillingConfiguration());
  mockUpgradeRoute('/subscription/trial', buildTrialSubscription());
  mockUpgradeRoute('/subscription/purchases', buildPaidSubscription());
});

describe('opened by Invite on the free plan', () => {
  async function pressInvite() {
    const { user } = await renderApp({ path: 'members' });
    await user.press(await screen.findByRole('button', { name: 'Invite' }));
    return user;
  }

  test('names that feature', async () => {
    await pressInvite();

    expect(await screen.findByText('Adding staff is part of Pro.')).toBeOnTheScreen();
  });

  test('continues to the invitation once the trial starts', async () => {
    const user = await pressInvite();

    await user.press(await screen.findByRole('button', { name: 'Start free trial' }));

    expect(await screen.findByRole('heading', { name: 'Invite staff' })).toBeOnTheScreen();
  });

  test('returns to Staff without the invitation when closed', async () => {
    const user = await pressInvite();

    await user.press(await screen.findByRole('button', { name: 'Close' }));

    expect(await screen.findByRole('heading', { name: 'Staff' })).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: 'Invite staff' })).not.toBeOnTheScreen();
  });
});

test("shows the store's price with the renewal terms", async () => {
  await renderUpgrade();

  expect(await screen.findByText(/\$14.99 today and every month. It renews/)).toBeOnTheScreen();
});

test.each([
  ['Terms of use', 'https://example.com/terms'],
  ['Privacy policy', 'https://example.com/privacy'],
])('opens the %s link', async (name, expectedUrl) => {
  const { user } = await renderUpgrade();

  await user.press(await screen.findByRole('link', { name }));

  expect(openBrowserAsync).toHaveBeenCalledWith(expectedUrl);
});

test('offers no trial to a business that has had one', async () => {
  mockApi.onGet('/subscription').reply(200, buildLapsedSubscription());

  await renderUpgrade();

  expect(await screen.findByText('$14.99 a month')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start free trial' })).not.toBeOnTheScreen();
});

test('sends a purchase to the server for verification', async () => {
  const { user } = await renderUpgrade();

  await user.press(await screen.findByRole('button', { name: 'Subscribe now' }));

  expect(getRequestBodies('post', '/subscription/purchases')).toEqual([
    { store: 'apple', purchaseToken: 'signed-token' },
  ]);
});

test('sends nothing when the checkout is cancelled', async () => {
  const { user } = await renderUpgrade({ purchase: async () => ({ status: 'cancelled' }) });

  await user.press(await screen.findByRole('button', { name: 'Subscribe now' }));

  expect(getRequestBodies('post', '/subscription/purchases')).toEqual([]);
});

test('explains a payment that awaits approval', async () => {
  const { user } = await renderUpgrade({ purchase: async () => ({ status: 'pending' }) });

  await user.press(await screen.findByRole('button', { name: 'Subscribe now' }));

  expect(await screen.findByText(/as soon as the store approves/)).toBeOnTheScreen();
});

test('shows why the server refused a purchase', async () => {
  mockApi.onPost('/subscription/purchases').reply(409, { message: 'Another business has it.' });
  const { user } = await renderUpgrade();

  await user.press(await screen.findByRole('button', { name: 'Subscribe now' }));

  expect(await screen.findByText('Another business has it.')).toBeOnTheScreen();
});

test('shows an error when the store is unreachable at checkout', async () => {
  const purchase = jest.fn().mockRejectedValue(new StoreUnavailableError());
  const { user } = await renderUpgrade({ purchase });

  await user.press(await screen.findByRole('button', { name: 'Subscribe now' }));

  expect(await screen.findByText(/Can't reach the store/)).toBeOnTheScreen();
});

test('loads the price on Retry after the store was unreachable', async () => {
  const getPrice = jest.fn().mockRejectedValueOnce(new StoreUnavailableError());
  const { user } = await renderUpgrade({ getPrice: getPrice.mockResolvedValue('€12.99') });

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('€12.99 today and every month')).toBeOnTheScreen();
});

test('restores an earlier purchase', async () => {
  const { user } = await renderUpgrade({ restore: async () => 'earlier-token' });

  await user.press(await screen.findByRole('button', { name: 'Restore purchase' }));

  expect(await screen.findByText('Your subscription is restored')).toBeOnTheScreen();
});

test('shows an error when there is no purchase to restore', async () => {
  const { user } = await renderUpgrade();

  await user.press(await screen.findByRole('button', { name: 'Restore purchase' }));

  expect(await screen.findByText(/doesn't have an active Pro subscription/)).toBeOnTheScreen();
});

test("offers no purchase when the server cannot verify the device's store", async () => {
  const configuration = buildBillingConfiguration({ stores: ['google'] });
  mockApi.onGet('/subscription/configuration').reply(200, configuration);

  await renderUpgrade();

  expect(await screen.findByText(/Purchases aren't set up/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Subscribe now' })).not.toBeOnTheScreen();
});

test('tells staff to ask the owner', async () => {
  await renderApp({ path: 'upgrade', member: buildStaff({ isReadOnly: true }) });

  expect(await screen.findByText('Ask the owner')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Subscribe now' })).not.toBeOnTheScreen();
});
