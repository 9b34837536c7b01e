import { useQuery } from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import { accountQueryKeys } from '@/hooks/queryKeys';
import { fetchAccount } from '@/services/api/account';

export function useAccount() {
  const { token } = useSession();
  return useQuery({
    queryKey: accountQueryKeys.all,
    queryFn: fetchAccount,
    enabled: token !== null,
  });
}
