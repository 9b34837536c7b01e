import { DeletedLeadRow } from '@/components/lead/DeletedLeadRow';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useLeads } from '@/hooks/useLeadQueries';

export function DeletedLeadsScreen() {
  const leadsQuery = useLeads({ deleted: true });
  const retentionNotice = (
    <Banner
      icon="information-circle-outline"
      message="After 30 days, a lead and its messages are gone for good. Restoring doesn't bring back its bookings."
    />
  );

  return (
    <Screen header={<StackHeader title="Recently deleted" />}>
      <PagedList
        query={leadsQuery}
        header={leadsQuery.data?.length ? retentionNotice : undefined}
        renderItem={(lead) => <DeletedLeadRow lead={lead} />}
        emptyState={
          <EmptyState
            icon="trash-outline"
            title="Nothing deleted"
            message="A lead you delete stays here for 30 days, in case you want it back."
          />
        }
      />
    </Screen>
  );
}
