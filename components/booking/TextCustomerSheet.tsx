import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useMembership } from '@/context/MembershipContext';
import type { Booking } from '@/types/api';
import { buildCustomerSms, type BookingChange } from '@/utils/bookingText';
import { openSmsComposer } from '@/utils/externalApps';
import { getFirstName } from '@/utils/text';

interface TextCustomerSheetProps {
  booking: Booking;
  change: BookingChange;
  onClose: () => void;
}

/** Offers the SMS composer after a change to the booking of a customer who has no email. */
export function TextCustomerSheet({ booking, change, onClose }: TextCustomerSheetProps) {
  const { business } = useMembership();
  const { name, phone } = booking.lead;
  const smsBody = buildCustomerSms(change, booking, business);

  return (
    <ConfirmSheet
      title={`${getFirstName(name)} hasn't been told`}
      message="There's no email address for this customer. You can send this from your phone:"
      confirmLabel="Send a text"
      cancelLabel="Not now"
      onConfirm={() => phone && openSmsComposer(phone, smsBody)}
      onClose={onClose}
    >
      <Card>
        <AppText>{smsBody}</AppText>
      </Card>
    </ConfirmSheet>
  );
}
