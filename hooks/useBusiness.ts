import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { accountQueryKeys, slotQueryKeys, timeZoneQueryKeys } from '@/hooks/queryKeys';
import { useInvalidateQueries } from '@/hooks/useInvalidateQueries';
import { createBusiness, fetchTimeZones, updateBusiness } from '@/services/api/business';
import type { Account } from '@/types/api';

export function useCreateBusiness() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: createBusiness,
    // Also after an error: when only the response was lost, the account has its business.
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
