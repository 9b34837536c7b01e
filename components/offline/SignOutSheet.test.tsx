import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { appendEntry, loadQueue } from '@/services/sendQueue';
import { buildUserStorageKey } from '@/services/userStorage';
import { advanceTime } from '@/test/clock';
import { buildLead } from '@/test/factories/leads';
import { buildQueuedMessage, buildQueuedStageChange } from '@/test/factories/sendQueue';
import { mockApi } from '@/test/mockApi';
import { mockLeads } from '@/test/mockLeads';
import { renderApp } from '@/test/renderApp';

// Every POST times out, so queued entries stay unsent and signing out gets no response.
beforeEach(() => {
  mockApi.onPost().timeout();
});

async function openSignOutSheet() {
  const app = await renderApp({ path: 'settings' });
  await advanceTime(2_000);
  await app.user.press(screen.getByRole('button', { name: /Sign out/ }));
  return app;
}

async function signOut(confirmLabel = 'Sign out') {
  const { user, services } = await openSignOutSheet();
  await user.press(screen.getByRole('button', { name: confirmLabel }));
  await advanceTime(2_000);
  return services;
}

async function readAllStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

test('signs out without a connection', async () => {
  await signOut();

  expect(screen.getByRole('heading', { name: 'Welcome back' })).toBeOnTheScreen();
});

test('asks the server to revoke the session', async () => {
  await signOut();

  expect(mockApi.history.post).toMatchObject([
    { url: '/auth/logout', headers: { Authorization: 'Bearer session-token' } },
  ]);
});

test('says what is unsent', async () => {
  await appendEntry('user-1', buildQueuedMessage({ id: 'failed', failureReason: 'Refused.' }));
  await appendEntry('user-1', buildQueuedMessage());
  await appendEntry('user-1', buildQueuedStageChange());

  await openSignOutSheet();

  expect(screen.getByText(/You'll lose 2 messages and 1 stage change/)).toBeOnTheScreen();
});

test('keeps the queue when the user stays signed in', async () => {
  await appendEntry('user-1', buildQueuedMessage());
  const { user } = await openSignOutSheet();

  await user.press(screen.getByRole('button', { name: 'Stay signed in' }));

  expect(await loadQueue('user-1')).toHaveLength(1);
});

test('removes the cache, the queue and drafts from storage', async () => {
  mockLeads(buildLead());
  await appendEntry('user-1', buildQueuedMessage({ body: 'Queued text' }));
  await AsyncStorage.setItem(buildUserStorageKey('user-1', 'draft:lead-1'), 'Draft text');

  await signOut('Discard and sign out');

  expect(await readAllStorage()).not.toMatch(/Priya|Queued text|Draft text/);
});

test('keeps the queue of another user', async () => {
  await appendEntry('user-2', buildQueuedMessage());

  await signOut();

  expect(await loadQueue('user-2')).toHaveLength(1);
});

test('removes scheduled and displayed notifications', async () => {
  const { push } = await signOut();

  expect(push.clearNotifications).toHaveBeenCalledTimes(1);
});
