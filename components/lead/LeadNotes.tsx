import { useState } from 'react';

import { LeadNotesSheet } from '@/components/lead/LeadNotesSheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useMembership } from '@/context/MembershipContext';
import type { Lead } from '@/types/api';

export function LeadNotes({ lead }: { lead: Lead }) {
  const { member } = useMembership();
  const [isEditing, setIsEditing] = useState(false);
  const editButton = !member.isReadOnly && (
    <Button
      variant="text"
      label={lead.notes ? 'Edit notes' : 'Add notes'}
      onPress={() => setIsEditing(true)}
    />
  );

  return (
    <>
      <SectionHeading title="Notes" action={editButton} />
      <Card>
        <AppText selectable color={lead.notes ? 'text' : 'textMuted'}>
          {lead.notes || 'No notes yet.'}
        </AppText>
      </Card>
      {isEditing && <LeadNotesSheet lead={lead} onClose={() => setIsEditing(false)} />}
    </>
  );
}
