import { Controller, type FieldValues, type UseControllerProps } from 'react-hook-form';

import { ChoiceField } from '@/components/ui/ChoiceField';
import type { FieldProps } from '@/components/ui/FieldFrame';
import type { ChoiceOption } from '@/types/choice';

interface FormChoiceFieldProps<Values extends FieldValues>
  extends Omit<FieldProps, 'error'>, Pick<UseControllerProps<Values>, 'control' | 'name'> {
  options: ChoiceOption<string | number>[];
}

export function FormChoiceField<Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: FormChoiceFieldProps<Values>) {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field: { value, onChange }, fieldState: { error } }) => (
        <ChoiceField {...fieldProps} value={value} onChange={onChange} error={error?.message} />
      )}
    />
  );
}
