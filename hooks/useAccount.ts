import { useMutation, useQuery } from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import { accountQueryKeys, memberQueryKeys } from '@/hooks/queryKeys';
import { useInvalidateQueries } from '@/hooks/useInvalidateQueries';
import {
  changeEmail,
  changePassword,
  deleteAccount,
  fetchAccount,
  resendVerificationEmail,
} from '@/services/api/account';

export function useAccount() {
  const { token } = useSession();
  return useQuery({
    queryKey: accountQueryKeys.all,
    queryFn: fetchAccount,
    enabled: token !== null,
  });
}

export function useChangePassword() {
  return useMutation({
    mutationFn: changePassword,
    onSuccess: useInvalidateQueries(accountQueryKeys.all),
    meta: { isErrorShownInline: true },
  });
}

export function useChangeEmail() {
  return useMutation({
    mutationFn: changeEmail,
    onSuccess: useInvalidateQueries(accountQueryKeys.all, memberQueryKeys.all),
    meta: { isErrorShownInline: true },
  });
}

export function useResendVerificationEmail() {
  return useMutation({ mutationFn: resendVerificationEmail });
}

export function useDeleteAccount() {
  const { signOut } = useSession();
  return useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => signOut(),
    meta: { isErrorShownInline: true },
  });
}
