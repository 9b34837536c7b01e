import { useState } from 'react';

import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useMembership } from '@/context/MembershipContext';
import { useBookingMember } from '@/hooks/useBookingMember';
import { useRescheduleBooking } from '@/hooks/useBookingMutations';
import { useMemberOptions } from '@/hooks/useMembers';
import { hasErrorCode } from '@/services/api/apiError';
import type { Booking } from '@/types/api';
import { showErrorToast } from '@/utils/feedback';

/** Shows the member of `booking`. The owner can reassign it on any plan. */
export function BookingMemberRow({ booking }: { booking: Booking }) {
  const { isOwner } = useMembership();
  const memberOptions = useMemberOptions();
  const { label, needsMember } = useBookingMember(booking);
  const rescheduling = useRescheduleBooking(booking.id);
  const [isChoosing, setIsChoosing] = useState(false);
  const [hoursConflict, setHoursConflict] = useState<{ memberId: string; message: string } | null>(
    null,
  );
  const canChange = isOwner && booking.status === 'scheduled';

  function changeMember(memberId: string) {
    rescheduling.mutate({ memberId }, { onError: (error) => handleError(error, memberId) });
  }

  function handleError(error: Error, memberId: string) {
    const { message } = error;
    if (hasErrorCode(error, 'outside_hours')) setHoursConflict({ memberId, message });
    else if (hasErrorCode(error, 'slot_taken'))
      showErrorToast('That clashes with another booking.');
    else showErrorToast(message);
  }

  if (!label) return null;
  return (
    <>
      <RowGroup>
        <ListRow
          icon={needsMember ? 'alert-circle-outline' : 'person-outline'}
          tone={needsMember ? 'warning' : 'primary'}
          title={needsMember ? label : booking.member.name}
          subtitle={needsMember ? `${booking.member.name} has left the team` : 'Team member'}
          onPress={canChange ? () => setIsChoosing(true) : undefined}
        />
      </RowGroup>
      {isChoosing && (
        <ChoiceSheet
          label="Give this booking to"
          options={memberOptions}
          value={booking.memberId}
          onChange={changeMember}
          onClose={() => setIsChoosing(false)}
        />
      )}
      {hoursConflict && (
        <ConfirmSheet
          title="Change the team member anyway?"
          message={hoursConflict.message}
          confirmLabel="Change anyway"
          onConfirm={() =>
            rescheduling.mutateAsync({ memberId: hoursConflict.memberId, allowOutsideHours: true })
          }
          onClose={() => setHoursConflict(null)}
        />
      )}
    </>
  );
}
