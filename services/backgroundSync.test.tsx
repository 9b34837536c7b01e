import { screen } from '@testing-library/react-native';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { registerBackgroundSync } from '@/services/backgroundSync';
import { appendEntry } from '@/services/sendQueue';
import { setDeviceConnected } from '@/test/device';
import { buildAccount } from '@/test/factories/account';
import { buildMessage } from '@/test/factories/messages';
import { buildNotification, buildReminder } from '@/test/factories/reminders';
import { buildQueuedMessage } from '@/test/factories/sendQueue';
import { createMockServices } from '@/test/fakes/services';
import { buildPage, getRequestBodies, mockApi } from '@/test/mockApi';
import { quitApp } from '@/test/quitApp';
import { SESSION_TOKEN } from '@/test/renderApp';
import { renderConversation, THREAD_URL } from '@/test/renderConversation';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));

const MESSAGE = { id: 'queued-message-1', body: 'We bring everything.' };

beforeEach(() => {
  mockApi.onGet('/me').reply(200, buildAccount());
  mockApi.onPost(THREAD_URL).reply(201, buildMessage(MESSAGE));
  mockApi.onGet(/notifications$/).reply(200, buildPage([buildNotification()]));
  mockApi.onPost(/receipts$/).reply(204);
  mockApi.onGet('/reminders').reply(200, buildPage([buildReminder()]));
});

async function runBackgroundTask(token: string | null = SESSION_TOKEN) {
  const services = createMockServices(token);
  registerBackgroundSync(services);
  const [taskName, executeTask] = jest.mocked(defineTask).mock.lastCall!;
  const result = await executeTask({
    data: {},
    error: null,
    executionInfo: { eventId: '1', taskName },
  });
  return { result, push: services.push };
}

test('registers the task at the shortest interval that the system allows', () => {
  registerBackgroundSync(createMockServices(null));

  expect(registerTaskAsync).toHaveBeenCalledWith('background-sync', { minimumInterval: 15 });
});

test('replays the queue of the signed-in user only', async () => {
  await appendEntry('user-2', buildQueuedMessage({ id: 'other', body: 'From another user' }));
  await appendEntry('user-1', buildQueuedMessage(MESSAGE));

  await runBackgroundTask();

  expect(getRequestBodies('post', THREAD_URL)).toEqual([MESSAGE]);
});

test('a message that the task sent shows as Sent when the app next opens offline', async () => {
  await renderConversation();
  await quitApp();
  await appendEntry('user-1', buildQueuedMessage(MESSAGE));
  await runBackgroundTask();
  await setDeviceConnected(false);

  await renderConversation();

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
});

test('displays missed notifications', async () => {
  const { push } = await runBackgroundTask();

  expect(push.showNotification.mock.calls).toEqual([[buildNotification()]]);
});

test('schedules reminders that were set while the app was closed', async () => {
  const { push } = await runBackgroundTask();

  expect(push.scheduleNotification).toHaveBeenCalledTimes(1);
});

test('makes no request while signed out', async () => {
  await runBackgroundTask(null);

  expect(mockApi.history).toHaveLength(0);
});

test('reports failure when the server is unreachable', async () => {
  mockApi.onGet('/me').timeout();

  const { result } = await runBackgroundTask();

  expect(result).toBe(BackgroundTaskResult.Failed);
});
