import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import { DaySeparator } from '@/components/message/DaySeparator';
import { RequestCard } from '@/components/message/RequestCard';
import { Banner } from '@/components/ui/Banner';
import { Skeleton } from '@/components/ui/Skeleton';
import { spacing } from '@/constants/theme';
import type { Lead, Message } from '@/types/api';

type ThreadQuery = UseInfiniteQueryResult<Message[]>;

/** What is above the oldest loaded message: the request, or the state of the unloaded history. */
export function ThreadStart({ lead, query }: { lead: Lead; query: ThreadQuery }) {
  return (
    <View>
      {!query.hasNextPage && (
        <>
          <DaySeparator instant={lead.createdAt} />
          <RequestCard lead={lead} />
        </>
      )}
      {(query.hasNextPage || !query.data) && (
        <View style={styles.historyState}>
          <HistoryState query={query} />
        </View>
      )}
    </View>
  );
}

function HistoryState({ query }: { query: ThreadQuery }) {
  if (query.isPaused) {
    return (
      <Banner
        icon="cloud-offline-outline"
        message="Any earlier messages will load when you're back online."
      />
    );
  }
  if (!query.isError || query.isFetching) return <Skeleton rowCount={1} />;

  const loadHistory = query.hasNextPage ? query.fetchNextPage : query.refetch;
  return (
    <Banner
      tone="danger"
      icon="alert-circle"
      message="Couldn't load the messages."
      action={{ label: 'Retry', onPress: () => loadHistory() }}
    />
  );
}

const styles = StyleSheet.create({
  historyState: { paddingTop: spacing.md },
});
