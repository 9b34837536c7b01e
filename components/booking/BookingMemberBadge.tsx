import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { useBookingMember } from '@/hooks/useBookingMember';
import { useBookingTone } from '@/hooks/useBookingTone';
import type { Booking } from '@/types/api';

export function BookingMemberBadge({ booking }: { booking: Booking }) {
  const { label } = useBookingMember(booking);
  const tone = useBookingTone(booking);
  if (!label) return null;
  return (
    <View style={styles.container}>
      <Badge label={label} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '50%' },
});
