import { useMutation } from '@tanstack/react-query';

import { createSchedulingLink } from '@/services/api/schedulingLinks';
import type { CreateSchedulingLinkRequest } from '@/types/api';

export function useCreateSchedulingLink(leadId: string) {
  return useMutation({
    mutationFn: (request: CreateSchedulingLinkRequest) => createSchedulingLink(leadId, request),
    meta: { isErrorShownInline: true },
  });
}
