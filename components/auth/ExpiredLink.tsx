import { useNavigation } from '@react-navigation/native';

import { EmailLinkButton } from '@/components/account/EmailLinkButton';
import { VerificationBanner } from '@/components/account/VerificationBanner';
import { LinkErrorLayout } from '@/components/auth/LinkErrorLayout';
import { Button } from '@/components/ui/Button';
import type { EmailLinkPurpose } from '@/hooks/useEmailLink';
import type { User } from '@/types/api';

const TITLE = 'This link has expired';
const NEW_LINK_LABEL = 'Email me a new link';

interface ExpiredLinkProps {
  purpose: EmailLinkPurpose;
  user: User | undefined;
}

export function ExpiredLink({ purpose, user }: ExpiredLinkProps) {
  const navigation = useNavigation();

  if (purpose === 'verification') return <ExpiredVerificationLink user={user} />;
  return (
    <LinkErrorLayout title={TITLE} subtitle="Each link works once, for 15 minutes.">
      {user ? (
        <EmailLinkButton label={NEW_LINK_LABEL} email={user.email} purpose={purpose} />
      ) : (
        <Button
          label={NEW_LINK_LABEL}
          onPress={() => navigation.navigate('MagicLink', { purpose })}
        />
      )}
    </LinkErrorLayout>
  );
}

function ExpiredVerificationLink({ user }: Pick<ExpiredLinkProps, 'user'>) {
  if (!user) {
    return <LinkErrorLayout title={TITLE} subtitle="Sign in, and you can ask for a new one." />;
  }
  if (user.isEmailVerified) {
    return (
      <LinkErrorLayout title="You're all set" subtitle={`${user.email} is already verified.`} />
    );
  }
  return (
    <LinkErrorLayout title={TITLE} subtitle="Each link lasts a day. Tap Resend for a new one.">
      <VerificationBanner />
    </LinkErrorLayout>
  );
}
