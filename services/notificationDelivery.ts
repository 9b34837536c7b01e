/**
 * Displays the server's notifications, and schedules reminders locally so that they also fire
 * offline. A reminder's local and server notifications share its id, and only one is displayed.
 */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { addDays, isFuture } from 'date-fns';

import { fetchPendingNotifications, sendReceipts } from '@/services/api/devices';
import { fetchReminders } from '@/services/api/reminders';
import type { LocalNotification, PushService } from '@/services/push';
import type { ReminderPage, ReminderWithLead } from '@/types/api';
import { createMutex } from '@/utils/mutex';

// iOS discards an app's scheduled notifications beyond this count.
const MAX_SCHEDULED_COUNT = 64;
// Only the newest notifications of a larger backlog are displayed.
const MAX_DISPLAYED_COUNT = 10;
// Exceeds the 7 days after which the server's nightly job purges a notification.
const FIRED_RETENTION_DAYS = 10;
const SCHEDULE_STORAGE_KEY = 'reminder-schedule';

type ScheduleEntry = Pick<ReminderWithLead, 'id' | 'dueAt'>;

const runExclusively = createMutex();

export function deliverPendingNotifications(push: PushService): Promise<void> {
  return runExclusively(async () => {
    const deviceToken = await push.getDeviceToken();
    const notifications = await fetchPendingNotifications(deviceToken);
    if (notifications.length === 0) return;

    if ((await push.getPermission()) === 'granted') {
      const firedIds = (await loadSchedule()).filter(hasFired).map(({ id }) => id);
      const undisplayed = notifications.filter(({ id }) => !firedIds.includes(id));
      for (const notification of undisplayed.slice(-MAX_DISPLAYED_COUNT)) {
        await push.showNotification(notification);
      }
    }
    await sendReceipts(deviceToken, { notificationIds: notifications.map(({ id }) => id) });
  });
}

export function fetchSchedulableReminders(): Promise<ReminderPage> {
  return fetchReminders({ isUpcomingOnly: true, limit: MAX_SCHEDULED_COUNT });
}

/** Schedules those of `reminders` that are not yet due, and cancels every other scheduled one. */
export function scheduleReminders(push: PushService, reminders: ReminderWithLead[]): Promise<void> {
  return runExclusively(async () => {
    const schedule = await loadSchedule();
    const upcoming = reminders.filter((reminder) => !hasFired(reminder));

    for (const entry of schedule) {
      const isObsolete = !hasFired(entry) && !upcoming.some(({ id }) => id === entry.id);
      if (isObsolete) await push.cancelNotification(entry.id);
    }
    for (const reminder of upcoming) {
      await push.scheduleNotification(buildNotification(reminder), new Date(reminder.dueAt));
    }
    await saveSchedule([...schedule.filter(hasFiredRecently), ...upcoming]);
  });
}

export async function clearLocalNotifications(push: PushService): Promise<void> {
  await push.clearNotifications();
  await AsyncStorage.removeItem(SCHEDULE_STORAGE_KEY);
}

function buildNotification({ id, lead }: ReminderWithLead): LocalNotification {
  return {
    id,
    kind: 'reminder',
    title: `Follow up with ${lead.name}`,
    body: lead.summary,
    leadId: lead.id,
    bookingId: null,
  };
}

function hasFired({ dueAt }: ScheduleEntry): boolean {
  return !isFuture(dueAt);
}

function hasFiredRecently(entry: ScheduleEntry): boolean {
  return hasFired(entry) && isFuture(addDays(entry.dueAt, FIRED_RETENTION_DAYS));
}

async function loadSchedule(): Promise<ScheduleEntry[]> {
  return JSON.parse((await AsyncStorage.getItem(SCHEDULE_STORAGE_KEY)) ?? '[]');
}

function saveSchedule(entries: ScheduleEntry[]): Promise<void> {
  const schedule = entries.map(({ id, dueAt }) => ({ id, dueAt }));
  return AsyncStorage.setItem(SCHEDULE_STORAGE_KEY, JSON.stringify(schedule));
}
