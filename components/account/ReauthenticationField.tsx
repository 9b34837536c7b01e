import type { FieldValues } from 'react-hook-form';

import { EmailLinkButton } from '@/components/account/EmailLinkButton';
import { AppText } from '@/components/ui/AppText';
import { FormTextField, type FormTextFieldProps } from '@/components/ui/FormTextField';
import { PASSWORD_INPUT_PROPS } from '@/constants/inputProps';
import type { User } from '@/types/api';

interface ReauthenticationFieldProps<Values extends FieldValues> extends Omit<
  FormTextFieldProps<Values>,
  'label'
> {
  user: User;
  /** Must close the enclosing sheet, which would cover the screen that the link opens. */
  onLinkSent: () => void;
}

/** Asks for the current password, and offers the emailed link that the server accepts instead. */
export function ReauthenticationField<Values extends FieldValues>({
  user,
  onLinkSent,
  ...fieldProps
}: ReauthenticationFieldProps<Values>) {
  if (!user.hasPassword) {
    return (
      <>
        <AppText variant="caption" color="textMuted">
          Signed in more than 15 minutes ago? Open a new sign-in link first, so we know it's you.
        </AppText>
        <EmailLinkButton
          variant="text"
          label="Email me a sign-in link"
          email={user.email}
          purpose="signIn"
          onSent={onLinkSent}
        />
      </>
    );
  }
  return (
    <>
      <FormTextField
        {...PASSWORD_INPUT_PROPS}
        {...fieldProps}
        label="Current password"
        icon="lock-closed-outline"
        autoComplete="current-password"
      />
      <EmailLinkButton
        variant="text"
        label="Forgot it? Email me a link"
        email={user.email}
        purpose="passwordReset"
        onSent={onLinkSent}
      />
    </>
  );
}
