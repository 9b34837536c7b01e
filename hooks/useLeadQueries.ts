import { useQuery } from '@tanstack/react-query';

import { leadQueryKeys } from '@/hooks/queryKeys';
import { fetchLead } from '@/services/api/leads';

export function useLead(leadId: string) {
  return useQuery({ queryKey: leadQueryKeys.detail(leadId), queryFn: () => fetchLead(leadId) });
}
