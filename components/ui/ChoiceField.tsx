import { useState } from 'react';

import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import type { FieldProps } from '@/components/ui/FieldFrame';
import { SelectField } from '@/components/ui/SelectField';
import type { SingleChoiceProps } from '@/types/choice';

/** A field that opens its options in a ChoiceSheet. */
export function ChoiceField<Value extends string | number>({
  options,
  value,
  onChange,
  ...fieldProps
}: FieldProps & SingleChoiceProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options.find((option) => option.value === value)?.label ?? 'Choose';

  return (
    <>
      <SelectField {...fieldProps} valueLabel={valueLabel} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ChoiceSheet
          label={fieldProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
