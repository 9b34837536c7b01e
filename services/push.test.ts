import { Linking } from 'react-native';

import { localPushService } from '@/services/push';
import { setPlatform } from '@/test/device';
import { buildNotification } from '@/test/factories/reminders';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const notifications = jest.requireMock('expo-notifications');
// Read before the first test, since mock calls are cleared between tests.
const foregroundHandler = notifications.setNotificationHandler.mock.lastCall[0];
const TARGET = { kind: 'new_lead', leadId: 'lead-1', bookingId: null };
const TAP_RESPONSE = { notification: { request: { content: { data: TARGET } } } };

test('displays notifications in the foreground', async () => {
  const behavior = await foregroundHandler.handleNotification();

  expect(behavior).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

test('returns the same device token on each call', async () => {
  const firstToken = await localPushService.getDeviceToken();

  expect(await localPushService.getDeviceToken()).toBe(firstToken);
});

test('creates the Android channel before requesting permission', async () => {
  setPlatform('android');
  notifications.getPermissionsAsync.mockResolvedValue({ canAskAgain: true });

  await localPushService.requestPermission();

  expect(notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

describe('when the system reports `denied` but may still prompt', () => {
  beforeEach(() => {
    notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });
  });

  test('the permission is undetermined before the first prompt', async () => {
    expect(await localPushService.getPermission()).toBe('undetermined');
  });

  test('the permission is denied after a prompt', async () => {
    await localPushService.requestPermission();

    expect(await localPushService.getPermission()).toBe('denied');
  });
});

test('opens the system settings when the system may not prompt again', async () => {
  notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });

  await localPushService.requestPermission();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('schedules a notification under its id, with its target as data', async () => {
  const date = new Date('2027-01-12T14:00:00Z');

  await localPushService.scheduleNotification(buildNotification(), date);

  expect(notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    identifier: 'notification-1',
    content: { title: 'New request from Priya Raman', data: TARGET },
    trigger: { type: 'date', date },
  });
});

test('reports the tap that started the app', () => {
  notifications.getLastNotificationResponse.mockReturnValueOnce(TAP_RESPONSE);
  const listener = jest.fn();

  localPushService.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[TARGET]]);
});

test('clears a reported tap, so that the next sign-in does not repeat it', () => {
  notifications.getLastNotificationResponse.mockReturnValueOnce(TAP_RESPONSE);

  localPushService.subscribeToTaps(jest.fn());

  expect(notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test('reports a tap while the app is running', () => {
  const listener = jest.fn();
  localPushService.subscribeToTaps(listener);

  notifications.addNotificationResponseReceivedListener.mock.lastCall[0](TAP_RESPONSE);

  expect(listener.mock.calls).toEqual([[TARGET]]);
});
