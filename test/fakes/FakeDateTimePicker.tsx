import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { Sheet } from '@/components/ui/Sheet';
import type { DateTimePickerProps } from '@/services/appServices';

export function FakeDateTimePicker({ title, value, onConfirm, onCancel }: DateTimePickerProps) {
  return (
    <Sheet title={title} onClose={onCancel}>
      <TextInput testID="date-time-picker" value={value} onChangeText={onConfirm} />
    </Sheet>
  );
}

/** Confirms `value`, `yyyy-MM-dd` or `HH:mm`, in the open picker. */
export async function confirmPickerValue(value: string) {
  fireEvent.changeText(await screen.findByTestId('date-time-picker'), value);
}
