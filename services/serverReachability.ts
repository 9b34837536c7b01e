/** Detects a server that does not respond although the device has a network. */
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
 * After a transient request failure, checks /health until it responds. Only that check marks the
 * server unreachable, so one failing endpoint does not. Returns a function that stops monitoring.
 */
export function monitorReachability(): () => void {
  let isMonitoring = true;
  let isChecking = false;

  async function checkUntilReachable() {
    isChecking = true;
    while (isMonitoring && (await isHealthCheckFailing())) {
      setReachable(false);
      await new Promise((resolve) => setTimeout(resolve, HEALTH_CHECK_INTERVAL_MS));
    }
    isChecking = false;
    setReachable(true);
  }

  const interceptorId = httpClient.interceptors.response.use(
    (response) => {
      setReachable(true);
      return response;
    },
    (error: unknown) => {
      if (isTransientError(error) && !isChecking) void checkUntilReachable();
      throw error;
    },
  );

  return () => {
    isMonitoring = false;
    httpClient.interceptors.response.eject(interceptorId);
    setReachable(true);
  };
}

function isHealthCheckFailing(): Promise<boolean> {
  return checkHealth().then(() => false, isTransientError);
}

function setReachable(value: boolean): void {
  isReachable = value;
  listeners.forEach((listener) => listener());
}
