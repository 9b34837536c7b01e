import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { accountQueryKeys, calendarQueryKeys, slotQueryKeys } from '@/hooks/queryKeys';
import { useInvalidateQueries } from '@/hooks/useInvalidateQueries';
import {
  connectCalendar,
  disconnectCalendar,
  fetchCalendarConnection,
  updateCalendarConnection,
} from '@/services/api/calendar';
import type { CalendarConnection } from '@/types/api';

export function useCalendarConnection() {
  return useQuery({ queryKey: calendarQueryKeys.all, queryFn: fetchCalendarConnection });
}

export function useConnectCalendar() {
  return useMutation({
    mutationFn: connectCalendar,
    onSuccess: useCacheConnection(),
  });
}

export function useUpdateCalendarConnection({ isErrorShownInline = false } = {}) {
  return useMutation({
    mutationFn: updateCalendarConnection,
    onSuccess: useCacheConnection(),
    meta: { isErrorShownInline },
  });
}

export function useDisconnectCalendar() {
  return useMutation({
    mutationFn: disconnectCalendar,
    onSuccess: useCacheConnection(),
    meta: { isErrorShownInline: true },
  });
}

function useCacheConnection() {
  const queryClient = useQueryClient();
  const invalidateDependentQueries = useInvalidateQueries(accountQueryKeys.all, slotQueryKeys.all);
  return async (connection: CalendarConnection) => {
    // A fetch that started before the mutation would otherwise overwrite `connection`.
    await queryClient.cancelQueries({ queryKey: calendarQueryKeys.all });
    queryClient.setQueryData(calendarQueryKeys.all, connection);
    invalidateDependentQueries();
  };
}
