import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useThrottledCallback } from 'use-debounce';

import { useSession } from '@/context/SessionContext';
import {
  accountQueryKeys,
  bookingQueryKeys,
  calendarQueryKeys,
  conversationQueryKeys,
  insightQueryKeys,
  leadQueryKeys,
  memberQueryKeys,
  messageQueryKeys,
  notificationQueryKeys,
  reminderQueryKeys,
  slotQueryKeys,
  subscriptionQueryKeys,
} from '@/hooks/queryKeys';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useIsOnline } from '@/hooks/useIsOnline';
import { connectLiveUpdates } from '@/services/liveUpdates';
import type { EventType } from '@/types/api';

const INVALIDATION_INTERVAL_MS = 1_000;

const ACCOUNT_KEYS = [
  accountQueryKeys.all,
  memberQueryKeys.all,
  subscriptionQueryKeys.all,
  calendarQueryKeys.all,
];
const LEAD_KEYS = [
  leadQueryKeys.all,
  reminderQueryKeys.all,
  conversationQueryKeys.all,
  insightQueryKeys.all,
];
const MESSAGE_KEYS = [...LEAD_KEYS, messageQueryKeys.all];
const BOOKING_KEYS = [...LEAD_KEYS, bookingQueryKeys.all, slotQueryKeys.all];
const ALL_LIVE_KEYS = [
  ...ACCOUNT_KEYS,
  ...MESSAGE_KEYS,
  ...BOOKING_KEYS,
  notificationQueryKeys.all,
];

const STALE_KEYS_BY_EVENT: Record<EventType, QueryKey[]> = {
  // Events published while the socket was closed are not replayed.
  'connection.ready': ALL_LIVE_KEYS,
  'session.revoked': ACCOUNT_KEYS,
  'account.updated': [...ACCOUNT_KEYS, ...BOOKING_KEYS],
  'lead.created': LEAD_KEYS,
  'lead.updated': [...LEAD_KEYS, bookingQueryKeys.all],
  'message.received': MESSAGE_KEYS,
  'message.updated': MESSAGE_KEYS,
  'booking.changed': BOOKING_KEYS,
  'notification.created': [notificationQueryKeys.all],
};

/** Invalidates queries on server events, at most once per INVALIDATION_INTERVAL_MS. */
export function useLiveUpdates(): void {
  const { token } = useSession();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const staleKeys = useRef(new Set<QueryKey>());

  const invalidateStaleKeys = useThrottledCallback(() => {
    staleKeys.current.forEach((queryKey) => queryClient.invalidateQueries({ queryKey }));
    staleKeys.current.clear();
  }, INVALIDATION_INTERVAL_MS);

  // A socket can die silently when the app is suspended or the network changes, so a change of
  // isForeground or isOnline opens a new one.
  useEffect(() => {
    if (!token) return;

    function markKeysStale(queryKeys: QueryKey[] = []) {
      queryKeys.forEach((queryKey) => staleKeys.current.add(queryKey));
      invalidateStaleKeys();
    }

    return connectLiveUpdates(token, {
      onEvent: (event) => markKeysStale(STALE_KEYS_BY_EVENT[event.type]),
      onPoll: () => markKeysStale(ALL_LIVE_KEYS),
    });
  }, [invalidateStaleKeys, isForeground, isOnline, token]);
}
