import { ApiError, isTransientError } from '@/services/api/apiError';
import { isCurrentSessionToken } from '@/services/api/httpClient';
import { updateLead } from '@/services/api/leads';
import { sendMessage } from '@/services/api/messages';
import { isPendingEntry, loadQueue, replaceEntry, type QueueEntry } from '@/services/sendQueue';
import { createMutex } from '@/utils/mutex';

const runExclusively = createMutex();

/**
 * Sends the pending entries of `userId` in order, for as long as `token`, which must be that
 * user's, is the current session's. Stops at the first entry that has to be retried later.
 */
export function replayQueue(userId: string, token: string): Promise<void> {
  return runExclusively(async () => {
    while (true) {
      const entry = (await loadQueue(userId)).find(isPendingEntry);
      if (!entry || !isCurrentSessionToken(token)) return;

      try {
        await replaceEntry(userId, await sendEntry(entry));
      } catch (error) {
        if (!isPermanentError(error)) return;
        await replaceEntry(userId, { ...entry, failureReason: error.message });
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

function isPermanentError(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status !== 401 && !isTransientError(error);
}
