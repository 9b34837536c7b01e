import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { accountQueryKeys, slotQueryKeys, timeZoneQueryKeys } from '@/hooks/queryKeys';
import { useInvalidateQueries } from '@/hooks/useInvalidateQueries';
import { createBusiness, fetchTimeZones, updateBusiness } from '@/services/api/business';
import type { Account } from '@/types/api';

export function useCreateBusiness() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: createBusiness,
    // This also runs after an error, because the business exists if only the response was lost.
    onSettled: () => queryClient.invalidateQueries({ queryKey: accountQueryKeys.all }),
    meta: { isErrorShownInline: true },
  });
}

export function useUpdateBusiness() {
  const queryClient = useQueryClient();
  const invalidateSlots = useInvalidateQueries(slotQueryKeys.all);
  return useMutation({
    mutationFn: updateBusiness,
    onSuccess: (business) => {
      queryClient.setQueryData<Account>(
        accountQueryKeys.all,
        (account) => account && { ...account, business },
      );
      invalidateSlots();
    },
    meta: { isErrorShownInline: true },
  });
}

export function useTimeZones() {
  return useQuery({
    queryKey: timeZoneQueryKeys.all,
    queryFn: fetchTimeZones,
    staleTime: Infinity,
  });
}
