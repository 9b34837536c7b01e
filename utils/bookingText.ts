import { isFuture } from 'date-fns';

import type { Booking, BookingLead, Business } from '@/types/api';
import type { TimeRange } from '@/utils/calendarDates';
import { formatClockTime, formatDay, formatTimeRange } from '@/utils/dateFormats';
import { getFirstName, joinDetails } from '@/utils/text';

export type BookingCustomer = Pick<BookingLead, 'name' | 'hasEmail'>;
export type BookingChange = 'booked' | 'moved' | 'dismissed';

const CHANGE_TEXTS: Record<BookingChange, (startText: string) => string> = {
  booked: (startText) => `is confirmed for ${startText}`,
  moved: (startText) => `has moved to ${startText}`,
  dismissed: (startText) => `on ${startText} has been canceled`,
};

/** "Wed, Jan 13 · 10:00–11:00 AM" */
export function formatDayAndRange({ start, end }: TimeRange, timeZone: string): string {
  return joinDetails(formatDay(start, timeZone), formatTimeRange(start, end, timeZone));
}

/** "Wed, Jan 13 at 10:00 AM" */
export function formatBookingStart({ start }: Booking, timeZone: string): string {
  return `${formatDay(start, timeZone)} at ${formatClockTime(start, timeZone)}`;
}

/** Returns the title and the first line of the notes. */
export function summarizeBooking({ title, notes }: Booking): string {
  return joinDetails(title, notes.split('\n')[0]);
}

/** Returns whether `booking` is upcoming and its customer has no email address to notify. */
export function needsManualNotice(booking: Booking): boolean {
  return !booking.lead.hasEmail && isFuture(booking.start);
}

export function buildCustomerSms(
  change: BookingChange,
  booking: Booking,
  business: Business,
): string {
  const changeText = CHANGE_TEXTS[change](formatBookingStart(booking, business.timezone));
  return `Hi ${getFirstName(booking.lead.name)}, your appointment with ${business.name} ${changeText}.`;
}

export function describeCustomerNotice(
  customer: BookingCustomer,
  shouldEmailCustomer: boolean,
): string {
  const firstName = getFirstName(customer.name);
  if (!customer.hasEmail) return `${firstName} has no email. You can send a text next.`;
  return shouldEmailCustomer
    ? `${firstName} gets a confirmation by email.`
    : `${firstName} won't get a confirmation.`;
}
