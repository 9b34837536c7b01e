import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { radius, spacing, typography } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import type { DateTimePickerProps } from '@/services/appServices';

export function BrowserDateTimePicker({
  title,
  mode,
  value,
  minimumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const { colors, isDark } = useTheme();
  const [selection, setSelection] = useState(value);
  const isValid = selection !== '' && selection >= (minimumDate ?? '');

  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label="Done" isDisabled={!isValid} onPress={() => onConfirm(selection)} />}
    >
      <input
        type={mode}
        aria-label={title}
        defaultValue={value}
        min={minimumDate}
        onChange={(event) => setSelection(event.target.value)}
        style={{
          ...typography.input,
          padding: spacing.lg,
          border: `1px solid ${colors.inputBorder}`,
          borderRadius: radius.control,
          background: colors.surface,
          colorScheme: isDark ? 'dark' : 'light',
        }}
      />
    </Sheet>
  );
}
