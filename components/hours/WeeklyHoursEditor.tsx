import {
  get,
  useController,
  useFormState,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';

import { DayHoursRow } from '@/components/hours/DayHoursRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { WeeklyHours } from '@/types/api';
import { copyToOpenDays, WEEKDAYS } from '@/utils/weeklyHours';

interface WeeklyHoursEditorProps<Values extends FieldValues> {
  control: Control<Values>;
  /** A field that holds WeeklyHours. An error at `<name>.mon` is shown in Monday's row. */
  name: FieldPath<Values>;
  isDisabled?: boolean;
}

export function WeeklyHoursEditor<Values extends FieldValues>({
  control,
  name,
  isDisabled,
}: WeeklyHoursEditorProps<Values>) {
  const { field } = useController({ control, name });
  const formState = useFormState({ control });
  const hours: WeeklyHours = field.value;

  return (
    <RowGroup>
      {WEEKDAYS.map((weekday) => (
        <DayHoursRow
          key={weekday.key}
          weekday={weekday}
          intervals={hours[weekday.key] ?? []}
          error={get(formState, `errors.${name}.${weekday.key}.message`)}
          isDisabled={isDisabled}
          onChange={(intervals) => field.onChange({ ...hours, [weekday.key]: intervals })}
          onCopy={() => field.onChange(copyToOpenDays(hours, weekday))}
        />
      ))}
    </RowGroup>
  );
}
