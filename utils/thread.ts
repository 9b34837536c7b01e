import type { QueuedMessage } from '@/services/sendQueue';
import type { Message } from '@/types/api';

/** A queued message is stored on the device, and the server does not have it yet. */
export type ThreadMessage = Message & { isQueued?: boolean };

/** Returns the whole thread, newest first. `queuedMessages` are oldest first. */
export function mergeThread(messages: Message[], queuedMessages: QueuedMessage[]): ThreadMessage[] {
  const acceptedIds = new Set(messages.map(({ id }) => id));
  const unacceptedMessages = queuedMessages.filter(({ id }) => !acceptedIds.has(id));
  return [...unacceptedMessages.map(convertQueuedMessage).reverse(), ...messages];
}

/** Rejoins the lines that a mail client wrapped at about 76 columns. */
export function unwrapLines(text: string): string {
  return text.replace(/^(.{60,78})\n(?=\p{Ll})/gmu, '$1 ');
}

export function convertQueuedMessage(message: QueuedMessage): ThreadMessage {
  const { id, leadId, body, createdAt, failureReason } = message;
  return {
    id,
    leadId,
    body,
    failureReason,
    sentAt: createdAt,
    direction: 'out',
    status: failureReason ? 'failed' : 'pending',
    read: true,
    author: null,
    senderAddress: null,
    isAutomatic: false,
    hasFullText: false,
    attachments: [],
    isQueued: true,
  };
}
