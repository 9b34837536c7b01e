import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ListCell } from '@/components/ui/ListCell';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Skeleton } from '@/components/ui/Skeleton';
import { spacing } from '@/constants/theme';
import { useContentBottomInset } from '@/hooks/useContentBottomInset';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  renderItem: (item: Item, index: number) => ReactElement;
  emptyState: ReactElement;
  header?: ReactElement;
  /** Defaults to refetching the query. */
  onRefresh?: () => Promise<unknown>;
  rowGap?: number;
  /** Extra space below the last row, for a floating button. */
  bottomClearance?: number;
}

/** A virtualized list with paging, pull to refresh, and loading, error and empty states. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  header,
  onRefresh,
  rowGap = spacing.md,
  bottomClearance = 0,
}: PagedListProps<Item>) {
  const refreshControlProps = usePullToRefresh(onRefresh ?? query.refetch);
  const paddingBottom = useContentBottomInset() + bottomClearance + spacing.lg;

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage();
  }

  return (
    <FlashList
      data={query.data}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <View style={{ paddingBottom: rowGap }}>{renderItem(item, index)}</View>
      )}
      CellRendererComponent={ListCell}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      ListEmptyComponent={query.data ? emptyState : <QueryFallback query={query} />}
      ListFooterComponent={
        <>
          {query.isFetchingNextPage && <Skeleton rowCount={1} />}
          {query.isFetchNextPageError && (
            <Button variant="text" label="Load more" onPress={loadNextPage} />
          )}
        </>
      }
      onEndReached={loadNextPage}
      refreshControl={<RefreshControl {...refreshControlProps} />}
      // Anchoring the scroll position would hide a new first row above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ padding: spacing.lg, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
