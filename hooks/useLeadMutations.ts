import { useMutation, useQueryClient } from '@tanstack/react-query';

import {
  bookingQueryKeys,
  conversationQueryKeys,
  insightQueryKeys,
  leadQueryKeys,
  reminderQueryKeys,
  slotQueryKeys,
} from '@/hooks/queryKeys';
import { useInvalidateQueries } from '@/hooks/useInvalidateQueries';
import {
  archiveLead,
  createLead,
  deleteLead,
  restoreLead,
  unarchiveLead,
  updateLead,
} from '@/services/api/leads';
import type { ArchiveLeadRequest, Lead, UpdateLeadRequest } from '@/types/api';
import { showSuccessToast } from '@/utils/feedback';

function useInvalidateLeadQueries() {
  return useInvalidateQueries(
    leadQueryKeys.all,
    reminderQueryKeys.all,
    conversationQueryKeys.all,
    bookingQueryKeys.all,
    slotQueryKeys.all,
    insightQueryKeys.all,
  );
}

/** Returns an `onSuccess` callback that caches the changed lead and refetches what depends on it. */
function useLeadSuccessHandler(toastMessage?: string) {
  const queryClient = useQueryClient();
  const invalidateLeadQueries = useInvalidateLeadQueries();

  return (lead: Lead) => {
    queryClient.setQueryData(leadQueryKeys.detail(lead.id), lead);
    invalidateLeadQueries();
    if (toastMessage) showSuccessToast(toastMessage);
  };
}

export function useCreateLead() {
  return useMutation({
    mutationFn: createLead,
    onSuccess: useLeadSuccessHandler(),
    meta: { isErrorShownInline: true },
  });
}

export function useUpdateLead(leadId: string) {
  return useMutation({
    mutationFn: (request: UpdateLeadRequest) => updateLead(leadId, request),
    onSuccess: useLeadSuccessHandler(),
    meta: { isErrorShownInline: true },
  });
}

export function useAssignLead(leadId: string) {
  return useMutation({
    mutationFn: (assigneeId: string) => updateLead(leadId, { assigneeId }),
    onSuccess: useLeadSuccessHandler(),
  });
}

export function useArchiveLead() {
  return useMutation({
    mutationFn: ({ leadId, ...request }: ArchiveLeadRequest & { leadId: string }) =>
      archiveLead(leadId, request),
    onSuccess: useLeadSuccessHandler(),
  });
}

export function useUnarchiveLead() {
  return useMutation({ mutationFn: unarchiveLead, onSuccess: useLeadSuccessHandler() });
}

export function useRestoreLead() {
  return useMutation({
    mutationFn: restoreLead,
    onSuccess: useLeadSuccessHandler('Lead restored'),
  });
}

export function useDeleteLead() {
  return useMutation({ mutationFn: deleteLead, onSuccess: useInvalidateLeadQueries() });
}
