import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { DateTimeField } from '@/components/hours/DateTimeField';
import { FormSheet } from '@/components/ui/FormSheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { spacing } from '@/constants/theme';
import { useTimeZone } from '@/context/MembershipContext';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useCreateTimeOff } from '@/hooks/useTimeOff';
import { useToday } from '@/hooks/useToday';
import { buildTimeOffRequest, type TimeOffValues } from '@/utils/timeOff';

interface TimeOffSheetProps {
  memberId: string;
  onClose: () => void;
}

export function TimeOffSheet({ memberId, onClose }: TimeOffSheetProps) {
  const timeZone = useTimeZone();
  const today = useToday();
  const creation = useCreateTimeOff(memberId);
  const form = useForm<TimeOffValues>({
    defaultValues: {
      isAllDay: true,
      startDate: today,
      endDate: today,
      startTime: '09:00',
      endTime: '12:00',
    },
  });
  const [isAllDay, startDate, endDate, startTime, endTime] = useWatch({
    control: form.control,
    name: ['isAllDay', 'startDate', 'endDate', 'startTime', 'endTime'],
  });
  const submitForm = useFormSubmit(form, async (values) => {
    await creation.mutateAsync(buildTimeOffRequest(values, timeZone));
    onClose();
  });

  function setField(name: keyof TimeOffValues, value: string | boolean) {
    form.setValue(name, value, { shouldDirty: true });
  }

  function setStartDate(date: string) {
    setField('startDate', date);
    if (date > endDate) setField('endDate', date);
  }

  return (
    <FormSheet
      title="Add time off"
      control={form.control}
      submitLabel="Save time off"
      onSubmit={submitForm}
      onClose={onClose}
    >
      <SwitchRow
        title="All day"
        value={isAllDay}
        onChange={(value) => setField('isAllDay', value)}
      />
      <View style={styles.fields}>
        <DateTimeField
          label={isAllDay ? 'First day' : 'Day'}
          mode="date"
          value={startDate}
          minimumDate={today}
          onChange={setStartDate}
        />
        {isAllDay && (
          <DateTimeField
            label="Last day"
            mode="date"
            value={endDate}
            minimumDate={startDate}
            onChange={(date) => setField('endDate', date)}
          />
        )}
      </View>
      {!isAllDay && (
        <View style={styles.fields}>
          <DateTimeField
            label="From"
            mode="time"
            value={startTime}
            onChange={(time) => setField('startTime', time)}
          />
          <DateTimeField
            label="Until"
            mode="time"
            value={endTime}
            onChange={(time) => setField('endTime', time)}
          />
        </View>
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: spacing.md },
});
