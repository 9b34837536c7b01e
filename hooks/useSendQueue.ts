/** Reads and edits the current user's send queue. useQueueReplay sends its entries. */
import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { useMembership } from '@/context/MembershipContext';
import { findCachedLead } from '@/hooks/leadCache';
import { sendQueueQueryKeys } from '@/hooks/queryKeys';
import {
  appendEntry,
  loadQueue,
  removeEntry,
  replaceEntry,
  type QueuedMessage,
  type QueueEntry,
} from '@/services/sendQueue';
import type { Lead, Stage } from '@/types/api';
import { showErrorToast } from '@/utils/feedback';

const EMPTY_QUEUE: QueueEntry[] = [];

/** Returns the entries of `userId`, oldest first. */
export function useQueueEntries(userId: string | undefined): QueueEntry[] {
  const { data } = useQuery({
    queryKey: sendQueueQueryKeys.entries(userId),
    queryFn: userId ? () => loadQueue(userId) : skipToken,
    networkMode: 'always',
    staleTime: Infinity,
  });
  return data ?? EMPTY_QUEUE;
}

/** Returns the last queued stage of each lead, by lead id. */
export function useQueuedStages(): Map<string, Stage> {
  const stageChanges = useQueueEntries(useMembership().user.id)
    .filter((entry) => entry.type === 'stageChange')
    .filter(({ failureReason }) => failureReason === null);
  return new Map(stageChanges.map(({ leadId, stage }) => [leadId, stage]));
}

export function useChangeStage(): (lead: Lead, stage: Stage) => Promise<void> {
  const enqueueEntry = useEnqueueEntry();

  return (lead, stage) =>
    enqueueEntry({
      type: 'stageChange',
      id: randomUUID(),
      leadId: lead.id,
      leadName: lead.name,
      stage,
      lastSeenUpdatedAt: lead.updatedAt,
      failureReason: null,
    });
}

/** Returns the queued messages to every lead, oldest first. */
export function useQueuedMessages() {
  const userId = useMembership().user.id;
  const queuedMessages = useQueueEntries(userId).filter((entry) => entry.type === 'message');

  async function retryMessage(messageId: string) {
    const message = queuedMessages.find(({ id }) => id === messageId);
    if (message) await replaceEntry(userId, { ...message, failureReason: null });
  }

  return {
    queuedMessages,
    retryMessage,
    discardMessage: (messageId: string) => removeEntry(userId, messageId),
    restoreMessage: (message: QueuedMessage) => appendEntry(userId, message),
  };
}

/** A sent message is briefly both here and in the thread's cache, under the same id. */
export function useMessageQueue(leadId: string) {
  const queryClient = useQueryClient();
  const enqueueEntry = useEnqueueEntry();
  const { queuedMessages, ...actions } = useQueuedMessages();

  function queueMessage(body: string) {
    return enqueueEntry({
      type: 'message',
      id: randomUUID(),
      leadId,
      leadName: findCachedLead(queryClient, leadId)?.name ?? 'Customer',
      body,
      createdAt: new Date().toISOString(),
      failureReason: null,
    });
  }

  return {
    ...actions,
    queueMessage,
    queuedMessages: queuedMessages.filter((message) => message.leadId === leadId),
  };
}

/** The returned function resolves once the entry is stored. A storage error shows a toast. */
function useEnqueueEntry(): (entry: QueueEntry) => Promise<void> {
  const userId = useMembership().user.id;
  return useMutation({
    mutationFn: (entry: QueueEntry) => appendEntry(userId, entry),
    onError: () =>
      showErrorToast("Couldn't save this. Free some space on your phone and try again."),
    meta: { isErrorShownInline: true },
  }).mutateAsync;
}
