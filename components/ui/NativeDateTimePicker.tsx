import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format, parseISO } from 'date-fns';
import { getCalendars } from 'expo-localization';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useTheme } from '@/context/ThemeContext';
import type { DateTimePickerProps } from '@/services/appServices';
import { LOCAL_DATE_PATTERN, LOCAL_TIME_PATTERN, parseLocalTime } from '@/utils/localDates';

/** Android's picker dialog, or iOS's inline picker in a sheet. Screens use DateTimePicker. */
export function NativeDateTimePicker({
  title,
  mode,
  value,
  minimumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const { colors } = useTheme();
  const [selection, setSelection] = useState(
    mode === 'date' ? parseISO(value) : parseLocalTime(value),
  );
  const pickerProps = {
    mode,
    value: selection,
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
  };

  function confirmSelection(date: Date) {
    onConfirm(format(date, mode === 'date' ? LOCAL_DATE_PATTERN : LOCAL_TIME_PATTERN));
  }

  // The imperative API is used because the component reopens its dialog on every render.
  const openAndroidDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...pickerProps,
      is24Hour: getCalendars()[0].uses24hourClock ?? undefined,
      onValueChange: (_event, date) => confirmSelection(date),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );

  useEffect(() => {
    if (Platform.OS === 'android') openAndroidDialog();
  }, []);

  if (Platform.OS === 'android') return null;
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label="Done" onPress={() => confirmSelection(selection)} />}
    >
      <DateTimePicker
        {...pickerProps}
        display={mode === 'date' ? 'inline' : 'spinner'}
        accentColor={colors.primary}
        onValueChange={(_event, date) => setSelection(date)}
        style={styles.picker}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
