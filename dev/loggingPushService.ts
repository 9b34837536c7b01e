import { getInstallationId } from '@/services/installationId';
import type { PushService } from '@/services/push';

/** Writes notifications to the console, for the browser preview. */
export const loggingPushService: PushService = {
  getDeviceToken: getInstallationId,
  getPermission: async () => 'granted',
  requestPermission: async () => 'granted',
  showNotification: async ({ id, title }) => console.info(`Push: show id=${id} title=${title}`),
  scheduleNotification: async ({ id, title }, date) =>
    console.info(`Push: schedule id=${id} date=${date.toISOString()} title=${title}`),
  cancelNotification: async (id) => console.info(`Push: cancel id=${id}`),
  clearNotifications: async () => console.info('Push: clear'),
  subscribeToTaps: () => () => {},
};
