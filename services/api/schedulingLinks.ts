import { httpClient } from '@/services/api/httpClient';
import type { CreateSchedulingLinkRequest, SchedulingLink } from '@/types/api';

export async function createSchedulingLink(
  leadId: string,
  request: CreateSchedulingLinkRequest,
): Promise<SchedulingLink> {
  return (await httpClient.post<SchedulingLink>(`/leads/${leadId}/scheduling-links`, request)).data;
}
