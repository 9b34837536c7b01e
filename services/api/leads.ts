import { httpClient } from '@/services/api/httpClient';
import type { Lead } from '@/types/api';

export async function fetchLead(leadId: string): Promise<Lead> {
  return (await httpClient.get<Lead>(`/leads/${leadId}`)).data;
}
