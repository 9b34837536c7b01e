import { useForm } from 'react-hook-form';

import { NotesField } from '@/components/notes/NotesField';
import { FormSheet } from '@/components/ui/FormSheet';
import { useFormSubmit } from '@/hooks/useFormSubmit';

export interface NotesSheetProps {
  title: string;
  notes: string;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onSave: (values: { notes: string }) => unknown;
  onClose: () => void;
}

export function NotesSheet({ notes, onSave, ...sheetProps }: NotesSheetProps) {
  const form = useForm({ defaultValues: { notes } });
  const submitForm = useFormSubmit(form, async (values) => {
    await onSave(values);
    sheetProps.onClose();
  });

  return (
    <FormSheet
      {...sheetProps}
      control={form.control}
      submitLabel="Save notes"
      onSubmit={submitForm}
    >
      <NotesField autoFocus control={form.control} name="notes" />
    </FormSheet>
  );
}
