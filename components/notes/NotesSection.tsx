import { useState } from 'react';

import { NotesSheet, type NotesSheetProps } from '@/components/notes/NotesSheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';

interface NotesSectionProps extends Pick<NotesSheetProps, 'notes' | 'onSave'> {
  sheetTitle: string;
  isReadOnly?: boolean;
}

/** Shows the notes of a lead or a booking, and edits them in a sheet. */
export function NotesSection({ notes, sheetTitle, isReadOnly, onSave }: NotesSectionProps) {
  const [isEditing, setIsEditing] = useState(false);
  const openSheet = () => setIsEditing(true);
  const editButton = <Button variant="text" label="Edit notes" onPress={openSheet} />;
  const isEmpty = notes === '';

  if (isEmpty && isReadOnly) return null;

  return (
    <>
      <SectionHeading title="Notes" action={!isEmpty && !isReadOnly && editButton} />
      {isEmpty ? (
        <RowGroup>
          <ListRow icon="create-outline" title="Add notes" onPress={openSheet} />
        </RowGroup>
      ) : (
        <Card>
          <AppText selectable>{notes}</AppText>
        </Card>
      )}
      {isEditing && (
        <NotesSheet
          title={sheetTitle}
          notes={notes}
          onSave={onSave}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
