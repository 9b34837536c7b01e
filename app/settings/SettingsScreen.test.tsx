import { screen } from '@testing-library/react-native';

import { buildStaff, buildUser } from '@/test/factories/account';
import { buildFieldErrors, getRequestBodies, mockApi } from '@/test/mockApi';
import { renderApp, type RenderAppOptions } from '@/test/renderApp';

async function openSetting(name: RegExp, options: RenderAppOptions = {}) {
  const { user } = await renderApp({ path: 'settings', ...options });
  await user.press(await screen.findByRole('button', { name }));
  return user;
}

test('changes the email with the current password', async () => {
  mockApi.onPut('/me/email').reply(204);
  const user = await openSetting(/^Email/);
  await user.paste(screen.getByLabelText('New email'), 'new@example.com');
  await user.paste(screen.getByLabelText('Current password'), 'old password');

  await user.press(screen.getByRole('button', { name: 'Save email' }));

  expect(getRequestBodies('put', '/me/email')).toEqual([
    { email: 'new@example.com', currentPassword: 'old password' },
  ]);
});

test('changes the password with the current one', async () => {
  mockApi.onPut('/me/password').reply(204);
  const user = await openSetting(/^Password/);
  await user.paste(screen.getByLabelText('New password'), 'new password');
  await user.paste(screen.getByLabelText('Current password'), 'old password');

  await user.press(screen.getByRole('button', { name: 'Save password' }));

  expect(getRequestBodies('put', '/me/password')).toEqual([
    { password: 'new password', currentPassword: 'old password' },
  ]);
});

test('shows the error of an incorrect current password', async () => {
  const message = "That isn't your current password.";
  mockApi.onPut('/me/password').reply(422, buildFieldErrors({ currentPassword: message }));
  const user = await openSetting(/^Password/);

  await user.press(screen.getByRole('button', { name: 'Save password' }));

  expect(await screen.findByRole('alert', { name: message })).toBeOnTheScreen();
});

test.each([true, false])('emails a password link when hasPassword is %p', async (hasPassword) => {
  mockApi.onPost('/auth/magic').reply(204);
  const user = await openSetting(/^Password/, { user: buildUser({ hasPassword }) });

  await user.press(screen.getByRole('button', { name: /Email me a link$/ }));

  expect(getRequestBodies('post', '/auth/magic')).toEqual([
    { email: 'dana@example.com', purpose: 'passwordReset' },
  ]);
});

test('returns to Sign in after a confirmed sign-out', async () => {
  const user = await openSetting(/^Sign out/);

  await user.press(screen.getByRole('button', { name: 'Sign out' }));

  expect(await screen.findByRole('heading', { name: 'Welcome back' })).toBeOnTheScreen();
});

test('hides the plan and business details from staff', async () => {
  await renderApp({ path: 'settings', member: buildStaff() });
  await screen.findByRole('heading', { name: 'Settings' });

  expect(screen.queryByRole('button', { name: /^(Plan|Business details)/ })).not.toBeOnTheScreen();
});
