import { useState, type PropsWithChildren } from 'react';

import { JoinForm } from '@/components/staff/JoinForm';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useDeclineInvitation, useJoinBusiness } from '@/hooks/useInvitations';
import type { Invitation } from '@/types/api';

/** Offers a pending invitation to a verified user who has no business yet. */
export function JoinInvitation({
  invitation,
  children,
}: PropsWithChildren<{ invitation: Invitation }>) {
  const joinBusiness = useJoinBusiness(invitation.id);
  const declineInvitation = useDeclineInvitation();
  const [isDeclining, setIsDeclining] = useState(false);

  return (
    <JoinForm invitation={invitation} onJoin={joinBusiness.mutateAsync}>
      <Button variant="secondary" label="Decline" onPress={() => setIsDeclining(true)} />
      {children}
      {isDeclining && (
        <ConfirmSheet
          title="Decline this invitation?"
          message={`We'll let ${invitation.ownerName} know. You can then set up a business of your own.`}
          confirmLabel="Decline invitation"
          isDestructive
          onConfirm={() => declineInvitation.mutateAsync(invitation.id)}
          onClose={() => setIsDeclining(false)}
        />
      )}
    </JoinForm>
  );
}
