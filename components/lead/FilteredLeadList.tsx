import { LeadCard } from '@/components/lead/LeadCard';
import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { useLeads, type LeadFilters } from '@/hooks/useLeadQueries';

interface FilteredLeadListProps {
  filters: LeadFilters;
  emptyState: EmptyStateProps;
}

/** Lists leads from any stage, each labeled with its stage or archive reason. */
export function FilteredLeadList({ filters, emptyState }: FilteredLeadListProps) {
  const leadsQuery = useLeads(filters);
  return (
    <PagedList
      query={leadsQuery}
      renderItem={(lead) => <LeadCard lead={lead} isStatusShown />}
      emptyState={<EmptyState {...emptyState} />}
    />
  );
}
