import { keepPreviousData, usePrefetchInfiniteQuery, useQuery } from '@tanstack/react-query';

import { conversationQueryKeys, messageQueryKeys } from '@/hooks/queryKeys';
import { buildInfiniteQueryOptions, usePagedQuery } from '@/hooks/usePagedQuery';
import { fetchConversations, fetchUnreadCount } from '@/services/api/conversations';
import { fetchMessages } from '@/services/api/messages';
import type { ConversationQuery } from '@/types/api';

export type ConversationFilters = Pick<ConversationQuery, 'isUnread' | 'search'>;

export function getConversationListOptions(filters: ConversationFilters) {
  return {
    queryKey: conversationQueryKeys.list(filters),
    fetchPage: (cursor?: string) => fetchConversations({ ...filters, cursor }),
  };
}

export function getThreadOptions(leadId: string) {
  return {
    queryKey: messageQueryKeys.thread(leadId),
    fetchPage: (cursor?: string) => fetchMessages(leadId, cursor),
  };
}

export function useConversations(filters: ConversationFilters) {
  return usePagedQuery({
    ...getConversationListOptions(filters),
    placeholderData: filters.search ? keepPreviousData : undefined,
  });
}

/** Starts loading the thread, whose component mounts only once the lead has loaded. */
export function usePrefetchThread(leadId: string): void {
  usePrefetchInfiniteQuery(buildInfiniteQueryOptions(getThreadOptions(leadId)));
}

export function useUnreadCount(): number {
  const queryKey = conversationQueryKeys.unreadCount();
  return useQuery({ queryKey, queryFn: fetchUnreadCount }).data ?? 0;
}
