import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useMembership } from '@/context/MembershipContext';
import { useServices } from '@/context/ServicesContext';
import { notificationQueryKeys, reminderQueryKeys } from '@/hooks/queryKeys';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { registerDevice } from '@/services/api/devices';
import {
  deliverPendingNotifications,
  fetchSchedulableReminders,
  scheduleReminders,
} from '@/services/notificationDelivery';

export function useNotificationDelivery(): void {
  useServerNotifications();
  useReminderScheduling();
  useNotificationTaps();
}

/** Delivery runs as a query so that live events, polling and reconnecting all trigger it. */
function useServerNotifications(): void {
  const { push } = useServices();

  useQuery({
    queryKey: notificationQueryKeys.all,
    queryFn: async ({ client, queryKey }) => {
      const deviceToken = await push.getDeviceToken();
      const registeredToken = client.getQueryData(queryKey);
      if (deviceToken !== registeredToken) await registerDevice(deviceToken);
      await deliverPendingNotifications(push);
      return deviceToken;
    },
  });
}

function useReminderScheduling(): void {
  const { push } = useServices();
  const { isReadOnly } = useMembership().member;
  const { permission } = useNotificationPermission();
  const { data: reminders } = usePagedQuery({
    queryKey: reminderQueryKeys.schedulable(),
    fetchPage: fetchSchedulableReminders,
  });

  useEffect(() => {
    if (!reminders || permission !== 'granted') return;
    // The owner gets the reminders of read-only staff.
    void scheduleReminders(push, isReadOnly ? [] : reminders);
  }, [isReadOnly, permission, push, reminders]);
}

function useNotificationTaps(): void {
  const { push } = useServices();
  const navigation = useNavigation();

  useEffect(
    () =>
      push.subscribeToTaps(({ kind, leadId, bookingId }) => {
        if (bookingId) {
          navigation.navigate('BookingDetail', { bookingId });
        } else if (kind === 'reply' || kind === 'message_failure') {
          navigation.navigate('Conversation', { leadId });
        } else {
          navigation.navigate('LeadDetail', { leadId });
        }
      }),
    [navigation, push],
  );
}
