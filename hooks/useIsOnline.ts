import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { isServerReachable, subscribeToReachability } from '@/services/serverReachability';

/** Returns whether the device has a network and the server responds. */
export function useIsOnline(): boolean {
  const hasNetwork = useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
  const isReachable = useSyncExternalStore(subscribeToReachability, isServerReachable);
  return hasNetwork && isReachable;
}
