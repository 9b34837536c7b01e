import { ApiError, isTransientError } from '@/services/api/apiError';
import { isCurrentSessionToken } from '@/services/api/httpClient';
import { updateLead } from '@/services/api/leads';
import { sendMessage } from '@/services/api/messages';
import { isPendingEntry, loadQueue, replaceEntry, type QueueEntry } from '@/services/sendQueue';
import { createMutex } from '@/utils/mutex';

const runExclusively = createMutex();

/**
 * Sends the pending entries of `userId` in order, for as long as `token`, which must be that
 * user's, is the current session's. Stops when the server is unreachable or unavailable.
 */
export function replayQueue(userId: string, token: string): Promise<void> {
  return runExclusively(async () => {
    // A 500 may be specific to one entry. Only the same lead's later entries wait for it.
    const blockedLeadIds = new Set<string>();
    while (true) {
      const pendingEntries = (await loadQueue(userId)).filter(isPendingEntry);
      const entry = pendingEntries.find(({ leadId }) => !blockedLeadIds.has(leadId));
      if (!entry || !isCurrentSessionToken(token)) return;

      try {
        await replaceEntry(userId, await sendEntry(entry));
      } catch (error) {
        if (!(error instanceof ApiError)) return;
        if (error.status === 500) blockedLeadIds.add(entry.leadId);
        else if (error.status === 401 || isTransientError(error)) return;
        else await replaceEntry(userId, { ...entry, failureReason: error.message });
      }
    }
  });
}

/** Returns `entry` with its result. Both requests are idempotent, so a lost response is safe. */
async function sendEntry(entry: QueueEntry): Promise<QueueEntry> {
  if (entry.type === 'message') {
    const { id, leadId, body } = entry;
    return { ...entry, result: await sendMessage(leadId, { id, body }) };
  }
  const { leadId, stage, lastSeenUpdatedAt } = entry;
  return { ...entry, result: await updateLead(leadId, { stage, lastSeenUpdatedAt }) };
}
