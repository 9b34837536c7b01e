import { useState } from 'react';

import { NotesSheet, type NotesSheetProps } from '@/components/notes/NotesSheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';

interface NotesSectionProps extends Pick<NotesSheetProps, 'notes' | 'onSave'> {
  sheetTitle: string;
  isReadOnly?: boolean;
}

/** Shows the notes of a lead or a booking, and edits them in a sheet. */
export function NotesSection({ notes, sheetTitle, isReadOnly, onSave }: NotesSectionProps) {
  const [isEditing, setIsEditing] = useState(false);
  const editLabel = notes ? 'Edit notes' : 'Add notes';
  const editButton = <Button variant="text" label={editLabel} onPress={() => setIsEditing(true)} />;

  return (
    <>
      <SectionHeading title="Notes" action={!isReadOnly && editButton} />
      <Card>
        <AppText selectable color={notes ? 'text' : 'textMuted'}>
          {notes || 'No notes yet.'}
        </AppText>
      </Card>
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
