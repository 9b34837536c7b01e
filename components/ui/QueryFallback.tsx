import type { UseQueryResult } from '@tanstack/react-query';

import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import { ConnectionError, hasErrorCode } from '@/services/api/apiError';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'isPaused'> & { refetch: () => unknown };
}

/** The loading, offline, not-found or error state of a query that has no data to show. */
export function QueryFallback({ query }: QueryFallbackProps) {
  const { error, isPaused } = query;
  const retryAction = { label: 'Retry', onPress: () => query.refetch() };

  if (isPaused || error instanceof ConnectionError) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="Can't connect"
        message="This needs a connection. It will load when you're back online."
        action={retryAction}
      />
    );
  }
  if (!error) return <Skeleton />;
  if (hasErrorCode(error, 'not_found')) {
    return <EmptyState icon="search-outline" title="Not found" message={error.message} />;
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="Couldn't load this"
      message={error.message}
      action={retryAction}
    />
  );
}
