import { StackActions, useNavigation } from '@react-navigation/native';
import { isAfter } from 'date-fns';

import { BookingActions } from '@/components/booking/BookingActions';
import { BookingContactRows } from '@/components/booking/BookingContactRows';
import { BookingHero } from '@/components/booking/BookingHero';
import { BookingMemberRow } from '@/components/booking/BookingMemberRow';
import { PastBookingActions } from '@/components/booking/PastBookingActions';
import { TimeZoneNote } from '@/components/booking/TimeZoneNote';
import { NotesSection } from '@/components/notes/NotesSection';
import { ReadOnlyBanner } from '@/components/staff/ReadOnlyBanner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useMembership } from '@/context/MembershipContext';
import { useUpdateBooking } from '@/hooks/useBookingMutations';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import type { Booking } from '@/types/api';

interface BookingDetailsProps {
  booking: Booking;
  onRefresh: () => Promise<unknown>;
}

export function BookingDetails({ booking, onRefresh }: BookingDetailsProps) {
  const navigation = useNavigation();
  const { member, isOwner } = useMembership();
  const bookingUpdate = useUpdateBooking(booking.id);
  const hasEnded = !isAfter(booking.end, useCurrentTime());
  const { leadId, lead } = booking;

  const isDismissed = booking.status === 'dismissed';
  const isOwnBooking = booking.memberId === member.id;
  const canOpenLead = isOwner || lead.assigneeId === member.id;
  const canEditLead = canOpenLead && !member.isReadOnly;
  const canEditBooking = isOwnBooking || canEditLead;

  // Replacing this screen keeps the new booking from returning to the dismissed one.
  function bookAgain() {
    navigation.dispatch(StackActions.replace('BookAppointment', { leadId }));
  }

  return (
    <>
      <ScrollContent onRefresh={onRefresh}>
        <ReadOnlyBanner />
        {isDismissed && (
          <Banner tone="warning" icon="close-circle" message="This booking was dismissed." />
        )}
        <BookingHero booking={booking} />
        <TimeZoneNote />
        {hasEnded && !isDismissed && canEditLead && <PastBookingActions leadId={leadId} />}
        <SectionHeading title="Details" />
        <BookingContactRows booking={booking} canOpenLead={canOpenLead} />
        <BookingMemberRow booking={booking} />
        <NotesSection
          notes={booking.notes}
          sheetTitle="Booking notes"
          isReadOnly={!canEditBooking}
          onSave={bookingUpdate.mutateAsync}
        />
      </ScrollContent>
      {canEditBooking && (
        <BookingActions
          booking={booking}
          hasEnded={hasEnded}
          canReschedule={(isOwner || isOwnBooking) && !member.isReadOnly}
        />
      )}
      {isDismissed && canEditLead && (
        <ScreenFooter>
          <Button label="Book again" icon="calendar-outline" onPress={bookAgain} />
        </ScreenFooter>
      )}
    </>
  );
}
