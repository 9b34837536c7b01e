import type { FieldValues } from 'react-hook-form';

import { FormTextField, type FormTextFieldProps } from '@/components/ui/FormTextField';
import { PASSWORD_INPUT_PROPS } from '@/constants/inputProps';

export function NewPasswordField<Values extends FieldValues>(props: FormTextFieldProps<Values>) {
  return (
    <FormTextField
      {...PASSWORD_INPUT_PROPS}
      icon="key-outline"
      hint="At least 8 characters."
      autoComplete="new-password"
      {...props}
    />
  );
}
