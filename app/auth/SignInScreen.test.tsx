import { screen } from '@testing-library/react-native';

import { buildFieldErrors, mockApi } from '@/test/mockApi';
import { renderApp } from '@/test/renderApp';

async function submitSignIn(path?: string) {
  const { user, services } = await renderApp({ token: null, path });
  await user.paste(await screen.findByLabelText('Email'), 'dana@example.com');
  await user.paste(screen.getByLabelText('Password'), 'correct horse battery');
  await user.press(screen.getByRole('button', { name: 'Sign in' }));
  return services;
}

test('opens Pipeline after signing in', async () => {
  mockApi.onPost('/auth/login').reply(200, { token: 'new-token' });

  await submitSignIn();

  expect(await screen.findByRole('heading', { name: 'Pipeline' })).toBeOnTheScreen();
});

test('opens a link that arrived before signing in', async () => {
  mockApi.onPost('/auth/login').reply(200, { token: 'new-token' });

  await submitSignIn('reminders');

  expect(await screen.findByRole('heading', { name: 'Reminders' })).toBeOnTheScreen();
});

test('stores the session token', async () => {
  mockApi.onPost('/auth/login').reply(200, { token: 'new-token' });

  const { tokenStorage } = await submitSignIn();

  expect(await tokenStorage.loadToken()).toBe('new-token');
});

test('shows a field error from the server', async () => {
  mockApi.onPost('/auth/login').reply(422, buildFieldErrors({ password: 'Fill this in.' }));

  await submitSignIn();

  expect(await screen.findByRole('alert', { name: 'Fill this in.' })).toBeOnTheScreen();
});

test('shows "Can\'t connect" when the server is unreachable', async () => {
  mockApi.onPost('/auth/login').networkError();

  await submitSignIn();

  expect(await screen.findByText(/Can't connect/)).toBeOnTheScreen();
});
