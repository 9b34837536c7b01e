import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { FieldSheet } from '@/components/form/FieldSheet';
import { ReorderFieldsSheet } from '@/components/form/ReorderFieldsSheet';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { FIELD_TYPES } from '@/constants/fieldTypes';
import { sizes } from '@/constants/theme';
import type { FormField, QuoteForm } from '@/types/api';
import { formatCount, joinDetails } from '@/utils/text';

function describeField({ type, options, required }: FormField): string {
  return joinDetails(
    type === 'select' ? formatCount(options.length, 'choice') : FIELD_TYPES[type].label,
    required ? 'Required' : 'Optional',
  );
}

export function CustomFieldsSection({ quoteForm }: { quoteForm: QuoteForm }) {
  const { fields, maxFieldCount } = quoteForm;
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const [isReordering, setIsReordering] = useState(false);
  const isFull = fields.length >= maxFieldCount;

  const reorderButton = fields.length > 1 && (
    <Button variant="text" label="Reorder" onPress={() => setIsReordering(true)} />
  );

  return (
    <>
      <SectionHeading title="Your fields" count={fields.length} action={reorderButton} />
      <RowGroup>
        {fields.map((field, index) => (
          <ListRow
            key={field.id}
            icon={FIELD_TYPES[field.type].icon}
            title={field.label}
            subtitle={describeField(field)}
            onPress={() => setEditedIndex(index)}
          />
        ))}
        {!isFull && (
          <Button
            variant="text"
            icon="add-circle"
            label="Add field"
            onPress={() => setEditedIndex(fields.length)}
            style={styles.addButton}
          />
        )}
      </RowGroup>
      {isFull && (
        <Banner
          icon="information-circle-outline"
          message={`You're using all ${maxFieldCount} fields. Remove one to add another.`}
        />
      )}
      {editedIndex !== null && (
        <FieldSheet
          quoteForm={quoteForm}
          index={editedIndex}
          onClose={() => setEditedIndex(null)}
        />
      )}
      {isReordering && (
        <ReorderFieldsSheet quoteForm={quoteForm} onClose={() => setIsReordering(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  addButton: { minHeight: sizes.control },
});
