import { useMutation, useQuery } from '@tanstack/react-query';

import { messageTemplateQueryKeys } from '@/hooks/queryKeys';
import { useInvalidateQueries } from '@/hooks/useInvalidateQueries';
import {
  createMessageTemplate,
  deleteMessageTemplate,
  fetchMessageTemplates,
  updateMessageTemplate,
} from '@/services/api/messageTemplates';
import type { MessageTemplateRequest } from '@/types/api';

export function useMessageTemplates() {
  return useQuery({ queryKey: messageTemplateQueryKeys.all, queryFn: fetchMessageTemplates });
}

/** Updates the template with `templateId`, or creates one if it is undefined. */
export function useSaveMessageTemplate(templateId: string | undefined) {
  return useMutation({
    mutationFn: (request: MessageTemplateRequest) =>
      templateId ? updateMessageTemplate(templateId, request) : createMessageTemplate(request),
    onSuccess: useInvalidateQueries(messageTemplateQueryKeys.all),
    meta: { isErrorShownInline: true },
  });
}

export function useDeleteMessageTemplate() {
  return useMutation({
    mutationFn: deleteMessageTemplate,
    onSuccess: useInvalidateQueries(messageTemplateQueryKeys.all),
    meta: { isErrorShownInline: true },
  });
}
