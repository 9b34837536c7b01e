import { EmailLinkButton } from '@/components/account/EmailLinkButton';
import { AuthLayout } from '@/components/auth/AuthLayout';
import { AuthPrompt } from '@/components/auth/AuthPrompt';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { MagicLinkRequest } from '@/types/api';

interface MagicLinkConfirmationProps {
  request: MagicLinkRequest;
  onChangeEmail: () => void;
}

export function MagicLinkConfirmation({ request, onChangeEmail }: MagicLinkConfirmationProps) {
  return (
    <AuthLayout
      title="Check your email"
      subtitle={`We sent a link to ${request.email.trim()}.`}
      hasBackButton
    >
      <RowGroup>
        <ListRow
          icon="phone-portrait-outline"
          title="Open it on this phone"
          subtitle="It works once, for 15 minutes."
        />
        <ListRow
          icon="search-outline"
          title="Can't find it?"
          subtitle="Give it a minute, then look in spam."
        />
      </RowGroup>
      <EmailLinkButton {...request} variant="secondary" label="Send it again" />
      <AuthPrompt question="Wrong address?" label="Change it" onPress={onChangeEmail} />
    </AuthLayout>
  );
}
