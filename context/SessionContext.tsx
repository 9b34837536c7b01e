import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { createContext, useEffect, useEffectEvent, useState, type PropsWithChildren } from 'react';

import { useClearQueryCache } from '@/context/QueryProvider';
import { useServices } from '@/context/ServicesContext';
import { useRequiredContext } from '@/context/useRequiredContext';
import { accountQueryKeys } from '@/hooks/queryKeys';
import { logOut } from '@/services/api/auth';
import { setSessionToken, subscribeToSessionExpiry } from '@/services/api/httpClient';
import { clearLocalNotifications } from '@/services/notificationDelivery';
import { clearUserStorage } from '@/services/userStorage';
import type { Account } from '@/types/api';

interface Session {
  token: string | null;
  startSession: (token: string) => Promise<void>;
  /** Keeps the user's send queue and drafts for their next session. */
  endSession: () => Promise<void>;
  /** Ends the session, and removes all of the user's data from the device. Works offline. */
  signOut: () => Promise<void>;
}

const SessionContext = createContext<Session | null>(null);

export function SessionProvider({ children }: PropsWithChildren) {
  const { tokenStorage, push } = useServices();
  const queryClient = useQueryClient();
  const clearQueryCache = useClearQueryCache();
  const isRestoringCache = useIsRestoring();
  // undefined until the stored token has been read.
  const [token, setToken] = useState<string | null>();

  // The old token is deleted first and the new one saved last, so that an interruption never
  // leaves a stored token beside the cache of another user.
  async function replaceSession(nextToken: string | null) {
    setSessionToken(null);
    await tokenStorage.deleteToken();
    await clearLocalNotifications(push);
    setSessionToken(nextToken);
    setToken(nextToken);
    await clearQueryCache();
    if (nextToken) await tokenStorage.saveToken(nextToken);
  }

  function endSession() {
    return replaceSession(null);
  }

  async function signOut() {
    const account = queryClient.getQueryData<Account>(accountQueryKeys.all);
    // Neither is awaited: a session that could not be revoked expires on the server.
    void Promise.allSettled([logOut(), Image.clearDiskCache()]);
    await endSession();
    if (account) await clearUserStorage(account.user.id);
  }

  useEffect(() => {
    function restoreSession(storedToken: string | null) {
      setSessionToken(storedToken);
      setToken(storedToken);
    }
    tokenStorage.loadToken().then(restoreSession, () => restoreSession(null));
  }, [tokenStorage]);

  const handleSessionExpiry = useEffectEvent(endSession);
  useEffect(() => subscribeToSessionExpiry(() => handleSessionExpiry()), []);

  if (token === undefined || isRestoringCache) return null;
  return (
    <SessionContext value={{ token, startSession: replaceSession, endSession, signOut }}>
      {children}
    </SessionContext>
  );
}

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionProvider');
}
