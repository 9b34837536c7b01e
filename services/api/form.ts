import { downloadBytes } from '@/services/api/download';
import { httpClient } from '@/services/api/httpClient';
import type { QuoteForm, QuoteFormRequest } from '@/types/api';

export async function fetchQuoteForm(): Promise<QuoteForm> {
  return (await httpClient.get<QuoteForm>('/form')).data;
}

export async function replaceQuoteForm(request: QuoteFormRequest): Promise<QuoteForm> {
  return (await httpClient.put<QuoteForm>('/form', request)).data;
}

export function fetchQrCodePng(url: string): Promise<Uint8Array<ArrayBuffer>> {
  return downloadBytes('/form/qr-code', { url });
}
