import { useState } from 'react';

import { InsightsReport } from '@/components/insights/InsightsReport';
import { Button } from '@/components/ui/Button';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StackHeader } from '@/components/ui/StackHeader';
import { useInsights, useShareLeadExport } from '@/hooks/useInsights';
import type { InsightsDayCount } from '@/types/api';

const DAY_COUNTS: InsightsDayCount[] = [7, 30, 90];
const PERIOD_OPTIONS = DAY_COUNTS.map((value) => ({ value, label: `${value} days` }));

export function InsightsScreen() {
  const [dayCount, setDayCount] = useState<InsightsDayCount>(30);
  const insightsQuery = useInsights(dayCount);
  const leadExport = useShareLeadExport();

  const header = (
    <StackHeader title="Insights">
      <SegmentedControl
        label="Period"
        options={PERIOD_OPTIONS}
        value={dayCount}
        onChange={setDayCount}
      />
    </StackHeader>
  );

  return (
    <Screen header={header}>
      <QueryContent query={insightsQuery}>
        {(insights) => (
          <ScrollContent onRefresh={insightsQuery.refetch}>
            <InsightsReport insights={insights} />
            <Button
              variant="secondary"
              icon="download-outline"
              label="Export all leads"
              isLoading={leadExport.isPending}
              onPress={leadExport.mutate}
            />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
