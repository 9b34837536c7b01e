import { useForm } from 'react-hook-form';

import { TimeZoneField } from '@/components/account/TimeZoneField';
import { FormContent } from '@/components/ui/FormContent';
import { FormTextField } from '@/components/ui/FormTextField';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { StackHeader } from '@/components/ui/StackHeader';
import { useMembership } from '@/context/MembershipContext';
import { useUpdateBusiness } from '@/hooks/useBusiness';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import type { RootScreenProps } from '@/navigation/types';
import { showSuccessToast } from '@/utils/feedback';

export function BusinessDetailsScreen({ navigation }: RootScreenProps<'BusinessDetails'>) {
  const { name, timezone, timezoneName, phone, privacyPolicyUrl } = useMembership().business;
  const updateBusiness = useUpdateBusiness();
  const form = useForm({ defaultValues: { name, timezone, phone, privacyPolicyUrl } });
  const submitForm = useFormSubmit(form, async (request) => {
    await updateBusiness.mutateAsync(request);
    showSuccessToast('Business details saved');
    navigation.goBack();
  });

  return (
    <Screen header={<StackHeader title="Business details" />}>
      <FormContent control={form.control} submitLabel="Save details" onSubmit={submitForm}>
        <FormTextField
          control={form.control}
          name="name"
          label="Business name"
          icon="storefront-outline"
          hint="Your link and QR code stay the same."
          autoCapitalize="words"
          enterKeyHint="done"
        />
        <TimeZoneField
          control={form.control}
          name="timezone"
          fallbackLabel={timezoneName}
          hint="Working hours follow it. Existing bookings don't move."
        />
        <SectionHeading title="On your form and emails" />
        <FormTextField
          control={form.control}
          name="phone"
          label="Phone (optional)"
          icon="call-outline"
          inputMode="tel"
          autoComplete="tel"
        />
        <FormTextField
          control={form.control}
          name="privacyPolicyUrl"
          label="Privacy policy link (optional)"
          icon="shield-checkmark-outline"
          placeholder="example.com/privacy"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={submitForm}
        />
      </FormContent>
    </Screen>
  );
}
