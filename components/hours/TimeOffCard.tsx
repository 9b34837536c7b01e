import { useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useMembership } from '@/context/MembershipContext';
import { useDeleteTimeOff } from '@/hooks/useTimeOff';
import type { TimeOff } from '@/types/api';
import { formatCount } from '@/utils/text';
import { formatTimeOff } from '@/utils/timeOff';

export function TimeOffCard({ memberId, timeOff }: { memberId: string; timeOff: TimeOff }) {
  const { member, business } = useMembership();
  const deletion = useDeleteTimeOff(memberId);
  const [isConfirming, setIsConfirming] = useState(false);
  const title = formatTimeOff(timeOff, business.timezone);
  const hasBookings = timeOff.bookingCount > 0;

  return (
    <>
      <RowGroup>
        <ListRow
          icon={hasBookings ? 'alert-circle-outline' : 'airplane-outline'}
          tone={hasBookings ? 'warning' : 'primary'}
          title={title}
          subtitle={
            hasBookings
              ? `${formatCount(timeOff.bookingCount, 'booking')} still scheduled`
              : 'No bookings affected'
          }
          trailing={
            !member.isReadOnly && (
              <IconButton
                icon="trash-outline"
                label={`Remove ${title}`}
                onPress={() => setIsConfirming(true)}
              />
            )
          }
        />
      </RowGroup>
      {isConfirming && (
        <ConfirmSheet
          title="Remove this time off?"
          message={`${title} can be booked again.`}
          confirmLabel="Remove time off"
          isDestructive
          onConfirm={() => deletion.mutateAsync(timeOff.id)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
