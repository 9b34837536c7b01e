import { httpClient } from '@/services/api/httpClient';
import type { Insights, InsightsDayCount } from '@/types/api';

const EXPORT_TIMEOUT_MS = 120_000;

export async function fetchInsights(dayCount: InsightsDayCount): Promise<Insights> {
  return (await httpClient.get<Insights>('/insights', { params: { dayCount } })).data;
}

export async function fetchLeadExport(): Promise<Uint8Array<ArrayBuffer>> {
  const response = await httpClient.get<ArrayBuffer>('/leads/export', {
    responseType: 'arraybuffer',
    timeout: EXPORT_TIMEOUT_MS,
  });
  return new Uint8Array(response.data);
}
