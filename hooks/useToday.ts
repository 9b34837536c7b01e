import { useTimeZone } from '@/context/MembershipContext';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { getLocalDate } from '@/utils/localDates';

/** Returns the current date in the business's time zone. */
export function useToday(): string {
  return getLocalDate(useCurrentTime(), useTimeZone());
}
