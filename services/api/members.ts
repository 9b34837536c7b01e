import { httpClient } from '@/services/api/httpClient';
import type { Member, MemberPage, UpdateMemberRequest } from '@/types/api';

export async function fetchMembers(): Promise<Member[]> {
  return (await httpClient.get<MemberPage>('/members')).data.items;
}

export async function updateMember(
  memberId: string,
  request: UpdateMemberRequest,
): Promise<Member> {
  return (await httpClient.patch<Member>(`/members/${memberId}`, request)).data;
}

export async function removeMember(memberId: string): Promise<void> {
  await httpClient.delete(`/members/${memberId}`);
}
