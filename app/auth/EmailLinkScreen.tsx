import { SignOutButton } from '@/components/account/SignOutButton';
import { AuthLayout } from '@/components/auth/AuthLayout';
import { ExpiredLink } from '@/components/auth/ExpiredLink';
import { LinkErrorLayout } from '@/components/auth/LinkErrorLayout';
import { Button } from '@/components/ui/Button';
import { Skeleton } from '@/components/ui/Skeleton';
import { useAccount } from '@/hooks/useAccount';
import { useRedeemEmailLink, type EmailLinkPurpose } from '@/hooks/useEmailLink';
import type { RootScreenProps } from '@/navigation/types';
import { ApiError } from '@/services/api/apiError';

const PURPOSES: EmailLinkPurpose[] = ['signIn', 'passwordReset', 'verification'];

export function EmailLinkScreen({ navigation, route }: RootScreenProps<'EmailLink'>) {
  // A mail client can truncate the URL, which leaves either parameter missing or incomplete.
  const purpose = PURPOSES.find((value) => value === route.params?.purpose) ?? 'signIn';
  const { error, mutate: retryRedemption } = useRedeemEmailLink(route.params?.token ?? '', purpose);
  const user = useAccount().data?.user;

  if (!error) {
    return (
      <AuthLayout title="One moment" subtitle="We're checking your link.">
        <Skeleton rowCount={1} />
      </AuthLayout>
    );
  }

  switch (error instanceof ApiError ? error.code : null) {
    case 'invalid_link':
    case 'invalid_fields':
      return <ExpiredLink purpose={purpose} user={user} />;
    case 'sign_in_required':
      return (
        <LinkErrorLayout
          title="Sign in to finish"
          subtitle="We'll verify your email as soon as you're signed in."
        >
          <Button label="Continue to sign in" onPress={() => navigation.push('SignIn')} />
        </LinkErrorLayout>
      );
    case 'account_mismatch':
      return (
        <LinkErrorLayout
          title="This link is for another account"
          subtitle={`You're signed in as ${user?.email ?? 'someone else'}.`}
        >
          <SignOutButton label="Sign out and continue" />
        </LinkErrorLayout>
      );
    default:
      return (
        <LinkErrorLayout title="We couldn't check your link" subtitle={error.message}>
          <Button label="Retry" onPress={() => retryRedemption()} />
        </LinkErrorLayout>
      );
  }
}
