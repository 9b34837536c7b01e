import { LeadCard } from '@/components/lead/LeadCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { useLeads } from '@/hooks/useLeadQueries';

export function LeadSearchResults({ search }: { search: string }) {
  const leadsQuery = useLeads({ search });
  return (
    <PagedList
      query={leadsQuery}
      renderItem={(lead) => <LeadCard lead={lead} isStatusShown />}
      emptyState={
        <EmptyState
          icon="search-outline"
          title="No matching leads"
          message="Try part of a name, or the last digits of a phone number."
        />
      }
    />
  );
}
