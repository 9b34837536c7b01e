import type { FormField, QuoteForm } from '@/types/api';

export function buildFormField(overrides: Partial<FormField> = {}): FormField {
  return {
    id: 'field-1',
    label: 'Rooms',
    type: 'text',
    options: [],
    required: false,
    order: 0,
    isAddress: false,
    ...overrides,
  };
}

export function buildQuoteForm(overrides: Partial<QuoteForm> = {}): QuoteForm {
  return {
    fields: [],
    maxFieldCount: 10,
    thankYouText: 'We will reply soon.',
    shareUrl: 'https://book.example.com/f/maple-cleaning',
    bookingPageUrl: 'https://book.example.com/b/maple-cleaning',
    embedSnippet: '<iframe src="https://book.example.com/embed/maple-cleaning"></iframe>',
    ...overrides,
  };
}
