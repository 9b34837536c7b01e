import {
  infiniteQueryOptions,
  useInfiniteQuery,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type PagedData<Item> = InfiniteData<Page<Item>>;

type Cursor = string | undefined;

export interface PagedQueryOptions<Item> extends Pick<
  UseInfiniteQueryOptions<Page<Item>, Error, Item[], QueryKey, Cursor>,
  'queryKey' | 'placeholderData' | 'select'
> {
  fetchPage: (cursor: Cursor) => Promise<Page<Item>>;
}

export function flattenPages<Item>(data: PagedData<Item>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

/** Returns the items of every cached paged query whose key starts with `queryKey`. */
export function getCachedItems<Item>(queryClient: QueryClient, queryKey: QueryKey): Item[] {
  return queryClient
    .getQueriesData<PagedData<Item>>({ queryKey })
    .flatMap(([, data]) => (data ? flattenPages(data) : []));
}

export function buildInfiniteQueryOptions<Item>({
  fetchPage,
  ...options
}: PagedQueryOptions<Item>) {
  return infiniteQueryOptions<Page<Item>, Error, Item[], QueryKey, Cursor>({
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    ...options,
  });
}

/** Queries a cursor-paginated list. `data` holds the items of every loaded page. */
export function usePagedQuery<Item>(
  options: PagedQueryOptions<Item>,
): UseInfiniteQueryResult<Item[]> {
  return useInfiniteQuery(buildInfiniteQueryOptions(options));
}
