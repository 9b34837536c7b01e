import { useForm } from 'react-hook-form';

import { LeadNotesField } from '@/components/lead/LeadNotesField';
import { FormSheet } from '@/components/ui/FormSheet';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useUpdateLead } from '@/hooks/useLeadMutations';
import type { Lead } from '@/types/api';

interface LeadNotesSheetProps {
  lead: Lead;
  onClose: () => void;
}

export function LeadNotesSheet({ lead, onClose }: LeadNotesSheetProps) {
  const update = useUpdateLead(lead.id);
  const form = useForm({ defaultValues: { notes: lead.notes } });
  const submitForm = useFormSubmit(form, (values) =>
    update.mutateAsync(values, { onSuccess: onClose }),
  );

  return (
    <FormSheet
      title={lead.name}
      control={form.control}
      submitLabel="Save notes"
      onSubmit={submitForm}
      onClose={onClose}
    >
      <LeadNotesField autoFocus control={form.control} name="notes" />
    </FormSheet>
  );
}
