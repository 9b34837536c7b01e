import { useMutation } from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import { logIn } from '@/services/api/auth';

export function useSignIn() {
  const { startSession } = useSession();
  return useMutation({
    mutationFn: logIn,
    onSuccess: ({ token }) => startSession(token),
    meta: { isErrorShownInline: true },
  });
}
