import { useForm } from 'react-hook-form';

import { ReauthenticationField } from '@/components/account/ReauthenticationField';
import { EmailField } from '@/components/auth/EmailField';
import { AppText } from '@/components/ui/AppText';
import { FormSheet } from '@/components/ui/FormSheet';
import { useChangeEmail } from '@/hooks/useAccount';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import type { ChangeEmailRequest, User } from '@/types/api';
import { showSuccessToast } from '@/utils/feedback';

interface ChangeEmailSheetProps {
  user: User;
  onClose: () => void;
}

export function ChangeEmailSheet({ user, onClose }: ChangeEmailSheetProps) {
  const changeEmail = useChangeEmail();
  const form = useForm<ChangeEmailRequest>({ defaultValues: { email: '', currentPassword: '' } });
  const submitForm = useFormSubmit(form, async (request) => {
    await changeEmail.mutateAsync(request);
    showSuccessToast('Email changed. Check your inbox to verify it.');
    onClose();
  });

  return (
    <FormSheet
      title="Change email"
      control={form.control}
      submitLabel="Save email"
      onSubmit={submitForm}
      onClose={onClose}
    >
      <AppText color="textSecondary">
        You sign in with {user.email}. Changing it signs you out on your other devices.
      </AppText>
      <EmailField
        control={form.control}
        name="email"
        label="New email"
        onSubmitEditing={() => form.setFocus('currentPassword')}
      />
      <ReauthenticationField
        user={user}
        control={form.control}
        name="currentPassword"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
        onLinkSent={onClose}
      />
    </FormSheet>
  );
}
