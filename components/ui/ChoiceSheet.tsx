import { View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import type { SingleChoiceProps } from '@/types/choice';
import { playSelectionHaptic } from '@/utils/feedback';

interface ChoiceSheetProps<Value> extends SingleChoiceProps<Value> {
  onClose: () => void;
}

export function ChoiceSheet<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  onClose,
}: ChoiceSheetProps<Value>) {
  function selectValue(nextValue: Value) {
    playSelectionHaptic();
    onClose();
    if (nextValue !== value) onChange(nextValue);
  }

  return (
    <Sheet title={label} onClose={onClose}>
      <View role="radiogroup">
        {options.map((option) => (
          <AppPressable
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => selectValue(option.value)}
          >
            <ListRow
              title={option.label}
              subtitle={option.description}
              trailing={
                option.value === value ? (
                  <Icon name="checkmark-circle" size={24} color="primary" />
                ) : (
                  <Icon name="ellipse-outline" size={24} color="textMuted" />
                )
              }
            />
          </AppPressable>
        ))}
      </View>
    </Sheet>
  );
}
