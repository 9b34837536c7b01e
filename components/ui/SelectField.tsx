import { StyleSheet } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { FieldFrame, type FieldProps } from '@/components/ui/FieldFrame';
import { Icon } from '@/components/ui/Icon';

interface SelectFieldProps extends FieldProps {
  valueLabel: string;
  onPress: () => void;
}

/** A field that shows its current value, and opens a sheet or picker through `onPress`. */
export function SelectField({ valueLabel, onPress, ...fieldProps }: SelectFieldProps) {
  return (
    <FieldFrame {...fieldProps}>
      <AppPressable
        aria-label={`${fieldProps.label}: ${valueLabel}`}
        onPress={onPress}
        style={styles.button}
      >
        <AppText variant="input" numberOfLines={1} style={styles.value}>
          {valueLabel}
        </AppText>
        <Icon name="chevron-down" size={18} color="textMuted" />
      </AppPressable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center' },
  value: { flex: 1 },
});
