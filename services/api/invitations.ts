import { httpClient } from '@/services/api/httpClient';
import type {
  AcceptInvitationRequest,
  Invitation,
  InvitationPage,
  InviteMemberRequest,
  JoinBusinessRequest,
  Member,
  Session,
} from '@/types/api';

export async function inviteMember(request: InviteMemberRequest): Promise<Member> {
  return (await httpClient.post<Member>('/members/invitations', request)).data;
}

export async function resendInvitation(memberId: string): Promise<Member> {
  return (await httpClient.post<Member>(`/members/invitations/${memberId}/resend`)).data;
}

export async function previewInvitation(token: string): Promise<Invitation> {
  return (await httpClient.post<Invitation>('/auth/invitations/preview', { token })).data;
}

export async function acceptInvitation(request: AcceptInvitationRequest): Promise<Session> {
  return (await httpClient.post<Session>('/auth/invitations/accept', request)).data;
}

export async function fetchPendingInvitations(): Promise<Invitation[]> {
  return (await httpClient.get<InvitationPage>('/invitations')).data.items;
}

export async function joinBusiness(
  invitationId: string,
  request: JoinBusinessRequest,
): Promise<void> {
  await httpClient.post(`/invitations/${invitationId}/accept`, request);
}

export async function declineInvitation(invitationId: string): Promise<void> {
  await httpClient.post(`/invitations/${invitationId}/decline`);
}
