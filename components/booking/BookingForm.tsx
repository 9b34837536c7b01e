import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { EmailCustomerRow } from '@/components/booking/EmailCustomerRow';
import { SlotPickerLayout } from '@/components/booking/SlotPickerLayout';
import { TextCustomerSheet } from '@/components/booking/TextCustomerSheet';
import { NotesSection } from '@/components/notes/NotesSection';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { useMembership } from '@/context/MembershipContext';
import { useCreateBooking } from '@/hooks/useBookingMutations';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useMemberOptions } from '@/hooks/useMembers';
import { useSlotSelection } from '@/hooks/useSlotSelection';
import type { Lead } from '@/types/api';
import { describeCustomerNotice, formatBookingStart, needsManualNotice } from '@/utils/bookingText';
import { showSuccessToast } from '@/utils/feedback';

export function BookingForm({ lead }: { lead: Lead }) {
  const navigation = useNavigation();
  const { member, business } = useMembership();
  const creation = useCreateBooking();
  // One id for all attempts, so that a retry after a lost response books nothing new.
  const [bookingId] = useState(() => randomUUID());
  const [shouldEmailCustomer, setShouldEmailCustomer] = useState(true);
  const [shouldAssignLead, setShouldAssignLead] = useState(lead.assigneeId === member.id);
  const form = useForm({ defaultValues: { notes: '' } });
  const notes = useWatch({ control: form.control, name: 'notes' });
  const selection = useSlotSelection({
    memberId: lead.assigneeId,
    durationMinutes: business.slotMinutes,
  });

  const { memberId, durationMinutes, time } = selection;
  const memberLabel = useMemberOptions().find(({ value }) => value === memberId)?.label;
  const canAssignLead = memberId !== member.id && memberId !== lead.assigneeId;
  const isAssigningLead = canAssignLead && shouldAssignLead;
  const customer = { name: lead.name, hasEmail: lead.email !== null };

  const submitForm = useFormSubmit(form, async () => {
    if (!time) return;
    const booking = await creation.mutateAsync({
      ...time,
      id: bookingId,
      leadId: lead.id,
      memberId,
      durationMinutes,
      notes,
      shouldEmailCustomer,
      shouldAssignLead: isAssigningLead,
    });
    form.reset({ notes });
    showSuccessToast(`Booked for ${formatBookingStart(booking, business.timezone)}`);
    if (!needsManualNotice(booking)) navigation.goBack();
  });

  return (
    <>
      <SlotPickerLayout
        title={`Book ${lead.name}`}
        selection={selection}
        mutation={creation}
        actionLabel="Book"
        caption={
          describeCustomerNotice(customer, shouldEmailCustomer) +
          (isAssigningLead ? ` ${memberLabel} gets the lead.` : '')
        }
        onSubmit={submitForm}
      >
        <SectionHeading title="Details" />
        <RowGroup>
          <EmailCustomerRow
            isNewBooking
            customer={customer}
            value={shouldEmailCustomer}
            onChange={setShouldEmailCustomer}
          />
          {canAssignLead && (
            <SwitchRow
              icon="person-outline"
              title={`Assign the lead to ${memberLabel}`}
              subtitle="They'll get the customer's replies."
              value={shouldAssignLead}
              onChange={setShouldAssignLead}
            />
          )}
        </RowGroup>
        <NotesSection
          notes={notes}
          sheetTitle="Booking notes"
          onSave={(values) => form.setValue('notes', values.notes, { shouldDirty: true })}
        />
      </SlotPickerLayout>
      <UnsavedChangesGuard control={form.control} />
      {creation.data && needsManualNotice(creation.data) && (
        <TextCustomerSheet booking={creation.data} change="booked" onClose={navigation.goBack} />
      )}
    </>
  );
}
