import { screen } from '@testing-library/react-native';

import { chooseOption } from '@/test/chooseOption';
import { buildBusiness } from '@/test/factories/account';
import { buildFieldErrors, getRequestBodies, mockApi } from '@/test/mockApi';
import { renderApp } from '@/test/renderApp';
import type { Business } from '@/types/api';

async function openBookingSettings(overrides: Partial<Business> = {}) {
  const { user } = await renderApp({
    path: 'settings/booking',
    business: buildBusiness(overrides),
  });
  const saveButton = await screen.findByRole('button', { name: 'Save settings' });
  return { user, saveSettings: () => user.press(saveButton) };
}

beforeEach(() => {
  mockApi.onPatch('/business').reply(200, buildBusiness());
});

test('saves the slot length and travel buffer', async () => {
  const { user, saveSettings } = await openBookingSettings();

  await chooseOption(user, 'Usual job length', '2 hours');
  await chooseOption(user, 'Travel time between jobs', '15 min');
  await saveSettings();

  expect(getRequestBodies('patch', '/business')).toMatchObject([
    { slotMinutes: 120, bufferMinutes: 15 },
  ]);
});

test('saves self-booking with its duration, notice and window', async () => {
  const { user, saveSettings } = await openBookingSettings();

  await user.press(screen.getByRole('switch', { name: 'Let customers pick a time' }));
  await chooseOption(user, 'How long it takes', '30 min');
  await chooseOption(user, 'Minimum notice', '2 days');
  await chooseOption(user, 'How far ahead', '2 weeks');
  await saveSettings();

  expect(getRequestBodies('patch', '/business')).toMatchObject([
    {
      isSelfBookingEnabled: true,
      selfBookingTitle: 'Quote visit',
      selfBookingDurationMinutes: 30,
      minimumNoticeHours: 48,
      bookingWindowDays: 14,
    },
  ]);
});

test('shows the title error from the server', async () => {
  mockApi.onPatch('/business').reply(422, buildFieldErrors({ selfBookingTitle: 'Fill this in.' }));
  const { user, saveSettings } = await openBookingSettings({ isSelfBookingEnabled: true });

  await user.clear(screen.getByLabelText('What they book'));
  await saveSettings();

  expect(await screen.findByRole('alert', { name: 'Fill this in.' })).toBeOnTheScreen();
});

test('omits the hidden title while self-booking is off', async () => {
  const { saveSettings } = await openBookingSettings();

  await saveSettings();

  expect(getRequestBodies('patch', '/business')[0]).not.toHaveProperty('selfBookingTitle');
});

test('warns when the notice is as long as the window', async () => {
  const { user } = await openBookingSettings({ bookingWindowDays: 7 });

  await chooseOption(user, 'Minimum notice', '1 week');

  expect(screen.getByText(/almost no times to pick/)).toBeOnTheScreen();
});
