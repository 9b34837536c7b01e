import { httpClient } from '@/services/api/httpClient';
import type { TimeOff, TimeOffPage, TimeOffRequest } from '@/types/api';

export async function fetchTimeOff(memberId: string, cursor?: string): Promise<TimeOffPage> {
  const params = { cursor };
  return (await httpClient.get<TimeOffPage>(`/members/${memberId}/time-off`, { params })).data;
}

export async function createTimeOff(memberId: string, request: TimeOffRequest): Promise<TimeOff> {
  return (await httpClient.post<TimeOff>(`/members/${memberId}/time-off`, request)).data;
}

export async function deleteTimeOff(memberId: string, timeOffId: string): Promise<void> {
  await httpClient.delete(`/members/${memberId}/time-off/${timeOffId}`);
}
