import { Controller, useWatch, type Control } from 'react-hook-form';

import { ChoiceField } from '@/components/ui/ChoiceField';
import { FormSwitchRow } from '@/components/ui/FormSwitchRow';
import { FormTextField } from '@/components/ui/FormTextField';
import { RowGroup } from '@/components/ui/RowGroup';
import { TextField } from '@/components/ui/TextField';
import { FIELD_TYPES } from '@/constants/fieldTypes';
import type { QuoteFormRequest } from '@/types/api';

interface FieldInputsProps {
  control: Control<QuoteFormRequest>;
  index: number;
}

/** The inputs that define the custom field at `index`. */
export function FieldInputs({ control, index }: FieldInputsProps) {
  const fields = useWatch({ control, name: 'fields' });
  const type = fields[index]?.type;
  const isAddressTaken = fields.some(
    (other, otherIndex) => other.isAddress && otherIndex !== index,
  );

  return (
    <>
      <FormTextField
        control={control}
        name={`fields.${index}.label`}
        label="Question"
        placeholder="How many bedrooms?"
        enterKeyHint="done"
      />
      <Controller
        control={control}
        name={`fields.${index}.type`}
        render={({ field }) => (
          <ChoiceField
            label="Type of answer"
            icon={FIELD_TYPES[field.value].icon}
            options={Object.values(FIELD_TYPES)}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {type === 'select' && (
        <Controller
          control={control}
          name={`fields.${index}.options`}
          render={({ field, fieldState }) => (
            <TextField
              multiline
              label="Choices"
              hint="Put each choice on its own line."
              value={field.value?.join('\n')}
              onChangeText={(text) => field.onChange(text.split('\n'))}
              error={fieldState.error?.message}
            />
          )}
        />
      )}
      <RowGroup>
        <FormSwitchRow
          control={control}
          name={`fields.${index}.required`}
          title="Required"
          subtitle="Customers must answer it"
        />
        {type === 'text' && !isAddressTaken && (
          <FormSwitchRow
            control={control}
            name={`fields.${index}.isAddress`}
            title="Job address"
            subtitle="Shows on bookings and opens in Maps"
          />
        )}
      </RowGroup>
    </>
  );
}
