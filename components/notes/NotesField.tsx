import type { FieldValues } from 'react-hook-form';

import { FormTextField, type FormTextFieldProps } from '@/components/ui/FormTextField';

export function NotesField<Values extends FieldValues>(
  props: Omit<FormTextFieldProps<Values>, 'label'>,
) {
  return (
    <FormTextField
      {...props}
      multiline
      label="Notes"
      placeholder="The job, your quote, a gate code…"
      hint="The customer never sees these."
    />
  );
}
