import { NotesSection } from '@/components/notes/NotesSection';
import { useMembership } from '@/context/MembershipContext';
import { useUpdateLead } from '@/hooks/useLeadMutations';
import type { Lead } from '@/types/api';

export function LeadNotes({ lead }: { lead: Lead }) {
  const { isReadOnly } = useMembership().member;
  const updateLead = useUpdateLead(lead.id);
  return (
    <NotesSection
      notes={lead.notes}
      sheetTitle={lead.name}
      isReadOnly={isReadOnly}
      onSave={updateLead.mutateAsync}
    />
  );
}
