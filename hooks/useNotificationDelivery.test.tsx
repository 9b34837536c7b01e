import { screen, waitFor } from '@testing-library/react-native';

import type { NotificationPermission, NotificationTarget } from '@/services/push';
import { advanceTime } from '@/test/clock';
import { buildStaff } from '@/test/factories/account';
import { buildLead } from '@/test/factories/leads';
import { buildNotification, buildReminder } from '@/test/factories/reminders';
import { emitLiveEvent } from '@/test/fakes/FakeWebSocket';
import { createMockPushService, DEVICE_TOKEN } from '@/test/fakes/push';
import { buildPage, getRequestBodies, mockApi } from '@/test/mockApi';
import { renderApp, type RenderAppOptions } from '@/test/renderApp';
import type { Notification } from '@/types/api';

const DEVICE_URL = `/devices/${DEVICE_TOKEN}`;

beforeEach(() => {
  mockApi.onPut(DEVICE_URL).reply(204);
  mockApi.onPost(`${DEVICE_URL}/receipts`).reply(204);
  mockApi.onGet(`${DEVICE_URL}/notifications`).reply(200, buildPage([]));
  mockApi.onGet('/reminders').reply(200, buildPage([buildReminder()]));
});

async function startApp(
  permission: NotificationPermission = 'granted',
  options?: RenderAppOptions,
) {
  const push = createMockPushService(permission);
  await renderApp({ services: { push }, ...options });
  await advanceTime(1_000);
  return push;
}

async function emitNotifications(...notifications: Notification[]) {
  mockApi.onGet(`${DEVICE_URL}/notifications`).reply(200, buildPage(notifications));
  await emitLiveEvent({ type: 'notification.created' });
  await advanceTime(1_000);
}

describe('server notifications', () => {
  test('registers the device once', async () => {
    await startApp();

    await emitNotifications(buildNotification());

    expect(getRequestBodies('put', DEVICE_URL)).toHaveLength(1);
  });

  test('displays a notification after a notification.created event', async () => {
    const push = await startApp();

    await emitNotifications(buildNotification());

    expect(push.showNotification.mock.calls).toEqual([[buildNotification()]]);
  });

  test('sends a receipt for a displayed notification', async () => {
    await startApp();

    await emitNotifications(buildNotification());

    expect(getRequestBodies('post', `${DEVICE_URL}/receipts`)).toEqual([
      { notificationIds: ['notification-1'] },
    ]);
  });

  test('displays the newest 10 of the notifications missed before startup', async () => {
    const missed = Array.from({ length: 30 }, (_, index) => buildNotification({ id: `${index}` }));
    mockApi.onGet(`${DEVICE_URL}/notifications`).reply(200, buildPage(missed));

    const push = await startApp();

    expect(push.showNotification.mock.calls.flat()).toEqual(missed.slice(20));
  });

  test('displays nothing without permission', async () => {
    const push = await startApp('denied');

    await emitNotifications(buildNotification());

    expect(push.showNotification).not.toHaveBeenCalled();
  });
});

describe('local reminders', () => {
  test('schedules a known reminder for its due time', async () => {
    const push = await startApp();

    expect(push.scheduleNotification).toHaveBeenCalledWith(
      expect.objectContaining({ id: 'reminder-1', title: 'Follow up with Priya Raman' }),
      new Date('2027-01-11T14:00:00Z'),
    );
  });

  test('requests only the 64 reminders that iOS can schedule', async () => {
    await startApp();

    expect(mockApi.history.get.map(({ params }) => params)).toContainEqual({
      isUpcomingOnly: true,
      limit: 64,
    });
  });

  test('cancels a reminder that was completed on another device', async () => {
    const push = await startApp();
    mockApi.onGet('/reminders').reply(200, buildPage([]));

    await emitLiveEvent({ type: 'lead.updated' });

    await waitFor(() => expect(push.cancelNotification).toHaveBeenCalledWith('reminder-1'));
  });

  test('does not display the server copy of a reminder that fired locally', async () => {
    const push = await startApp();
    jest.setSystemTime(new Date('2027-01-11T14:00:10Z'));

    await emitNotifications(buildNotification({ id: 'reminder-1', kind: 'reminder' }));

    expect(push.showNotification).not.toHaveBeenCalled();
  });

  test('displays the server copy of a reminder that was never scheduled', async () => {
    const push = await startApp();

    await emitNotifications(buildNotification({ id: 'reminder-2', kind: 'reminder' }));

    expect(push.showNotification).toHaveBeenCalledTimes(1);
  });

  test('schedules nothing for read-only staff', async () => {
    const push = await startApp('granted', { member: buildStaff({ isReadOnly: true }) });

    expect(push.scheduleNotification).not.toHaveBeenCalled();
  });
});

describe('a tap that starts the app', () => {
  async function startAppByTap(target: NotificationTarget) {
    const push = createMockPushService();
    push.subscribeToTaps.mockImplementationOnce((listener) => {
      listener(target);
      return () => {};
    });
    mockApi.onGet('/leads/lead-1').reply(200, buildLead());
    mockApi.onGet('/leads/lead-1/messages').reply(200, buildPage([]));
    await renderApp({ services: { push } });
  }

  test('opens the lead of a reminder', async () => {
    await startAppByTap({ kind: 'reminder', leadId: 'lead-1', bookingId: null });

    expect(await screen.findByRole('heading', { name: 'Lead' })).toBeOnTheScreen();
  });

  test('opens the conversation of a reply', async () => {
    await startAppByTap({ kind: 'reply', leadId: 'lead-1', bookingId: null });

    expect(await screen.findByPlaceholderText(/Email Priya/)).toBeOnTheScreen();
  });

  test('opens a booking', async () => {
    await startAppByTap({ kind: 'booking', leadId: 'lead-1', bookingId: 'booking-1' });

    expect(await screen.findByRole('heading', { name: 'Booking' })).toBeOnTheScreen();
  });
});
