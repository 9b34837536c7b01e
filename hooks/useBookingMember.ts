import { isAfter } from 'date-fns';

import { useMembership } from '@/context/MembershipContext';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useMemberOptions } from '@/hooks/useMembers';
import type { Booking } from '@/types/api';
import { getFirstName } from '@/utils/text';

/** Labels the member of `booking`. `label` is null for a user who sees only their own schedule. */
export function useBookingMember(booking: Booking): { label: string | null; needsMember: boolean } {
  const { member } = useMembership();
  const memberOptions = useMemberOptions();
  const now = useCurrentTime();
  const isUpcoming = booking.status === 'scheduled' && isAfter(booking.end, now);

  if (isUpcoming && booking.member.status !== 'active') {
    return { label: 'Needs someone', needsMember: true };
  }
  if (memberOptions.length === 1 && booking.memberId === member.id) {
    return { label: null, needsMember: false };
  }
  const option = memberOptions.find(({ value }) => value === booking.memberId);
  return { label: option?.label ?? getFirstName(booking.member.name), needsMember: false };
}
