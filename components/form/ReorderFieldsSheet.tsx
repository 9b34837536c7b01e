import { useFieldArray } from 'react-hook-form';
import { View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { FormSheet } from '@/components/ui/FormSheet';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { FIELD_TYPES } from '@/constants/fieldTypes';
import { useQuoteFormDraft } from '@/hooks/useQuoteForm';
import type { QuoteForm } from '@/types/api';

interface ReorderFieldsSheetProps {
  quoteForm: QuoteForm;
  onClose: () => void;
}

export function ReorderFieldsSheet({ quoteForm, onClose }: ReorderFieldsSheetProps) {
  const { control, submitDraft } = useQuoteFormDraft(quoteForm, onClose);
  const { fields, swap } = useFieldArray({ control, name: 'fields', keyName: 'key' });

  return (
    <FormSheet
      title="Reorder fields"
      control={control}
      submitLabel="Save order"
      onSubmit={submitDraft}
      onClose={onClose}
    >
      <View>
        {fields.map(({ key, label, type }, index) => (
          <Animated.View key={key} layout={LinearTransition}>
            <ListRow
              icon={FIELD_TYPES[type].icon}
              title={label}
              trailing={
                <>
                  <IconButton
                    icon="arrow-up"
                    label={`Move ${label} up`}
                    isDisabled={index === 0}
                    onPress={() => swap(index, index - 1)}
                  />
                  <IconButton
                    icon="arrow-down"
                    label={`Move ${label} down`}
                    isDisabled={index === fields.length - 1}
                    onPress={() => swap(index, index + 1)}
                  />
                </>
              }
            />
          </Animated.View>
        ))}
      </View>
    </FormSheet>
  );
}
