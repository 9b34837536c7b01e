import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { accountQueryKeys, invitationQueryKeys, memberQueryKeys } from '@/hooks/queryKeys';
import { useInvalidateQueries } from '@/hooks/useInvalidateQueries';
import {
  acceptInvitation,
  declineInvitation,
  fetchPendingInvitations,
  inviteMember,
  joinBusiness,
  previewInvitation,
  resendInvitation,
} from '@/services/api/invitations';
import type { JoinBusinessRequest } from '@/types/api';
import { showSuccessToast } from '@/utils/feedback';

export function useInviteMember() {
  return useMutation({
    mutationFn: inviteMember,
    onSuccess: ({ email }) => showSuccessToast(`Invitation sent to ${email}`),
    onSettled: useInvalidateQueries(memberQueryKeys.all),
    meta: { isErrorShownInline: true },
  });
}

export function useResendInvitation() {
  return useMutation({
    mutationFn: resendInvitation,
    onSuccess: ({ email }) => showSuccessToast(`New invitation sent to ${email}`),
    onSettled: useInvalidateQueries(memberQueryKeys.all),
  });
}

export function useInvitationPreview(token: string) {
  return useQuery({
    queryKey: invitationQueryKeys.preview(token),
    queryFn: () => previewInvitation(token),
    gcTime: 0,
  });
}

export function useAcceptInvitation(token: string) {
  return useMutation({
    mutationFn: ({ name }: JoinBusinessRequest) => acceptInvitation({ token, name }),
    meta: { isErrorShownInline: true },
  });
}

/** Returns the invitations of the current user, newest first. */
export function usePendingInvitations() {
  return useQuery({ queryKey: invitationQueryKeys.pending(), queryFn: fetchPendingInvitations });
}

export function useJoinBusiness(invitationId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (request: JoinBusinessRequest) => joinBusiness(invitationId, request),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: accountQueryKeys.all }),
    meta: { isErrorShownInline: true },
  });
}

export function useDeclineInvitation() {
  return useMutation({
    mutationFn: declineInvitation,
    onSettled: useInvalidateQueries(invitationQueryKeys.pending()),
    meta: { isErrorShownInline: true },
  });
}
