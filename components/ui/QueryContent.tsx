import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { QueryFallback } from '@/components/ui/QueryFallback';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { hasErrorCode } from '@/services/api/apiError';

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** The body of a screen that needs `query`. A failed refetch keeps the data, unless it is a 404. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>) {
  if (query.data === undefined || hasErrorCode(query.error, 'not_found')) {
    return (
      <ScrollContent>
        <QueryFallback query={query} />
      </ScrollContent>
    );
  }
  return children(query.data);
}
