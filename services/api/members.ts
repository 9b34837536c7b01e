import { httpClient } from '@/services/api/httpClient';
import type { Member, MemberPage } from '@/types/api';

export async function fetchMembers(): Promise<Member[]> {
  return (await httpClient.get<MemberPage>('/members')).data.items;
}
