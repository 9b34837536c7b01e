import { isAfter } from 'date-fns';
import { useState } from 'react';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useResendInvitation } from '@/hooks/useInvitations';
import { useRemoveMember } from '@/hooks/useMembers';
import { useProGate } from '@/hooks/useProGate';
import type { Member } from '@/types/api';
import { formatRemainingDays } from '@/utils/subscription';

export function InvitedMemberRow({ member }: { member: Member }) {
  const resendInvitation = useResendInvitation();
  const removeMember = useRemoveMember();
  const requirePro = useProGate('staff');
  const now = useCurrentTime();
  const [openSheet, setOpenSheet] = useState<'actions' | 'withdrawal' | null>(null);
  const expiresAt = member.invitationExpiresAt;
  const isPending = expiresAt !== null && isAfter(expiresAt, now);

  return (
    <>
      <ListRow
        icon={isPending ? 'mail-outline' : 'time-outline'}
        tone={isPending ? 'neutral' : 'warning'}
        title={member.email}
        subtitle={
          isPending ? `${formatRemainingDays(expiresAt, now)} to join` : 'Invitation expired'
        }
        onPress={() => setOpenSheet('actions')}
      />
      {openSheet === 'actions' && (
        <ActionSheet
          title="Invitation"
          description={`Sent to ${member.email}`}
          onClose={() => setOpenSheet(null)}
          actions={[
            {
              icon: 'paper-plane-outline',
              title: 'Resend invitation',
              subtitle: 'Emails a new link that works for 7 days',
              onPress: () => requirePro(() => resendInvitation.mutate(member.id)),
            },
            {
              icon: 'close-circle-outline',
              tone: 'danger',
              title: 'Withdraw invitation',
              onPress: () => setOpenSheet('withdrawal'),
            },
          ]}
        />
      )}
      {openSheet === 'withdrawal' && (
        <ConfirmSheet
          title="Withdraw this invitation?"
          message={`The link we sent to ${member.email} will stop working.`}
          confirmLabel="Withdraw"
          isDestructive
          onConfirm={() => removeMember.mutateAsync(member.id)}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
