import { httpClient } from '@/services/api/httpClient';
import type { QuoteForm, QuoteFormRequest } from '@/types/api';

export async function fetchQuoteForm(): Promise<QuoteForm> {
  return (await httpClient.get<QuoteForm>('/form')).data;
}

export async function replaceQuoteForm(request: QuoteFormRequest): Promise<QuoteForm> {
  return (await httpClient.put<QuoteForm>('/form', request)).data;
}

export async function fetchQrCodePng(url: string): Promise<Uint8Array<ArrayBuffer>> {
  const response = await httpClient.get<ArrayBuffer>('/form/qr-code', {
    params: { url },
    responseType: 'arraybuffer',
  });
  return new Uint8Array(response.data);
}
