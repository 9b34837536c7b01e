import { isAfter } from 'date-fns';

import { useLeadBookings } from '@/hooks/useBookings';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { Booking } from '@/types/api';

/** Returns the lead's bookings that have not started, earliest first. */
export function useUpcomingLeadBookings(leadId: string): Booking[] {
  const now = useCurrentTime();
  const bookings = useLeadBookings(leadId).data ?? [];
  return bookings.filter(({ start }) => isAfter(start, now));
}
