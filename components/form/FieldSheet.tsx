import { useState } from 'react';

import { FieldInputs } from '@/components/form/FieldInputs';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FormSheet } from '@/components/ui/FormSheet';
import { ListRow } from '@/components/ui/ListRow';
import { useQuoteFormDraft, useSaveQuoteForm } from '@/hooks/useQuoteForm';
import type { FormFieldRequest, QuoteForm } from '@/types/api';

const NEW_FIELD: FormFieldRequest = {
  label: '',
  type: 'text',
  options: [],
  required: false,
  isAddress: false,
};

interface FieldSheetProps {
  quoteForm: QuoteForm;
  /** An index one past the last field adds a field. */
  index: number;
  onClose: () => void;
}

export function FieldSheet({
  quoteForm: { fields, thankYouText },
  index,
  onClose,
}: FieldSheetProps) {
  const isNew = index === fields.length;
  const draft = { fields: isNew ? [...fields, NEW_FIELD] : fields, thankYouText };
  const { control, submitDraft } = useQuoteFormDraft(draft, onClose);
  const saveQuoteForm = useSaveQuoteForm(onClose);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  function removeField() {
    const remainingFields = fields.filter((field) => field !== fields[index]);
    return saveQuoteForm.mutateAsync({ fields: remainingFields, thankYouText });
  }

  return (
    <>
      <FormSheet
        title={isNew ? 'New field' : 'Edit field'}
        control={control}
        submitLabel="Save field"
        onSubmit={submitDraft}
        onClose={onClose}
      >
        <FieldInputs control={control} index={index} />
        {!isNew && (
          <ListRow
            icon="trash-outline"
            tone="danger"
            title="Remove field"
            hasChevron={false}
            onPress={() => setIsConfirmingRemoval(true)}
          />
        )}
      </FormSheet>
      {isConfirmingRemoval && (
        <ConfirmSheet
          isDestructive
          title="Remove this field?"
          message="It comes off your form now. Answers you already have stay on their leads."
          confirmLabel="Remove"
          onConfirm={removeField}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </>
  );
}
