import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { getInstallationId } from '@/services/installationId';
import type { Notification } from '@/types/api';

export type NotificationPermission = `${Notifications.PermissionStatus}`;
/** Identifies the screen that a notification opens. */
export type NotificationTarget = Pick<Notification, 'kind' | 'leadId' | 'bookingId'>;
export type LocalNotification = Omit<Notification, 'createdAt'>;

export interface PushService {
  /** Returns the id under which this device registers with the server. */
  getDeviceToken: () => Promise<string>;
  getPermission: () => Promise<NotificationPermission>;
  /** Shows the system's prompt, or opens the system's settings if it may not prompt again. */
  requestPermission: () => Promise<NotificationPermission>;
  showNotification: (notification: LocalNotification) => Promise<void>;
  /** Replaces a scheduled notification that has the same id. */
  scheduleNotification: (notification: LocalNotification, date: Date) => Promise<void>;
  cancelNotification: (notificationId: string) => Promise<void>;
  /** Removes every scheduled and displayed notification. */
  clearNotifications: () => Promise<void>;
  /** Reports each tap once, including the tap that started the app. */
  subscribeToTaps: (listener: (target: NotificationTarget) => void) => () => void;
}

const CHANNEL_ID = 'default';
const HAS_PROMPTED_KEY = 'has-prompted-for-notifications';

// Without a handler, a notification that fires in the foreground is not displayed.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Displays notifications on the device itself, without a push vendor. */
export const localPushService: PushService = {
  getDeviceToken: getInstallationId,

  async getPermission() {
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    // Android 13 also reports `denied` before the first prompt.
    const hasPrompted = (await AsyncStorage.getItem(HAS_PROMPTED_KEY)) !== null;
    return status === 'denied' && canAskAgain && !hasPrompted ? 'undetermined' : status;
  },

  async requestPermission() {
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    if (!canAskAgain) {
      await Linking.openSettings();
      return status;
    }
    // Android 13 shows no prompt until a channel exists.
    await createChannel();
    await AsyncStorage.setItem(HAS_PROMPTED_KEY, 'true');
    return (await Notifications.requestPermissionsAsync()).status;
  },

  showNotification: (notification) => submitNotification(notification, { channelId: CHANNEL_ID }),

  scheduleNotification: (notification, date) =>
    submitNotification(notification, {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date,
      channelId: CHANNEL_ID,
    }),

  cancelNotification: Notifications.cancelScheduledNotificationAsync,

  async clearNotifications() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  subscribeToTaps(listener) {
    function handleResponse({ notification }: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      const { data } = notification.request.content;
      if (isNotificationTarget(data)) listener(data);
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Requests, replies and reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function submitNotification(
  { id, title, body, kind, leadId, bookingId }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { kind, leadId, bookingId } },
    trigger,
  });
}

function isNotificationTarget(
  data: Record<string, unknown> | undefined,
): data is NotificationTarget {
  return typeof data?.leadId === 'string';
}
