import { isAfter } from 'date-fns';
import { useState } from 'react';

import { EmailCustomerRow } from '@/components/booking/EmailCustomerRow';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useTimeZone } from '@/context/MembershipContext';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { Booking, DismissBookingQuery } from '@/types/api';
import { formatBookingStart } from '@/utils/bookingText';

interface DismissBookingSheetProps {
  booking: Booking;
  onConfirm: (query: DismissBookingQuery) => Promise<unknown>;
  onClose: () => void;
}

export function DismissBookingSheet({ booking, onConfirm, onClose }: DismissBookingSheetProps) {
  const startText = formatBookingStart(booking, useTimeZone());
  const isUpcoming = isAfter(booking.start, useCurrentTime());
  const [shouldEmailCustomer, setShouldEmailCustomer] = useState(true);

  return (
    <ConfirmSheet
      title="Dismiss this booking?"
      message={
        isUpcoming ? `${startText} becomes free again.` : 'It will be removed from your bookings.'
      }
      confirmLabel="Dismiss booking"
      cancelLabel="Keep booking"
      isDestructive
      onConfirm={() => onConfirm({ shouldEmailCustomer })}
      onClose={onClose}
    >
      {isUpcoming && (
        <EmailCustomerRow
          customer={booking.lead}
          value={shouldEmailCustomer}
          onChange={setShouldEmailCustomer}
        />
      )}
    </ConfirmSheet>
  );
}
