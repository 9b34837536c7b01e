import type { UseQueryResult } from '@tanstack/react-query';

import { QueryFallback } from '@/components/ui/QueryFallback';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackHeader } from '@/components/ui/StackHeader';

/** The loading or error state of a screen whose header depends on the data of `query`. */
export function FallbackScreen({ title, query }: { title: string; query: UseQueryResult }) {
  return (
    <Screen header={<StackHeader title={title} />}>
      <ScrollContent>
        <QueryFallback query={query} />
      </ScrollContent>
    </Screen>
  );
}
