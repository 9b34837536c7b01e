import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DismissBookingSheet } from '@/components/booking/DismissBookingSheet';
import { TextCustomerSheet } from '@/components/booking/TextCustomerSheet';
import { Button } from '@/components/ui/Button';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { spacing } from '@/constants/theme';
import { useDismissBooking } from '@/hooks/useBookingMutations';
import { useProGate } from '@/hooks/useProGate';
import type { Booking } from '@/types/api';
import { needsManualNotice } from '@/utils/bookingText';

interface BookingActionsProps {
  booking: Booking;
  hasEnded: boolean;
  canReschedule: boolean;
}

/** The footer of a scheduled booking. It stays mounted after a dismissal, to offer the SMS. */
export function BookingActions({ booking, hasEnded, canReschedule }: BookingActionsProps) {
  const navigation = useNavigation();
  const requirePro = useProGate('reschedule');
  const dismissal = useDismissBooking(booking.id);
  const [isConfirming, setIsConfirming] = useState(false);

  function openReschedule() {
    requirePro(() => navigation.navigate('Reschedule', { bookingId: booking.id }));
  }

  return (
    <>
      {booking.status === 'scheduled' && (
        <ScreenFooter>
          <View style={styles.buttons}>
            <Button
              variant="secondary"
              label="Dismiss"
              onPress={() => setIsConfirming(true)}
              style={styles.button}
            />
            {canReschedule && (
              <Button
                variant={hasEnded ? 'secondary' : 'primary'}
                label="Reschedule"
                onPress={openReschedule}
                style={styles.button}
              />
            )}
          </View>
        </ScreenFooter>
      )}
      {isConfirming && (
        <DismissBookingSheet
          booking={booking}
          onConfirm={dismissal.mutateAsync}
          onClose={() => setIsConfirming(false)}
        />
      )}
      {dismissal.isSuccess && needsManualNotice(booking) && (
        <TextCustomerSheet booking={booking} change="dismissed" onClose={dismissal.reset} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
