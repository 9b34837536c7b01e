import { useState } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';

import { DiscardChangesSheet } from '@/components/ui/DiscardChangesSheet';
import type { FormContentProps } from '@/components/ui/FormContent';
import { Sheet } from '@/components/ui/Sheet';
import { SubmitButton } from '@/components/ui/SubmitButton';

interface FormSheetProps<Values extends FieldValues> extends FormContentProps<Values> {
  title: string;
  onClose: () => void;
}

/** A sheet that edits a form, and asks before it closes with unsaved edits. */
export function FormSheet<Values extends FieldValues>({
  title,
  control,
  submitLabel,
  onSubmit,
  onClose,
  children,
}: FormSheetProps<Values>) {
  const { isDirty } = useFormState({ control });
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  return (
    <>
      <Sheet
        title={title}
        onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
        footer={<SubmitButton control={control} label={submitLabel} onPress={onSubmit} />}
      >
        {children}
      </Sheet>
      {isConfirmingDiscard && (
        <DiscardChangesSheet onConfirm={onClose} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </>
  );
}
