import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { createContext, useEffect, useState, type PropsWithChildren } from 'react';
import { AppState } from 'react-native';

import { createPersistOptions } from '@/config/queryPersistence';
import { createQueryClient } from '@/config/reactQuery';
import { useRequiredContext } from '@/context/useRequiredContext';
import { monitorReachability } from '@/services/serverReachability';

// By default NetInfo polls a Google URL on iOS. monitorReachability checks our server instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

const ClearCacheContext = createContext<(() => Promise<void>) | null>(null);

export function QueryProvider({ children }: PropsWithChildren) {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(createPersistOptions);

  async function clearQueryCache() {
    queryClient.removeQueries();
    await persistOptions.persister.removeClient();
  }

  useEffect(() => monitorReachability(), []);

  useEffect(
    () => NetInfo.addEventListener((state) => onlineManager.setOnline(state.isConnected !== false)),
    [],
  );

  useEffect(() => {
    // iOS also mounts the app when it launches it for the background task.
    focusManager.setFocused(AppState.currentState !== 'background');
    const subscription = AppState.addEventListener('change', (status) =>
      focusManager.setFocused(status === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      <ClearCacheContext value={clearQueryCache}>{children}</ClearCacheContext>
    </PersistQueryClientProvider>
  );
}

/** Returns a function that empties the cache in memory synchronously, then its persisted copy. */
export function useClearQueryCache(): () => Promise<void> {
  return useRequiredContext(ClearCacheContext, 'QueryProvider');
}
