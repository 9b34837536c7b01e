import { useState } from 'react';

import { BookingNotesSheet } from '@/components/booking/BookingNotesSheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';
import type { Booking } from '@/types/api';

export function BookingNotes({ booking, canEdit }: { booking: Booking; canEdit: boolean }) {
  const [isEditing, setIsEditing] = useState(false);
  const { notes } = booking;
  const editLabel = notes ? 'Edit notes' : 'Add notes';

  return (
    <>
      <SectionHeading
        title="Notes"
        action={
          canEdit && <Button variant="text" label={editLabel} onPress={() => setIsEditing(true)} />
        }
      />
      <Card>
        <AppText selectable color={notes ? 'text' : 'textMuted'}>
          {notes || 'No notes for this visit.'}
        </AppText>
      </Card>
      {isEditing && <BookingNotesSheet booking={booking} onClose={() => setIsEditing(false)} />}
    </>
  );
}
