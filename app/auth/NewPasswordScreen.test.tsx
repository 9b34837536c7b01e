import { screen } from '@testing-library/react-native';

import { buildFieldErrors, getRequestBodies, mockApi } from '@/test/mockApi';
import { renderApp } from '@/test/renderApp';

async function enterNewPassword() {
  mockApi.onPost('/auth/magic/verify').reply(200, { token: 'new-token' });
  const { user } = await renderApp({
    token: null,
    path: 'email-link?token=abc&purpose=passwordReset',
  });
  await user.paste(await screen.findByLabelText('New password'), 'a brand new password');
  return user;
}

test('saves the password without the current one', async () => {
  mockApi.onPut('/me/password').reply(204);
  const user = await enterNewPassword();

  await user.press(screen.getByRole('button', { name: 'Save password' }));

  expect(getRequestBodies('put', '/me/password')).toEqual([{ password: 'a brand new password' }]);
});

test.each(['Save password', 'Not now'])('opens Pipeline after "%s"', async (buttonLabel) => {
  mockApi.onPut('/me/password').reply(204);
  const user = await enterNewPassword();

  await user.press(screen.getByRole('button', { name: buttonLabel }));

  expect(await screen.findByRole('heading', { name: 'Pipeline' })).toBeOnTheScreen();
});

test.each([
  [403, { code: 'reauthentication_required' }],
  [422, buildFieldErrors({ currentPassword: 'Enter your current password.' })],
])('offers a new link when an old session gets %i', async (status, body) => {
  mockApi.onPut('/me/password').reply(status, body);
  const user = await enterNewPassword();

  await user.press(screen.getByRole('button', { name: 'Save password' }));

  expect(await screen.findByRole('button', { name: 'Email me a new link' })).toBeOnTheScreen();
});
