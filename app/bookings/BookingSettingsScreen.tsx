import { Controller, useForm } from 'react-hook-form';

import { SlotLengthField } from '@/components/account/SlotLengthField';
import { SelfBookingFields } from '@/components/scheduling/SelfBookingFields';
import { FormChoiceField } from '@/components/ui/FormChoiceField';
import { FormContent } from '@/components/ui/FormContent';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { StackHeader } from '@/components/ui/StackHeader';
import { useMembership } from '@/context/MembershipContext';
import { useUpdateBusiness } from '@/hooks/useBusiness';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import type { RootScreenProps } from '@/navigation/types';
import { BUFFER_OPTIONS, getBookingSettings } from '@/utils/bookingSettings';
import { showSuccessToast } from '@/utils/feedback';

export function BookingSettingsScreen({ navigation }: RootScreenProps<'BookingSettings'>) {
  const { business } = useMembership();
  const updateBusiness = useUpdateBusiness();
  const form = useForm({ defaultValues: getBookingSettings(business) });
  const submitForm = useFormSubmit(form, async ({ selfBookingTitle, ...settings }) => {
    // The title's field is hidden while self-booking is off, so it could not show an error.
    await updateBusiness.mutateAsync(
      settings.isSelfBookingEnabled ? { ...settings, selfBookingTitle } : settings,
    );
    showSuccessToast('Booking settings saved');
    navigation.goBack();
  });

  return (
    <Screen header={<StackHeader title="Booking settings" />}>
      <FormContent control={form.control} submitLabel="Save settings" onSubmit={submitForm}>
        <SectionHeading title="Slots" />
        <Controller
          control={form.control}
          name="slotMinutes"
          render={({ field }) => <SlotLengthField value={field.value} onChange={field.onChange} />}
        />
        <FormChoiceField
          control={form.control}
          name="bufferMinutes"
          label="Travel time between jobs"
          icon="car-outline"
          hint="Kept free before and after each booking."
          options={BUFFER_OPTIONS}
        />
        <SectionHeading title="Self-booking" />
        <SelfBookingFields control={form.control} />
      </FormContent>
    </Screen>
  );
}
