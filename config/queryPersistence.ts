/** Chooses which cached queries are stored for offline reading, and bounds their size. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  partialMatchKey,
  type DehydratedState,
  type InfiniteData,
  type QueryKey,
} from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { milliseconds } from 'date-fns';
import Constants from 'expo-constants';

import {
  accountQueryKeys,
  bookingQueryKeys,
  conversationQueryKeys,
  formQueryKeys,
  insightQueryKeys,
  leadQueryKeys,
  memberQueryKeys,
  messageQueryKeys,
  messageTemplateQueryKeys,
  reminderQueryKeys,
  subscriptionQueryKeys,
} from '@/hooks/queryKeys';

/** Key prefixes in descending priority. Queries are stored in this order while they fit. */
export const PERSISTED_QUERY_KEYS: QueryKey[] = [
  accountQueryKeys.all,
  memberQueryKeys.all,
  subscriptionQueryKeys.all,
  leadQueryKeys.counts(),
  leadQueryKeys.lists(),
  bookingQueryKeys.all,
  conversationQueryKeys.all,
  reminderQueryKeys.all,
  messageTemplateQueryKeys.all,
  messageQueryKeys.all,
  leadQueryKeys.all,
  formQueryKeys.all,
  insightQueryKeys.all,
];

const STORAGE_KEY = 'query-cache';
// The cache is one AsyncStorage entry, and Android cannot read an entry above about 2 MB.
const MAX_CACHE_BYTES = 1_500_000;
const MAX_PAGE_COUNT = 3;
// Equal to the lifetime of an unused session.
const MAX_CACHE_AGE_MS = milliseconds({ days: 90 });

type StoredQuery = DehydratedState['queries'][number];

export function createPersistOptions(): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: STORAGE_KEY,
      serialize: serializeCache,
    }),
    maxAge: MAX_CACHE_AGE_MS,
    // Another app version may expect other response shapes.
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      // The default omits a query whose last refetch failed, although it still has data.
      shouldDehydrateQuery: ({ queryKey, state }) =>
        state.data !== undefined &&
        getPriorityIndex(queryKey) >= 0 &&
        !queryKey.some(hasSearchText),
    },
  };
}

export function deletePersistedCache(): Promise<void> {
  return AsyncStorage.removeItem(STORAGE_KEY);
}

function serializeCache(client: PersistedClient): string {
  const queries: StoredQuery[] = [];
  let remainingBytes = MAX_CACHE_BYTES;

  for (const query of client.clientState.queries.map(prepareQuery).sort(comparePriority)) {
    const byteCount = new TextEncoder().encode(JSON.stringify(query)).length;
    if (byteCount > remainingBytes) continue;
    queries.push(query);
    remainingBytes -= byteCount;
  }
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}

/** Returns `query` as it should be restored: without an error, and due for a refetch. */
function prepareQuery(query: StoredQuery): StoredQuery {
  const data = isPagedData(query.state.data) ? truncatePages(query.state.data) : query.state.data;
  return {
    ...query,
    state: { ...query.state, data, status: 'success', error: null, isInvalidated: true },
  };
}

function truncatePages({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> {
  return { pages: pages.slice(0, MAX_PAGE_COUNT), pageParams: pageParams.slice(0, MAX_PAGE_COUNT) };
}

function comparePriority(first: StoredQuery, second: StoredQuery): number {
  return (
    getPriorityIndex(first.queryKey) - getPriorityIndex(second.queryKey) ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

function getPriorityIndex(queryKey: QueryKey): number {
  return PERSISTED_QUERY_KEYS.findIndex((prefix) => partialMatchKey(queryKey, prefix));
}

function isPagedData(data: unknown): data is InfiniteData<unknown> {
  return data instanceof Object && 'pages' in data;
}

function hasSearchText(keyPart: unknown): boolean {
  return keyPart instanceof Object && 'search' in keyPart && Boolean(keyPart.search);
}
