import { useQuery } from '@tanstack/react-query';

import { leadQueryKeys } from '@/hooks/queryKeys';
import { fetchRelatedLeads } from '@/services/api/leads';

export function useRelatedLeads(leadId: string) {
  return useQuery({
    queryKey: leadQueryKeys.related(leadId),
    queryFn: () => fetchRelatedLeads(leadId),
  });
}
