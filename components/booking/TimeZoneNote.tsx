import { getCalendars } from 'expo-localization';

import { AppText } from '@/components/ui/AppText';
import { useMembership } from '@/context/MembershipContext';

/** Names the business's time zone when it differs from the device's. */
export function TimeZoneNote() {
  const { business } = useMembership();
  if (getCalendars()[0].timeZone === business.timezone) return null;
  return (
    <AppText variant="caption" color="textMuted">
      Times are in {business.timezoneName}.
    </AppText>
  );
}
