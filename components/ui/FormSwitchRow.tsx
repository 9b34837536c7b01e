import { Controller, type FieldValues, type UseControllerProps } from 'react-hook-form';

import type { ListRowProps } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';

type FormSwitchRowProps<Values extends FieldValues> = Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon'
> &
  Pick<UseControllerProps<Values>, 'control' | 'name'>;

export function FormSwitchRow<Values extends FieldValues>({
  control,
  name,
  ...rowProps
}: FormSwitchRowProps<Values>) {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field }) => (
        <SwitchRow {...rowProps} value={field.value} onChange={field.onChange} />
      )}
    />
  );
}
