import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { useBookingMember } from '@/hooks/useBookingMember';
import type { Booking } from '@/types/api';

export function BookingMemberBadge({ booking }: { booking: Booking }) {
  const { label, needsMember } = useBookingMember(booking);
  if (!label) return null;
  return (
    <View style={styles.container}>
      <Badge label={label} tone={needsMember ? 'warning' : 'primary'} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '50%' },
});
