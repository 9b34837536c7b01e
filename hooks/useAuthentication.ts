import { useMutation } from '@tanstack/react-query';

import { useSession } from '@/context/SessionContext';
import { logIn, sendMagicLink, signUp } from '@/services/api/auth';
import type { Session } from '@/types/api';

function useSessionMutation<Request>(createSession: (request: Request) => Promise<Session>) {
  const { startSession } = useSession();
  return useMutation({
    mutationFn: createSession,
    onSuccess: ({ token }) => startSession(token),
    meta: { isErrorShownInline: true },
  });
}

export function useSignIn() {
  return useSessionMutation(logIn);
}

export function useSignUp() {
  return useSessionMutation(signUp);
}

export function useSendMagicLink() {
  return useMutation({ mutationFn: sendMagicLink, meta: { isErrorShownInline: true } });
}
