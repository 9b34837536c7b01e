import { httpClient } from '@/services/api/httpClient';
import type {
  Booking,
  BookingPage,
  BookingQuery,
  CreateBookingRequest,
  DismissBookingQuery,
  RescheduleBookingRequest,
  Slot,
  SlotPage,
  SlotQuery,
  UpdateBookingRequest,
} from '@/types/api';

export async function fetchSlots(memberId: string, params: SlotQuery): Promise<Slot[]> {
  return (await httpClient.get<SlotPage>(`/members/${memberId}/slots`, { params })).data.items;
}

export async function fetchBookings(params: BookingQuery): Promise<BookingPage> {
  return (await httpClient.get<BookingPage>('/bookings', { params })).data;
}

export async function fetchBooking(bookingId: string): Promise<Booking> {
  return (await httpClient.get<Booking>(`/bookings/${bookingId}`)).data;
}

export async function createBooking(request: CreateBookingRequest): Promise<Booking> {
  return (await httpClient.post<Booking>('/bookings', request)).data;
}

export async function updateBooking(
  bookingId: string,
  request: UpdateBookingRequest,
): Promise<Booking> {
  return (await httpClient.patch<Booking>(`/bookings/${bookingId}`, request)).data;
}

export async function rescheduleBooking(
  bookingId: string,
  request: RescheduleBookingRequest,
): Promise<Booking> {
  return (await httpClient.post<Booking>(`/bookings/${bookingId}/reschedule`, request)).data;
}

export async function dismissBooking(
  bookingId: string,
  params: DismissBookingQuery,
): Promise<Booking> {
  return (await httpClient.post<Booking>(`/bookings/${bookingId}/dismiss`, {}, { params })).data;
}
