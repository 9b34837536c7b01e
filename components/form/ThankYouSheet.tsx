import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { useQuoteFormDraft } from '@/hooks/useQuoteForm';
import type { QuoteForm } from '@/types/api';

interface ThankYouSheetProps {
  quoteForm: QuoteForm;
  onClose: () => void;
}

export function ThankYouSheet({ quoteForm, onClose }: ThankYouSheetProps) {
  const { control, submitDraft } = useQuoteFormDraft(quoteForm, onClose);
  return (
    <FormSheet
      title="Thank-you text"
      control={control}
      submitLabel="Save text"
      onSubmit={submitDraft}
      onClose={onClose}
    >
      <FormTextField
        multiline
        autoFocus
        control={control}
        name="thankYouText"
        label="Message"
        hint="Customers see this once they send a request. Say when they'll hear from you."
      />
    </FormSheet>
  );
}
