import { useQueryClient } from '@tanstack/react-query';
import { createContext, useCallback, useEffect, useState, type PropsWithChildren } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useRequiredContext } from '@/context/useRequiredContext';
import { setSessionToken, subscribeToSessionExpiry } from '@/services/api/httpClient';

interface Session {
  token: string | null;
  startSession: (token: string) => Promise<void>;
  endSession: () => Promise<void>;
}

const SessionContext = createContext<Session | null>(null);

export function SessionProvider({ children }: PropsWithChildren) {
  const { tokenStorage } = useServices();
  const queryClient = useQueryClient();
  // undefined until the stored token has been read.
  const [token, setToken] = useState<string | null>();

  const applyToken = useCallback((nextToken: string | null) => {
    setSessionToken(nextToken);
    setToken(nextToken);
  }, []);

  async function startSession(nextToken: string) {
    await tokenStorage.saveToken(nextToken);
    queryClient.removeQueries();
    applyToken(nextToken);
  }

  const endSession = useCallback(async () => {
    await tokenStorage.deleteToken();
    queryClient.removeQueries();
    applyToken(null);
  }, [applyToken, queryClient, tokenStorage]);

  useEffect(() => {
    tokenStorage.loadToken().then(applyToken, () => applyToken(null));
  }, [applyToken, tokenStorage]);

  useEffect(() => subscribeToSessionExpiry(endSession), [endSession]);

  if (token === undefined) return null;
  return <SessionContext value={{ token, startSession, endSession }}>{children}</SessionContext>;
}

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionProvider');
}
