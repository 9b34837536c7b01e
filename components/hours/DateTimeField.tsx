import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DateTimePicker } from '@/components/ui/DateTimePicker';
import { SelectField } from '@/components/ui/SelectField';
import type { DateTimePickerProps } from '@/services/appServices';
import { formatLocalDate, formatLocalTime } from '@/utils/dateFormats';

interface DateTimeFieldProps extends Pick<DateTimePickerProps, 'mode' | 'value' | 'minimumDate'> {
  label: string;
  onChange: (value: string) => void;
}

/** A field that opens the date or time picker. It shares the width of its row equally. */
export function DateTimeField({ label, onChange, ...pickerProps }: DateTimeFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  const { mode, value } = pickerProps;

  function confirmValue(nextValue: string) {
    setIsOpen(false);
    onChange(nextValue);
  }

  return (
    <View style={styles.field}>
      <SelectField
        label={label}
        valueLabel={mode === 'date' ? formatLocalDate(value) : formatLocalTime(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          {...pickerProps}
          title={label}
          onConfirm={confirmValue}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
});
