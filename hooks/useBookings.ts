import { useQuery, useQueryClient, type InfiniteData } from '@tanstack/react-query';

import { useTimeZone } from '@/context/MembershipContext';
import { bookingQueryKeys } from '@/hooks/queryKeys';
import { flattenPages, usePagedQuery } from '@/hooks/usePagedQuery';
import { useToday } from '@/hooks/useToday';
import { fetchBooking, fetchBookings } from '@/services/api/bookings';
import type { Booking, BookingPage, BookingQuery } from '@/types/api';
import { DAYS_PER_WEEK, getWeekStart } from '@/utils/calendarDates';
import { addLocalDays, getLocalDate } from '@/utils/localDates';

const PAGE_SIZE = 100;

function getBookingListOptions(filters: BookingQuery) {
  return {
    queryKey: bookingQueryKeys.list(filters),
    fetchPage: (cursor?: string) => fetchBookings({ ...filters, cursor, limit: PAGE_SIZE }),
  };
}

export function getUpcomingBookingsOptions() {
  return getBookingListOptions({ period: 'upcoming' });
}

export function useBookingList(filters: Pick<BookingQuery, 'period' | 'memberId'>) {
  return usePagedQuery(getBookingListOptions(filters));
}

async function fetchAllBookings(filters: BookingQuery): Promise<Booking[]> {
  const { items, nextCursor } = await fetchBookings({ ...filters, limit: PAGE_SIZE });
  if (!nextCursor) return items;
  return [...items, ...(await fetchAllBookings({ ...filters, cursor: nextCursor }))];
}

function useAllBookings(filters: BookingQuery) {
  return useQuery({
    queryKey: bookingQueryKeys.list(filters),
    queryFn: () => fetchAllBookings(filters),
  });
}

/** Returns the lead's scheduled bookings, past ones included, earliest first. */
export function useLeadBookings(leadId: string) {
  return useAllBookings({ leadId });
}

/** Queries the week of `date`. While that fails, `bookings` holds the cached upcoming bookings. */
export function useWeekBookings(date: string) {
  const timeZone = useTimeZone();
  const today = useToday();
  const startDate = getWeekStart(date);
  const query = useAllBookings({ startDate, endDate: addLocalDays(startDate, DAYS_PER_WEEK - 1) });
  const upcomingQuery = useBookingList({ period: 'upcoming' });

  const lastCachedBooking = upcomingQuery.hasNextPage ? upcomingQuery.data?.at(-1) : undefined;
  const isDateCached =
    date >= today && (!lastCachedBooking || date < getLocalDate(lastCachedBooking.start, timeZone));
  const canUseCache = isDateCached && (query.isPaused || query.isError);
  return { query, bookings: query.data ?? (canUseCache ? upcomingQuery.data : undefined) };
}

/** Starts from any cached list that holds the booking, so that it opens offline. */
export function useBooking(bookingId: string) {
  const queryClient = useQueryClient();

  function findListedBooking() {
    return queryClient
      .getQueriesData<Booking[] | InfiniteData<BookingPage>>({ queryKey: bookingQueryKeys.lists() })
      .flatMap(([, data = []]) => (Array.isArray(data) ? data : flattenPages(data)))
      .find((booking) => booking.id === bookingId);
  }

  return useQuery({
    queryKey: bookingQueryKeys.detail(bookingId),
    queryFn: () => fetchBooking(bookingId),
    initialData: findListedBooking,
    initialDataUpdatedAt: 0,
  });
}
