import { EmailLinkButton } from '@/components/account/EmailLinkButton';
import { AppText } from '@/components/ui/AppText';
import { Sheet } from '@/components/ui/Sheet';

interface SetPasswordSheetProps {
  email: string;
  onClose: () => void;
}

/** For a user without a password, who reauthenticates with an emailed link. */
export function SetPasswordSheet({ email, onClose }: SetPasswordSheetProps) {
  const footer = (
    <EmailLinkButton
      label="Email me a link"
      email={email}
      purpose="passwordReset"
      onSent={onClose}
    />
  );

  return (
    <Sheet title="Set a password" footer={footer} onClose={onClose}>
      <AppText color="textSecondary">
        So we know it's you, we'll send a link to {email}. Open it on this phone to choose your
        password.
      </AppText>
    </Sheet>
  );
}
