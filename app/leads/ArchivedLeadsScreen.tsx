import { LeadCard } from '@/components/lead/LeadCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useLeads } from '@/hooks/useLeadQueries';

export function ArchivedLeadsScreen() {
  const leadsQuery = useLeads({ archived: true });
  return (
    <Screen header={<StackHeader title="Archived" />}>
      <PagedList
        query={leadsQuery}
        renderItem={(lead) => <LeadCard lead={lead} isStatusShown />}
        emptyState={
          <EmptyState
            icon="archive-outline"
            title="Nothing archived"
            message="When a job is done or lost, archive its lead from the lead's menu to keep your pipeline tidy."
          />
        }
      />
    </Screen>
  );
}
