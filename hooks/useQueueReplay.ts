import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSession } from '@/context/SessionContext';
import { cacheMovedLead } from '@/hooks/leadCache';
import {
  conversationQueryKeys,
  leadQueryKeys,
  messageQueryKeys,
  reminderQueryKeys,
  sendQueueQueryKeys,
} from '@/hooks/queryKeys';
import { useAccount } from '@/hooks/useAccount';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getCachedItems, type PagedData } from '@/hooks/usePagedQuery';
import { useQueueEntries } from '@/hooks/useSendQueue';
import { replayQueue } from '@/services/queueReplay';
import {
  isPendingEntry,
  removeEntry,
  subscribeToQueue,
  type QueuedStageChange,
} from '@/services/sendQueue';
import type { Message } from '@/types/api';
import { showErrorToast } from '@/utils/feedback';

// Longer than the request timeout, so that attempts do not accumulate.
const RETRY_INTERVAL_MS = 20_000;
const EMPTY_THREAD: PagedData<Message> = {
  pages: [{ items: [], nextCursor: null }],
  pageParams: [undefined],
};

/** Sends the queue's pending entries, and moves the server's responses into the query cache. */
export function useQueueReplay(): void {
  const queryClient = useQueryClient();
  const { token } = useSession();
  // Unlike useMembership, useAccount never returns the user of a previous token.
  const userId = useAccount().data?.user.id;
  const entries = useQueueEntries(userId);
  const lastPendingId = entries.filter(isPendingEntry).at(-1)?.id;
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(
    () =>
      subscribeToQueue((queueUserId, storedEntries) =>
        queryClient.setQueryData(sendQueueQueryKeys.entries(queueUserId), storedEntries),
      ),
    [queryClient],
  );

  // A change of lastPendingId, isOnline or isForeground starts an attempt at once.
  useEffect(() => {
    if (!userId || !token || !lastPendingId || !isOnline) return;
    void replayQueue(userId, token);
    const timer = setInterval(() => replayQueue(userId, token), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isForeground, isOnline, lastPendingId, token, userId]);

  // This also handles the entries that the background task sent while the app was closed.
  useEffect(() => {
    if (!userId) return;
    for (const entry of entries) {
      if (entry.type === 'message' && entry.result) {
        cacheSentMessage(queryClient, entry.result);
        void removeEntry(userId, entry.id);
      } else if (entry.type === 'stageChange' && !isPendingEntry(entry)) {
        finishStageChange(queryClient, entry);
        void removeEntry(userId, entry.id);
      }
    }
  }, [entries, queryClient, userId]);
}

function cacheSentMessage(queryClient: QueryClient, message: Message): void {
  const queryKey = messageQueryKeys.thread(message.leadId);
  if (getCachedItems<Message>(queryClient, queryKey).some(({ id }) => id === message.id)) return;

  // A fetch that started before the send would overwrite the thread without the message.
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<PagedData<Message>>(queryKey, (thread = EMPTY_THREAD) => ({
    ...thread,
    pages: thread.pages.map((page, pageIndex) =>
      pageIndex === 0 ? { ...page, items: [message, ...page.items] } : page,
    ),
  }));
  void queryClient.invalidateQueries({ queryKey });
  void queryClient.invalidateQueries({ queryKey: conversationQueryKeys.all });
}

function finishStageChange(queryClient: QueryClient, change: QueuedStageChange): void {
  if (change.result) cacheMovedLead(queryClient, change.result);
  else showErrorToast(`${change.leadName} wasn't moved. ${change.failureReason}`);

  void queryClient.invalidateQueries({ queryKey: leadQueryKeys.all });
  void queryClient.invalidateQueries({ queryKey: reminderQueryKeys.all });
}
