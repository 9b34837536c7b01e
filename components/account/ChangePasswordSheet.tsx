import { useForm } from 'react-hook-form';

import { ReauthenticationField } from '@/components/account/ReauthenticationField';
import { NewPasswordField } from '@/components/auth/NewPasswordField';
import { AppText } from '@/components/ui/AppText';
import { FormSheet } from '@/components/ui/FormSheet';
import { useChangePassword } from '@/hooks/useAccount';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import type { ChangePasswordRequest, User } from '@/types/api';
import { showSuccessToast } from '@/utils/feedback';

interface ChangePasswordSheetProps {
  user: User;
  onClose: () => void;
}

export function ChangePasswordSheet({ user, onClose }: ChangePasswordSheetProps) {
  const changePassword = useChangePassword();
  const form = useForm<ChangePasswordRequest>({
    defaultValues: { password: '', currentPassword: '' },
  });
  const submitForm = useFormSubmit(form, async (request) => {
    await changePassword.mutateAsync(request);
    showSuccessToast('Password changed');
    onClose();
  });

  return (
    <FormSheet
      title="Change password"
      control={form.control}
      submitLabel="Save password"
      onSubmit={submitForm}
      onClose={onClose}
    >
      <AppText color="textSecondary">Changing it signs you out on your other devices.</AppText>
      <ReauthenticationField
        user={user}
        control={form.control}
        name="currentPassword"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
        onLinkSent={onClose}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label="New password"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </FormSheet>
  );
}
