import { useMutation, useQueryClient } from '@tanstack/react-query';

import {
  bookingQueryKeys,
  leadQueryKeys,
  reminderQueryKeys,
  slotQueryKeys,
} from '@/hooks/queryKeys';
import { useInvalidateQueries } from '@/hooks/useInvalidateQueries';
import {
  createBooking,
  dismissBooking,
  rescheduleBooking,
  updateBooking,
} from '@/services/api/bookings';
import type {
  Booking,
  DismissBookingQuery,
  RescheduleBookingRequest,
  UpdateBookingRequest,
} from '@/types/api';

function useBookingMutation<Request>(mutationFn: (request: Request) => Promise<Booking>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (booking) => queryClient.setQueryData(bookingQueryKeys.detail(booking.id), booking),
    // An error such as slot_taken also means that the cached data is stale.
    onSettled: useInvalidateQueries(
      bookingQueryKeys.all,
      slotQueryKeys.all,
      leadQueryKeys.all,
      reminderQueryKeys.all,
    ),
    meta: { isErrorShownInline: true },
  });
}

export function useCreateBooking() {
  return useBookingMutation(createBooking);
}

export function useUpdateBooking(bookingId: string) {
  return useBookingMutation((request: UpdateBookingRequest) => updateBooking(bookingId, request));
}

export function useRescheduleBooking(bookingId: string) {
  return useBookingMutation((request: RescheduleBookingRequest) =>
    rescheduleBooking(bookingId, request),
  );
}

export function useDismissBooking(bookingId: string) {
  return useBookingMutation((query: DismissBookingQuery) => dismissBooking(bookingId, query));
}
