import { useState } from 'react';

import { DateTimePicker } from '@/components/ui/DateTimePicker';
import { useTimeZone } from '@/context/MembershipContext';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { addLocalDays, buildInstant, getLocalDate } from '@/utils/localDates';
import { DEFAULT_REMINDER_TIME } from '@/utils/reminderTimes';

interface ReminderTimePickerProps {
  onConfirm: (dueAt: string) => void;
  onCancel: () => void;
}

/** Asks for a date, then a time, in the business's time zone. */
export function ReminderTimePicker({ onConfirm, onCancel }: ReminderTimePickerProps) {
  const timeZone = useTimeZone();
  const today = getLocalDate(useCurrentTime(), timeZone);
  const [date, setDate] = useState<string | null>(null);

  if (date === null) {
    return (
      <DateTimePicker
        title="Reminder date"
        mode="date"
        value={addLocalDays(today, 1)}
        minimumDate={today}
        onConfirm={setDate}
        onCancel={onCancel}
      />
    );
  }
  return (
    <DateTimePicker
      title="Reminder time"
      mode="time"
      value={DEFAULT_REMINDER_TIME}
      onConfirm={(time) => onConfirm(buildInstant(date, time, timeZone))}
      onCancel={onCancel}
    />
  );
}
