import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';

import { useServices } from '@/context/ServicesContext';
import { formQueryKeys } from '@/hooks/queryKeys';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { fetchQrCodePng, fetchQuoteForm, replaceQuoteForm } from '@/services/api/form';
import type { QuoteFormRequest } from '@/types/api';

export function useQuoteForm() {
  return useQuery({ queryKey: formQueryKeys.all, queryFn: fetchQuoteForm });
}

export function useSaveQuoteForm(onSaved: () => void) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: replaceQuoteForm,
    onSuccess: (quoteForm) => {
      queryClient.setQueryData(formQueryKeys.all, quoteForm);
      onSaved();
    },
    meta: { isErrorShownInline: true },
  });
}

/** Form state that holds the whole request, so the server's error paths match the inputs' names. */
export function useQuoteFormDraft({ fields, thankYouText }: QuoteFormRequest, onSaved: () => void) {
  const saveQuoteForm = useSaveQuoteForm(onSaved);
  const form = useForm<QuoteFormRequest>({ defaultValues: { fields, thankYouText } });
  const submitDraft = useFormSubmit(form, saveQuoteForm.mutateAsync);
  return { control: form.control, submitDraft };
}

export function useShareQrCode(url: string, filename: string) {
  const { sharing } = useServices();
  return useMutation({
    // The server draws the image: on iOS, react-native-svg exports only at the on-screen size.
    mutationFn: async () =>
      sharing.shareFile({ filename, mimeType: 'image/png', bytes: await fetchQrCodePng(url) }),
  });
}
