import type { FieldValues } from 'react-hook-form';

import { FormTextField, type FormTextFieldProps } from '@/components/ui/FormTextField';
import { EMAIL_INPUT_PROPS } from '@/constants/inputProps';

/** A field for the user's own email address. */
export function EmailField<Values extends FieldValues>(props: FormTextFieldProps<Values>) {
  return (
    <FormTextField
      {...EMAIL_INPUT_PROPS}
      icon="mail-outline"
      placeholder="you@example.com"
      autoComplete="email"
      enterKeyHint="next"
      submitBehavior="submit"
      {...props}
    />
  );
}
