import { useState } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { TimeZoneSheet } from '@/components/account/TimeZoneSheet';
import { SelectField } from '@/components/ui/SelectField';
import { useTimeZones } from '@/hooks/useBusiness';
import { joinDetails } from '@/utils/text';
import { findTimeZone } from '@/utils/timeZones';

interface TimeZoneFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  /** Describes the initial value until the list of time zones has loaded. */
  fallbackLabel: string;
  hint?: string;
}

export function TimeZoneField<Values extends FieldValues>({
  control,
  name,
  fallbackLabel,
  hint,
}: TimeZoneFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  const timeZone = findTimeZone(useTimeZones().data ?? [], field.value);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SelectField
        label="Time zone"
        icon="earth-outline"
        valueLabel={
          timeZone ? joinDetails(timeZone.name, timeZone.country && timeZone.city) : fallbackLabel
        }
        hint={hint}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TimeZoneSheet
          value={field.value}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
