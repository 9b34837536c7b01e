import { useForm } from 'react-hook-form';

import { EmailLinkButton } from '@/components/account/EmailLinkButton';
import { AuthLayout } from '@/components/auth/AuthLayout';
import { NewPasswordField } from '@/components/auth/NewPasswordField';
import { Button } from '@/components/ui/Button';
import { SubmitButton } from '@/components/ui/SubmitButton';
import { useAccount, useChangePassword } from '@/hooks/useAccount';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import type { RootScreenProps } from '@/navigation/types';
import { ApiError, hasErrorCode } from '@/services/api/apiError';
import type { ChangePasswordRequest } from '@/types/api';
import { showSuccessToast } from '@/utils/feedback';

/** Follows an emailed link, whose session can set a password without the current one. */
export function NewPasswordScreen({ navigation }: RootScreenProps<'NewPassword'>) {
  const user = useAccount().data?.user;
  const changePassword = useChangePassword();
  const form = useForm<ChangePasswordRequest>({ defaultValues: { password: '' } });
  const submitForm = useFormSubmit(form, async (request) => {
    await changePassword.mutateAsync(request);
    showSuccessToast('Password saved');
    navigation.goBack();
  });
  const skipButton = <Button variant="text" label="Not now" onPress={navigation.goBack} />;

  if (user && isReauthenticationError(changePassword.error)) {
    return (
      <AuthLayout
        title="You need a new link"
        subtitle="A link lets you choose a password for 15 minutes after you open it."
      >
        <EmailLinkButton label="Email me a new link" email={user.email} purpose="passwordReset" />
        {skipButton}
      </AuthLayout>
    );
  }
  return (
    <AuthLayout
      title="Choose a password"
      subtitle="You're signed in. With a password, you won't need an emailed link next time."
    >
      <NewPasswordField
        control={form.control}
        name="password"
        label="New password"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <SubmitButton control={form.control} label="Save password" onPress={submitForm} />
      {skipButton}
    </AuthLayout>
  );
}

function isReauthenticationError(error: Error | null): boolean {
  const needsCurrentPassword = error instanceof ApiError && 'currentPassword' in error.fields;
  return needsCurrentPassword || hasErrorCode(error, 'reauthentication_required');
}
