import { useForm } from 'react-hook-form';

import { NotesField } from '@/components/notes/NotesField';
import { FormContent } from '@/components/ui/FormContent';
import { FormTextField } from '@/components/ui/FormTextField';
import { EMAIL_INPUT_PROPS } from '@/constants/inputProps';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import type { Lead } from '@/types/api';

export type LeadFormValues = Pick<Lead, 'name' | 'email' | 'phone' | 'address' | 'notes'>;

const EMPTY_VALUES: LeadFormValues = { name: '', email: '', phone: '', address: '', notes: '' };

interface LeadFormProps {
  /** The lead to edit. Without it, the form starts empty. */
  lead?: Lead;
  submitLabel: string;
  onSubmit: (values: LeadFormValues) => Promise<void>;
}

export function LeadForm({ lead, submitLabel, onSubmit }: LeadFormProps) {
  const { name, email, phone, address, notes } = lead ?? EMPTY_VALUES;
  const form = useForm<LeadFormValues>({ defaultValues: { name, email, phone, address, notes } });
  const submitForm = useFormSubmit(form, onSubmit);
  const singleLineProps = {
    control: form.control,
    // Autofill would suggest the member's own details, not the customer's.
    autoComplete: 'off',
    enterKeyHint: 'next',
    submitBehavior: 'submit',
  } as const;

  return (
    <FormContent control={form.control} submitLabel={submitLabel} onSubmit={submitForm}>
      <FormTextField
        {...singleLineProps}
        name="name"
        label="Name"
        icon="person-outline"
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus={!lead}
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormTextField
        {...singleLineProps}
        {...EMAIL_INPUT_PROPS}
        name="email"
        label="Email"
        icon="mail-outline"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <FormTextField
        {...singleLineProps}
        name="phone"
        label="Phone"
        icon="call-outline"
        inputMode="tel"
        hint="Add an email, a phone number or both."
        onSubmitEditing={() => form.setFocus('address')}
      />
      <FormTextField
        {...singleLineProps}
        name="address"
        label="Address"
        icon="location-outline"
        placeholder="Optional"
        autoCapitalize="words"
        onSubmitEditing={() => form.setFocus('notes')}
      />
      <NotesField control={form.control} name="notes" />
    </FormContent>
  );
}
