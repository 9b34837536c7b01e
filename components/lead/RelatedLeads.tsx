import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useTimeZone } from '@/context/MembershipContext';
import { useRelatedLeads } from '@/hooks/useLeadQueries';
import { formatFullDate } from '@/utils/dateFormats';
import { getLeadStatus } from '@/utils/leadStatus';

interface RelatedLeadsProps {
  leadId: string;
  onOpenLead: (leadId: string) => void;
}

export function RelatedLeads({ leadId, onOpenLead }: RelatedLeadsProps) {
  const timeZone = useTimeZone();
  const relatedLeads = useRelatedLeads(leadId).data;
  if (!relatedLeads?.length) return null;

  return (
    <>
      <SectionHeading title="Earlier requests" count={relatedLeads.length} />
      <RowGroup>
        {relatedLeads.map((lead) => (
          <ListRow
            key={lead.id}
            title={formatFullDate(lead.createdAt, timeZone)}
            subtitle={lead.summary || lead.name}
            trailing={<Badge {...getLeadStatus(lead)} />}
            onPress={() => onOpenLead(lead.id)}
          />
        ))}
      </RowGroup>
    </>
  );
}
