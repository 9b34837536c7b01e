/**
 * Each user's durable queue of messages and stage changes. It is stored apart from the query
 * cache, which may be discarded at any time.
 */
import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildUserStorageKey } from '@/services/userStorage';
import type { Lead, Message, Stage } from '@/types/api';
import { createMutex } from '@/utils/mutex';

/** Part of the storage key. A new version must migrate the entries under the previous key. */
const FORMAT_VERSION = 1;

interface EntryBase<Result> {
  id: string;
  leadId: string;
  leadName: string;
  /** Set when the server refuses the entry. */
  failureReason: string | null;
  /** Set when the server accepts the entry, which stays queued until the query cache has this. */
  result?: Result;
}

export interface QueuedMessage extends EntryBase<Message> {
  type: 'message';
  body: string;
  createdAt: string;
}

export interface QueuedStageChange extends EntryBase<Lead> {
  type: 'stageChange';
  stage: Stage;
  lastSeenUpdatedAt: string;
}

export type QueueEntry = QueuedMessage | QueuedStageChange;
type QueueListener = (userId: string, entries: QueueEntry[]) => void;

const listeners = new Set<QueueListener>();
const runExclusively = createMutex();

export function isPendingEntry(entry: QueueEntry): boolean {
  return entry.result === undefined && entry.failureReason === null;
}

export function isUnsentMessage(entry: QueueEntry): entry is QueuedMessage {
  return entry.type === 'message' && entry.result === undefined;
}

export async function loadQueue(userId: string): Promise<QueueEntry[]> {
  return JSON.parse((await AsyncStorage.getItem(buildQueueKey(userId))) ?? '[]');
}

export function appendEntry(userId: string, entry: QueueEntry): Promise<void> {
  return updateQueue(userId, (entries) => [...entries, entry]);
}

/** Has no effect if the entry with the id of `replacement` has been removed. */
export function replaceEntry(userId: string, replacement: QueueEntry): Promise<void> {
  return updateQueue(userId, (entries) =>
    entries.map((entry) => (entry.id === replacement.id ? replacement : entry)),
  );
}

export function removeEntry(userId: string, entryId: string): Promise<void> {
  return updateQueue(userId, (entries) => entries.filter(({ id }) => id !== entryId));
}

/** Calls `listener` after each change has been stored. */
export function subscribeToQueue(listener: QueueListener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function updateQueue(userId: string, updateEntries: (entries: QueueEntry[]) => QueueEntry[]) {
  return runExclusively(async () => {
    const entries = updateEntries(await loadQueue(userId));
    await AsyncStorage.setItem(buildQueueKey(userId), JSON.stringify(entries));
    listeners.forEach((listener) => listener(userId, entries));
  });
}

function buildQueueKey(userId: string): string {
  return buildUserStorageKey(userId, `send-queue:v${FORMAT_VERSION}`);
}
