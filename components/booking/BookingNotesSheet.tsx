import { useForm } from 'react-hook-form';

import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { useUpdateBooking } from '@/hooks/useBookingMutations';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import type { Booking } from '@/types/api';

export function BookingNotesSheet({ booking, onClose }: { booking: Booking; onClose: () => void }) {
  const bookingUpdate = useUpdateBooking(booking.id);
  const form = useForm({ defaultValues: { notes: booking.notes } });
  const submitForm = useFormSubmit(form, async (values) => {
    await bookingUpdate.mutateAsync(values);
    onClose();
  });

  return (
    <FormSheet
      title="Booking notes"
      control={form.control}
      submitLabel="Save notes"
      onSubmit={submitForm}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="notes"
        label="Notes"
        hint="The customer doesn't see these."
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
