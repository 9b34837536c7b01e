import { useMutation, useQuery } from '@tanstack/react-query';

import { useMembership } from '@/context/MembershipContext';
import { useServices } from '@/context/ServicesContext';
import { insightQueryKeys } from '@/hooks/queryKeys';
import { fetchInsights, fetchLeadExport } from '@/services/api/insights';
import type { InsightsDayCount } from '@/types/api';

export function useInsights(dayCount: InsightsDayCount) {
  return useQuery({
    queryKey: insightQueryKeys.period(dayCount),
    queryFn: () => fetchInsights(dayCount),
  });
}

export function useShareLeadExport() {
  const { sharing } = useServices();
  const { business } = useMembership();

  async function shareLeadExport() {
    const bytes = await fetchLeadExport();
    await sharing.shareFile({
      filename: `${business.slug}-leads.csv`,
      mimeType: 'text/csv',
      bytes,
    });
  }

  return useMutation({ mutationFn: shareLeadExport });
}
