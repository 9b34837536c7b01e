import type { Tone } from '@/constants/theme';
import { useBookingMember } from '@/hooks/useBookingMember';
import { useActiveMembers } from '@/hooks/useMembers';
import type { Booking } from '@/types/api';

const MEMBER_TONES: Tone[] = ['primary', 'info', 'progress', 'neutral'];

/** Returns the tone that tells the member of `booking` apart from the rest of the team. */
export function useBookingTone(booking: Booking): Tone {
  const { needsMember } = useBookingMember(booking);
  const memberIndex = useActiveMembers().findIndex(({ id }) => id === booking.memberId);
  if (needsMember) return 'warning';
  return MEMBER_TONES[memberIndex % MEMBER_TONES.length] ?? 'neutral';
}
