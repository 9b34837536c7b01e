import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { formQueryKeys } from '@/hooks/queryKeys';
import { fetchQuoteForm, replaceQuoteForm } from '@/services/api/form';

export function useQuoteForm() {
  return useQuery({ queryKey: formQueryKeys.all, queryFn: fetchQuoteForm });
}

export function useSaveQuoteForm({ isErrorShownInline = true } = {}) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: replaceQuoteForm,
    onSuccess: (quoteForm) => queryClient.setQueryData(formQueryKeys.all, quoteForm),
    meta: { isErrorShownInline },
  });
}
