import { AuthLayout } from '@/components/auth/AuthLayout';
import { LinkErrorLayout } from '@/components/auth/LinkErrorLayout';
import { JoinForm } from '@/components/staff/JoinForm';
import { Button } from '@/components/ui/Button';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { Skeleton } from '@/components/ui/Skeleton';
import { useAcceptInvitation, useInvitationPreview } from '@/hooks/useInvitations';
import { useStartLinkSession } from '@/hooks/useLinkSession';
import { useResetToHome } from '@/hooks/useResetToHome';
import type { RootScreenProps } from '@/navigation/types';
import { ApiError, isTransientError } from '@/services/api/apiError';
import type { JoinBusinessRequest } from '@/types/api';

const ERROR_TITLES: Record<string, string> = {
  invitation_expired: 'Invitation expired',
  already_in_business: 'Already in a business',
};

export function InvitationScreen({ route }: RootScreenProps<'Invitation'>) {
  // A truncated link has no parameters.
  const token = route.params?.token ?? '';
  const acceptInvitation = useAcceptInvitation(token);
  const startLinkSession = useStartLinkSession();

  async function joinBusiness(request: JoinBusinessRequest) {
    const session = await acceptInvitation.mutateAsync(request);
    await startLinkSession(session.token);
  }

  // The preview must unmount: the new session would refetch it with the consumed token.
  if (acceptInvitation.isSuccess) {
    return (
      <AuthLayout title="Welcome to the team" subtitle="Signing you in…">
        <Skeleton rowCount={2} />
      </AuthLayout>
    );
  }
  return <InvitationPreview token={token} onJoin={joinBusiness} />;
}

interface InvitationPreviewProps {
  token: string;
  onJoin: (request: JoinBusinessRequest) => Promise<void>;
}

function InvitationPreview({ token, onJoin }: InvitationPreviewProps) {
  const query = useInvitationPreview(token);
  const resetToHome = useResetToHome();
  const { data: invitation, error } = query;
  const closeButton = <Button variant="text" label="Not now" onPress={() => resetToHome()} />;

  if (error instanceof ApiError && !isTransientError(error)) {
    return (
      <LinkErrorLayout
        title={ERROR_TITLES[error.code] ?? "This link won't work"}
        subtitle={error.fields.token ? 'Open the link in your email again.' : error.message}
      />
    );
  }
  if (!invitation) {
    return (
      <AuthLayout title="You're invited" subtitle="Opening your invitation…">
        <QueryFallback query={query} />
        {closeButton}
      </AuthLayout>
    );
  }
  return (
    <JoinForm invitation={invitation} onJoin={onJoin}>
      {closeButton}
    </JoinForm>
  );
}
