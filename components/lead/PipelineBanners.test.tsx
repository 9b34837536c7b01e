import { screen } from '@testing-library/react-native';

import type { NotificationPermission } from '@/services/push';
import { advanceTime } from '@/test/clock';
import { buildOwner, buildStaff, buildUser } from '@/test/factories/account';
import { buildLead } from '@/test/factories/leads';
import { buildTrialSubscription } from '@/test/factories/subscription';
import { createMockPushService } from '@/test/fakes/push';
import { mockApi } from '@/test/mockApi';
import { mockLeads } from '@/test/mockLeads';
import { pressButton } from '@/test/pressButton';
import { renderApp } from '@/test/renderApp';

async function renderUnverifiedOwner(permission: NotificationPermission) {
  await renderApp({
    user: buildUser({ isEmailVerified: false }),
    services: { push: createMockPushService(permission) },
  });
  await advanceTime(100);
}

async function renderTrial(trialEndsAt: string) {
  mockApi.onGet('/subscription').reply(200, { ...buildTrialSubscription(), trialEndsAt });
  await renderApp();
  await advanceTime(100);
}

describe('while the email is unverified', () => {
  test('defers the notification prompt without leads', async () => {
    mockLeads();

    await renderUnverifiedOwner('undetermined');

    expect(screen.queryByText(/^Get notified/)).toBeNull();
  });

  test('shows the notification prompt with the first lead', async () => {
    mockLeads(buildLead());

    await renderUnverifiedOwner('undetermined');

    expect(screen.getByText(/^Get notified/)).toBeOnTheScreen();
  });

  test('shows a denied permission without leads', async () => {
    mockLeads();

    await renderUnverifiedOwner('denied');

    expect(screen.getByText(/^Notifications are off/)).toBeOnTheScreen();
  });
});

test('warns in the last two days of the trial', async () => {
  await renderTrial('2027-01-13T11:00:00Z');

  expect(screen.getByText('2 days left in your Pro trial')).toBeOnTheScreen();
});

test('does not warn earlier in the trial', async () => {
  await renderTrial('2027-01-13T13:00:00Z');

  expect(screen.queryByText(/in your Pro trial/)).toBeNull();
});

test('opens Plan for an owner whose staff are read-only', async () => {
  await renderApp({ members: [buildOwner(), buildStaff({ isReadOnly: true })] });

  await pressButton('Renew');

  expect(await screen.findByRole('heading', { name: 'Plan' })).toBeOnTheScreen();
});
