import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { fetchAccount } from '@/services/api/account';
import { setSessionToken } from '@/services/api/httpClient';
import type { AppServices } from '@/services/appServices';
import {
  deliverPendingNotifications,
  fetchSchedulableReminders,
  scheduleReminders,
} from '@/services/notificationDelivery';
import { replayQueue } from '@/services/queueReplay';

const TASK_NAME = 'background-sync';
const MINIMUM_INTERVAL_MINUTES = 15;

/** Call this at module scope: the system can run the task without mounting any component. */
export function registerBackgroundSync(services: AppServices): void {
  defineTask(TASK_NAME, () =>
    syncInBackground(services).then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  void registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}

async function syncInBackground({ tokenStorage, push }: AppServices): Promise<void> {
  const token = await tokenStorage.loadToken();
  if (!token) return;
  setSessionToken(token);

  const { user, member } = await fetchAccount();
  if (!member) return;

  await replayQueue(user.id, token);
  await deliverPendingNotifications(push);
  if (!member.isReadOnly && (await push.getPermission()) === 'granted') {
    await scheduleReminders(push, (await fetchSchedulableReminders()).items);
  }
}
