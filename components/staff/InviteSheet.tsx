import { useForm } from 'react-hook-form';

import { AppText } from '@/components/ui/AppText';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { EMAIL_INPUT_PROPS } from '@/constants/inputProps';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useInviteMember } from '@/hooks/useInvitations';
import type { InviteMemberRequest } from '@/types/api';

export function InviteSheet({ onClose }: { onClose: () => void }) {
  const inviteMember = useInviteMember();
  const form = useForm<InviteMemberRequest>({ defaultValues: { email: '' } });
  const submitForm = useFormSubmit(form, (values) =>
    inviteMember.mutateAsync(values, { onSuccess: onClose }),
  );

  return (
    <FormSheet
      title="Invite staff"
      control={form.control}
      submitLabel="Send invitation"
      onSubmit={submitForm}
      onClose={onClose}
    >
      <AppText color="textSecondary">
        We'll email them a link to join. They start with your working hours, and see only the leads
        you assign to them.
      </AppText>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label="Email"
        icon="mail-outline"
        placeholder="name@example.com"
        autoFocus
        autoComplete="off"
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
    </FormSheet>
  );
}
