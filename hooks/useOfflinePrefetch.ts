import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { isBefore } from 'date-fns';
import { useEffect } from 'react';

import { STAGES } from '@/constants/stages';
import { getUpcomingBookingsOptions } from '@/hooks/useBookings';
import { getConversationListOptions, getThreadOptions } from '@/hooks/useConversations';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getLeadListOptions, getLeadOptions } from '@/hooks/useLeadQueries';
import { useMembers } from '@/hooks/useMembers';
import { useMessageTemplates } from '@/hooks/useMessageTemplates';
import {
  buildInfiniteQueryOptions,
  getCachedItems,
  type PagedQueryOptions,
} from '@/hooks/usePagedQuery';
import type { Conversation, Lead, Message } from '@/types/api';

const PREFETCH_INTERVAL_MS = 30_000;
// Live events invalidate a list as soon as it changes, so this only covers lost events.
const LIST_STALE_TIME_MS = 5 * 60_000;
const RECENT_THREAD_COUNT = 20;
// A conversation whose lead is cached can take a reply offline, even without its thread.
const RECENT_LEAD_COUNT = 50;

/** Keeps the data that must be readable offline in the cache, whether or not it is on screen. */
export function useOfflinePrefetch(): void {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  useMembers();
  useMessageTemplates();

  useEffect(() => {
    if (!isOnline || !isForeground) return;
    void prefetchOfflineData(queryClient);
    const timer = setInterval(() => prefetchOfflineData(queryClient), PREFETCH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isForeground, isOnline, queryClient]);
}

async function prefetchOfflineData(queryClient: QueryClient): Promise<void> {
  await Promise.allSettled([
    ...STAGES.map((stage) => fetchList(queryClient, getLeadListOptions({ stage }))),
    fetchList(queryClient, getUpcomingBookingsOptions()),
    prefetchRecentConversations(queryClient),
  ]);
}

async function prefetchRecentConversations(queryClient: QueryClient): Promise<void> {
  const conversations = await fetchList(queryClient, getConversationListOptions({}));
  // Sequential requests leave bandwidth for the queries of the visible screen.
  for (const [index, conversation] of conversations.slice(0, RECENT_LEAD_COUNT).entries()) {
    await prefetchLead(queryClient, conversation);
    if (index < RECENT_THREAD_COUNT) await prefetchThread(queryClient, conversation);
  }
}

async function prefetchLead(queryClient: QueryClient, { lead }: Conversation) {
  const options = getLeadOptions(lead.id);
  const cachedLead = queryClient.getQueryData<Lead>(options.queryKey);
  if (cachedLead && !isBefore(cachedLead.updatedAt, lead.updatedAt)) return;
  await queryClient.query({ ...options, staleTime: 0 });
}

async function prefetchThread(queryClient: QueryClient, { lead, lastMessage }: Conversation) {
  const options = getThreadOptions(lead.id);
  const isLastMessageCached = getCachedItems<Message>(queryClient, options.queryKey).some(
    ({ id, status }) => id === lastMessage.id && status === lastMessage.status,
  );
  if (!isLastMessageCached) await fetchList(queryClient, options, { staleTime: 0 });
}

function fetchList<Item>(
  queryClient: QueryClient,
  options: PagedQueryOptions<Item>,
  { staleTime = LIST_STALE_TIME_MS } = {},
): Promise<Item[]> {
  return queryClient.infiniteQuery({ ...buildInfiniteQueryOptions(options), staleTime });
}
