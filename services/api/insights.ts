import { downloadBytes } from '@/services/api/download';
import { httpClient } from '@/services/api/httpClient';
import type { Insights, InsightsDayCount } from '@/types/api';

export async function fetchInsights(dayCount: InsightsDayCount): Promise<Insights> {
  return (await httpClient.get<Insights>('/insights', { params: { dayCount } })).data;
}

export function fetchLeadExport(): Promise<Uint8Array<ArrayBuffer>> {
  return downloadBytes('/leads/export');
}
