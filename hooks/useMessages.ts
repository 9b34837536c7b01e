import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { conversationQueryKeys, messageQueryKeys } from '@/hooks/queryKeys';
import { getThreadOptions } from '@/hooks/useConversations';
import { useInvalidateQueries } from '@/hooks/useInvalidateQueries';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useMessageQueue } from '@/hooks/useSendQueue';
import { markConversationRead } from '@/services/api/conversations';
import { fetchMessageFullText, retryMessageDelivery } from '@/services/api/messages';
import type { Message } from '@/types/api';
import { mergeThread, type ThreadMessage } from '@/utils/thread';

/** Returns the fetched and the queued messages of a lead, newest first. */
export function useThread(leadId: string) {
  const query = usePagedQuery(getThreadOptions(leadId));
  const { queuedMessages } = useMessageQueue(leadId);
  return { query, messages: mergeThread(query.data ?? [], queuedMessages) };
}

/** Marks the conversation as read while `messages` has an unread item and the screen is visible. */
export function useMarkReadWhileVisible(leadId: string, messages: Message[]): void {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const invalidateQueries = useInvalidateQueries(
    conversationQueryKeys.all,
    messageQueryKeys.thread(leadId),
  );
  const newestUnreadId = messages.find(({ read }) => !read)?.id;
  const { mutate: markRead } = useMutation({
    mutationFn: () => markConversationRead(leadId),
    onSuccess: () => {
      invalidateQueries();
      // Invalidation does not refetch the inactive inbox, which may next be opened offline.
      void queryClient.refetchQueries({
        queryKey: conversationQueryKeys.list({}),
        exact: true,
        type: 'inactive',
      });
    },
    // A failure needs no toast: the conversation stays marked as unread.
    meta: { isErrorShownInline: true },
  });

  useEffect(() => {
    if (newestUnreadId && isFocused && isForeground && isOnline) markRead();
  }, [isFocused, isForeground, isOnline, markRead, newestUnreadId]);
}

/** Retries the request of a queued message, or else the delivery of the email. */
export function useRetryMessage({ id, leadId, isQueued }: ThreadMessage) {
  const queryClient = useQueryClient();
  const { retryMessage } = useMessageQueue(leadId);

  async function retryDelivery() {
    await retryMessageDelivery(id);
    await queryClient.invalidateQueries({ queryKey: messageQueryKeys.thread(leadId) });
  }

  return useMutation({ mutationFn: () => (isQueued ? retryMessage(id) : retryDelivery()) });
}

export function useMessageFullText(messageId: string) {
  return useQuery({
    queryKey: messageQueryKeys.fullText(messageId),
    queryFn: () => fetchMessageFullText(messageId),
  });
}
