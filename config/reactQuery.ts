import { MutationCache, QueryClient } from '@tanstack/react-query';

import { PERSISTED_QUERY_KEYS } from '@/config/queryPersistence';
import { accountQueryKeys, memberQueryKeys, subscriptionQueryKeys } from '@/hooks/queryKeys';
import { hasErrorCode, isTransientError } from '@/services/api/apiError';
import { showErrorToast } from '@/utils/feedback';

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: {
      /** Set when a form or sheet displays the error. Any other failure is shown as a toast. */
      isErrorShownInline?: boolean;
    };
  }
}

const MAX_QUERY_RETRY_COUNT = 1;

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 30_000,
        retry: (failureCount, error) =>
          isTransientError(error) && failureCount < MAX_QUERY_RETRY_COUNT,
      },
      // The default network mode pauses an offline mutation, which leaves its button loading.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onError: (error, _variables, _result, mutation) => {
        if (!mutation.meta?.isErrorShownInline) showErrorToast(error.message);
        if (hasErrorCode(error, 'pro_required')) invalidatePlanQueries(queryClient);
      },
    }),
  });

  // A query that is garbage collected also disappears from the persisted cache.
  for (const queryKey of PERSISTED_QUERY_KEYS) {
    queryClient.setQueryDefaults(queryKey, { gcTime: Infinity });
  }
  return queryClient;
}

/** Pro expires without a live event, so a `pro_required` error triggers this refetch. */
function invalidatePlanQueries(queryClient: QueryClient): void {
  for (const queryKey of [accountQueryKeys.all, memberQueryKeys.all, subscriptionQueryKeys.all]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}
