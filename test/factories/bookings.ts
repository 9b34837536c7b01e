import { addHours } from 'date-fns';

import type { Booking, BookingLead, Slot, TimeOff } from '@/types/api';

export function buildSlot(start: string): Slot {
  return { start, end: addHours(start, 1).toISOString() };
}

export function buildBookingLead(overrides: Partial<BookingLead> = {}): BookingLead {
  return {
    name: 'Priya Raman',
    hasEmail: true,
    phone: '(555) 010-0142',
    address: '41 Birch Avenue',
    assigneeId: 'owner-1',
    ...overrides,
  };
}

/** Defaults to Tuesday 2027-01-12, 10:00 to 11:00 in America/New_York. */
export function buildBooking(overrides: Partial<Booking> = {}): Booking {
  return {
    id: 'booking-1',
    leadId: 'lead-1',
    memberId: 'owner-1',
    ...buildSlot(overrides.start ?? '2027-01-12T15:00:00Z'),
    status: 'scheduled',
    title: null,
    notes: '',
    gcalEventId: null,
    lead: buildBookingLead(),
    member: { name: 'Dana Reyes', status: 'active' },
    ...overrides,
  };
}

/** Defaults to the whole of 2027-02-15 to 2027-02-19 in America/New_York. */
export function buildTimeOff(overrides: Partial<TimeOff> = {}): TimeOff {
  return {
    id: 'time-off-1',
    start: '2027-02-15T05:00:00Z',
    end: '2027-02-20T05:00:00Z',
    bookingCount: 0,
    ...overrides,
  };
}
