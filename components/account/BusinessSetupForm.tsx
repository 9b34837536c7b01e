import { getCalendars } from 'expo-localization';
import type { PropsWithChildren } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { SlotLengthField } from '@/components/account/SlotLengthField';
import { TimeZoneField } from '@/components/account/TimeZoneField';
import { AuthLayout } from '@/components/auth/AuthLayout';
import { WeeklyHoursEditor } from '@/components/hours/WeeklyHoursEditor';
import { FormTextField } from '@/components/ui/FormTextField';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useCreateBusiness } from '@/hooks/useBusiness';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import type { CreateBusinessRequest } from '@/types/api';
import { DEFAULT_WEEKLY_HOURS } from '@/utils/weeklyHours';

const DEFAULT_SLOT_MINUTES = 60;

/** A whole screen. `children` are drawn below the fields. */
export function BusinessSetupForm({ children }: PropsWithChildren) {
  const createBusiness = useCreateBusiness();
  const form = useForm<CreateBusinessRequest>({
    defaultValues: {
      name: '',
      ownerName: '',
      timezone: getCalendars()[0].timeZone ?? 'UTC',
      slotMinutes: DEFAULT_SLOT_MINUTES,
      hours: DEFAULT_WEEKLY_HOURS,
    },
  });
  const submitForm = useFormSubmit(form, createBusiness.mutateAsync);

  return (
    <AuthLayout
      title="Set up your business"
      subtitle="A few details, and your quote form is live. Joining a team? Use your invitation email."
      footer={<SubmitButton control={form.control} label="Create business" onPress={submitForm} />}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Business name"
        icon="storefront-outline"
        hint="Customers see it on your form and in your link."
        autoCapitalize="words"
        autoComplete="organization"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('ownerName')}
      />
      <FormTextField
        control={form.control}
        name="ownerName"
        label="Your name"
        icon="person-outline"
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
      />
      <TimeZoneField control={form.control} name="timezone" fallbackLabel="Same as this phone" />
      <Controller
        control={form.control}
        name="slotMinutes"
        render={({ field }) => <SlotLengthField value={field.value} onChange={field.onChange} />}
      />
      <SectionHeading title="Your working hours" />
      <WeeklyHoursEditor control={form.control} name="hours" />
      {children}
    </AuthLayout>
  );
}
