import { screen } from '@testing-library/react-native';

import { buildAccount, TIME_ZONES } from '@/test/factories/account';
import { buildInvitation } from '@/test/factories/invitations';
import { buildFieldErrors, buildPage, getRequestBodies, mockApi } from '@/test/mockApi';
import { renderApp } from '@/test/renderApp';

async function openBusinessSetup() {
  mockApi.onGet('/timezones').reply(200, buildPage(TIME_ZONES));
  const { user } = await renderApp({ member: null, business: null });
  await screen.findByRole('button', { name: 'Time zone: Eastern Time · New York' });
  return user;
}

function getSubmitButton() {
  return screen.getByRole('button', { name: 'Create business' });
}

test("creates the business in the device's time zone", async () => {
  const user = await openBusinessSetup();
  await user.paste(screen.getByLabelText('Business name'), 'Birch Gardens');
  await user.paste(screen.getByLabelText('Your name'), 'Sam Whitlock');

  await user.press(getSubmitButton());

  expect(getRequestBodies('post', '/business')).toMatchObject([
    {
      name: 'Birch Gardens',
      ownerName: 'Sam Whitlock',
      timezone: 'America/New_York',
      slotMinutes: 60,
      hours: { mon: [['09:00', '17:00']], sun: [] },
    },
  ]);
});

test('sends the time zone chosen from the search results', async () => {
  const user = await openBusinessSetup();
  await user.press(screen.getByRole('button', { name: /^Time zone/ }));
  await user.paste(screen.getByRole('searchbox'), 'india');
  await user.press(screen.getByRole('radio', { name: /Kolkata/ }));

  await user.press(getSubmitButton());

  expect(getRequestBodies('post', '/business')).toMatchObject([{ timezone: 'Asia/Kolkata' }]);
});

test('sends the chosen slot length', async () => {
  const user = await openBusinessSetup();
  await user.press(screen.getByRole('button', { name: 'Usual job length: 1 hour' }));
  await user.press(screen.getByRole('radio', { name: '4 hours' }));

  await user.press(getSubmitButton());

  expect(getRequestBodies('post', '/business')).toMatchObject([{ slotMinutes: 240 }]);
});

test('opens Pipeline once the business exists', async () => {
  const user = await openBusinessSetup();
  mockApi.onPost('/business').reply(201);
  mockApi.onGet('/me').reply(200, buildAccount());

  await user.press(getSubmitButton());

  expect(await screen.findByRole('heading', { name: 'Pipeline' })).toBeOnTheScreen();
});

test('shows an error in the working hours', async () => {
  mockApi.onPost('/business').reply(422, buildFieldErrors({ 'hours.mon': 'These hours overlap.' }));
  const user = await openBusinessSetup();

  await user.press(getSubmitButton());

  expect(await screen.findByRole('alert', { name: 'These hours overlap.' })).toBeOnTheScreen();
});

test('offers a pending invitation instead of business setup', async () => {
  mockApi.onGet('/invitations').reply(200, buildPage([buildInvitation()]));

  await renderApp({ member: null, business: null });

  expect(await screen.findByRole('button', { name: 'Decline' })).toBeOnTheScreen();
});

test('signs out before setup', async () => {
  const user = await openBusinessSetup();
  await user.press(screen.getByRole('button', { name: 'Sign out' }));

  await user.press(screen.getByRole('button', { name: 'Sign out' }));

  expect(await screen.findByRole('heading', { name: 'Welcome back' })).toBeOnTheScreen();
});

test('opens account deletion before setup', async () => {
  const user = await openBusinessSetup();

  await user.press(screen.getByRole('button', { name: 'Delete account' }));

  expect(await screen.findByRole('button', { name: 'Delete my account' })).toBeOnTheScreen();
});
