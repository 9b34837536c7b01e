/** Chooses which cached queries are stored for offline reading, and bounds their size. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  partialMatchKey,
  type DehydratedState,
  type InfiniteData,
  type Query,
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
import { hasErrorCode } from '@/services/api/apiError';

/** Key prefixes of the queries that are stored first, in this order. */
const PRIORITY_QUERY_KEYS: QueryKey[] = [
  accountQueryKeys.all,
  memberQueryKeys.all,
  leadQueryKeys.counts(),
  bookingQueryKeys.list({ period: 'upcoming' }),
  leadQueryKeys.lists(),
  conversationQueryKeys.all,
  reminderQueryKeys.list(),
  messageTemplateQueryKeys.all,
];

/** The most recently updated of the additional queries fill the remaining capacity. */
export const PERSISTED_QUERY_KEYS: QueryKey[] = [
  ...PRIORITY_QUERY_KEYS,
  bookingQueryKeys.all,
  formQueryKeys.all,
  insightQueryKeys.all,
  leadQueryKeys.all,
  messageQueryKeys.all,
  subscriptionQueryKeys.all,
];

// The cache is one AsyncStorage entry, and Android cannot read an entry above about 2 MB.
const MAX_CACHE_BYTES = 1_500_000;
const MAX_QUERY_COUNT = 300;
const MAX_PAGE_COUNT = 3;
// Equal to the lifetime of an unused session.
const MAX_CACHE_AGE_MS = milliseconds({ days: 90 });

type StoredQuery = DehydratedState['queries'][number];

export function createPersistOptions(): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: 'query-cache',
      serialize: serializeCache,
    }),
    maxAge: MAX_CACHE_AGE_MS,
    // Another app version may expect other response shapes.
    buster: Constants.expoConfig?.version,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  };
}

/** Unlike the library's default, this keeps the data of a query whose last refetch failed. */
function shouldPersistQuery({ queryKey, state }: Query): boolean {
  return (
    state.data !== undefined &&
    !hasErrorCode(state.error, 'not_found') &&
    !queryKey.some(hasSearchText) &&
    PERSISTED_QUERY_KEYS.some((prefix) => partialMatchKey(queryKey, prefix))
  );
}

function serializeCache(client: PersistedClient): string {
  const candidates = client.clientState.queries.map(prepareQuery).sort(comparePriority);
  const queries: StoredQuery[] = [];
  let remainingBytes = MAX_CACHE_BYTES;

  for (const query of candidates.slice(0, MAX_QUERY_COUNT)) {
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
  const index = PRIORITY_QUERY_KEYS.findIndex((prefix) => partialMatchKey(queryKey, prefix));
  return index === -1 ? PRIORITY_QUERY_KEYS.length : index;
}

function isPagedData(data: unknown): data is InfiniteData<unknown> {
  return data instanceof Object && 'pages' in data;
}

function hasSearchText(keyPart: unknown): boolean {
  return keyPart instanceof Object && 'search' in keyPart && Boolean(keyPart.search);
}
