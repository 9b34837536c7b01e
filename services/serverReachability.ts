/** Detects a server that does not answer although the device has a network. */
import { isTransientError } from '@/services/api/apiError';
import { checkHealth } from '@/services/api/health';
import { httpClient } from '@/services/api/httpClient';

const HEALTH_CHECK_INTERVAL_MS = 5_000;

let isReachable = true;
const listeners = new Set<() => void>();

export function isServerReachable(): boolean {
  return isReachable;
}

export function subscribeToReachability(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/**
 * After a transient request failure, checks /health until it answers. Only that check changes
 * the state, so one failing endpoint does not put the app offline. Returns a function that stops.
 */
export function monitorReachability(): () => void {
  let isChecking = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function checkUntilReachable() {
    isChecking = true;
    const hasFailed = await checkHealth().then(() => false, isTransientError);
    setReachable(!hasFailed);
    if (hasFailed) timer = setTimeout(checkUntilReachable, HEALTH_CHECK_INTERVAL_MS);
    else isChecking = false;
  }

  const interceptorId = httpClient.interceptors.response.use(null, (error: unknown) => {
    if (isTransientError(error) && !isChecking) void checkUntilReachable();
    throw error;
  });

  return () => {
    httpClient.interceptors.response.eject(interceptorId);
    clearTimeout(timer);
    setReachable(true);
  };
}

function setReachable(value: boolean): void {
  isReachable = value;
  listeners.forEach((listener) => listener());
}
