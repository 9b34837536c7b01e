import { useMutation } from '@tanstack/react-query';

import { slotQueryKeys, timeOffQueryKeys } from '@/hooks/queryKeys';
import { useInvalidateQueries } from '@/hooks/useInvalidateQueries';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { createTimeOff, deleteTimeOff, fetchTimeOff } from '@/services/api/timeOff';
import type { TimeOffRequest } from '@/types/api';

export function useTimeOff(memberId: string) {
  return usePagedQuery({
    queryKey: timeOffQueryKeys.list(memberId),
    fetchPage: (cursor) => fetchTimeOff(memberId, cursor),
  });
}

export function useCreateTimeOff(memberId: string) {
  return useMutation({
    mutationFn: (request: TimeOffRequest) => createTimeOff(memberId, request),
    onSuccess: useInvalidateQueries(timeOffQueryKeys.list(memberId), slotQueryKeys.all),
    meta: { isErrorShownInline: true },
  });
}

export function useDeleteTimeOff(memberId: string) {
  return useMutation({
    mutationFn: (timeOffId: string) => deleteTimeOff(memberId, timeOffId),
    onSettled: useInvalidateQueries(timeOffQueryKeys.list(memberId), slotQueryKeys.all),
    meta: { isErrorShownInline: true },
  });
}
