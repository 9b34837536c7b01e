import { useNavigation } from '@react-navigation/native';
import { differenceInMinutes, isEqual } from 'date-fns';
import { useState } from 'react';

import { EmailCustomerRow } from '@/components/booking/EmailCustomerRow';
import { SlotPickerLayout } from '@/components/booking/SlotPickerLayout';
import { TextCustomerSheet } from '@/components/booking/TextCustomerSheet';
import { Banner } from '@/components/ui/Banner';
import { RowGroup } from '@/components/ui/RowGroup';
import { useMembership } from '@/context/MembershipContext';
import { useRescheduleBooking } from '@/hooks/useBookingMutations';
import { useProGate } from '@/hooks/useProGate';
import { useSlotSelection, type SelectedTime } from '@/hooks/useSlotSelection';
import { useToday } from '@/hooks/useToday';
import type { Booking } from '@/types/api';
import { describeCustomerNotice, formatBookingStart, needsManualNotice } from '@/utils/bookingText';
import { playErrorHaptic, playSuccessHaptic, showSuccessToast } from '@/utils/feedback';
import { getLocalDate } from '@/utils/localDates';
import { getFirstName } from '@/utils/text';

export function RescheduleForm({ booking }: { booking: Booking }) {
  const navigation = useNavigation();
  const { member, business } = useMembership();
  const today = useToday();
  const requirePro = useProGate('reschedule');
  const rescheduling = useRescheduleBooking(booking.id);
  const [shouldEmailCustomer, setShouldEmailCustomer] = useState(true);
  const bookedDate = getLocalDate(booking.start, business.timezone);
  const bookedMinutes = differenceInMinutes(booking.end, booking.start);
  const selection = useSlotSelection(
    {
      memberId: booking.member.status === 'active' ? booking.memberId : member.id,
      durationMinutes: bookedMinutes,
      date: bookedDate >= today ? bookedDate : undefined,
    },
    booking.id,
  );
  const { memberId, durationMinutes } = selection;
  const isSameTime =
    selection.time !== undefined &&
    isEqual(selection.time.start, booking.start) &&
    durationMinutes === bookedMinutes;

  function submitReschedule(time: SelectedTime) {
    if (isSameTime && memberId === booking.memberId) return navigation.goBack();
    rescheduling.mutate(
      { ...time, memberId, durationMinutes, shouldEmailCustomer },
      { onSuccess: handleRescheduled, onError: playErrorHaptic },
    );
  }

  function handleRescheduled(movedBooking: Booking) {
    playSuccessHaptic();
    showSuccessToast(`Moved to ${formatBookingStart(movedBooking, business.timezone)}`);
    if (!needsManualNotice(movedBooking)) navigation.goBack();
  }

  return (
    <>
      <SlotPickerLayout
        title={`Reschedule ${getFirstName(booking.lead.name)}`}
        summary={
          <Banner
            tone="primary"
            icon="calendar-outline"
            message={`Currently ${formatBookingStart(booking, business.timezone)}`}
          />
        }
        selection={selection}
        mutation={rescheduling}
        actionLabel={isSameTime ? 'Keep' : 'Move to'}
        caption={
          isSameTime
            ? "The time stays the same, so the customer isn't told."
            : describeCustomerNotice(booking.lead, shouldEmailCustomer)
        }
        onSubmit={(time) => requirePro(() => submitReschedule(time))}
      >
        <RowGroup>
          <EmailCustomerRow
            customer={booking.lead}
            value={shouldEmailCustomer}
            onChange={setShouldEmailCustomer}
          />
        </RowGroup>
      </SlotPickerLayout>
      {rescheduling.data && needsManualNotice(rescheduling.data) && (
        <TextCustomerSheet booking={rescheduling.data} change="moved" onClose={navigation.goBack} />
      )}
    </>
  );
}
