import { screen } from '@testing-library/react-native';

import { emitLiveEvent } from '@/test/fakes/FakeWebSocket';
import { mockApi } from '@/test/mockApi';
import { renderApp } from '@/test/renderApp';

async function expireSession() {
  const { services } = await renderApp();
  await screen.findByRole('heading', { name: 'Pipeline' });
  mockApi.onGet('/me').reply(401, { code: 'unauthenticated', message: 'Sign in to continue.' });
  await emitLiveEvent({ type: 'account.updated' });
  return services;
}

test('returns to Sign in on a 401', async () => {
  await expireSession();

  expect(await screen.findByRole('heading', { name: 'Welcome back' })).toBeOnTheScreen();
});

test('deletes the stored token on a 401', async () => {
  const { tokenStorage } = await expireSession();

  expect(await tokenStorage.loadToken()).toBeNull();
});
