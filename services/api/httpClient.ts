import { create, isAxiosError, isCancel } from 'axios';

import { API_URL } from '@/config/environment';
import { ApiError, ConnectionError } from '@/services/api/apiError';
import type { ErrorBody } from '@/types/api';

const REQUEST_TIMEOUT_MS = 15_000;

export const httpClient = create({ baseURL: API_URL, timeout: REQUEST_TIMEOUT_MS });

let authorizationHeader: string | null = null;
const sessionExpiryListeners = new Set<() => void>();

export function setSessionToken(token: string | null): void {
  authorizationHeader = token && `Bearer ${token}`;
}

export function isCurrentSessionToken(token: string): boolean {
  return authorizationHeader === `Bearer ${token}`;
}

export function subscribeToSessionExpiry(listener: () => void): () => void {
  sessionExpiryListeners.add(listener);
  return () => sessionExpiryListeners.delete(listener);
}

httpClient.interceptors.request.use(
  (config) => {
    if (authorizationHeader) config.headers.Authorization = authorizationHeader;
    return config;
  },
  null,
  // Binds each request to the session that is current when the request is made.
  { synchronous: true },
);

httpClient.interceptors.response.use(null, (error: unknown) => {
  if (isCancel(error) || !isAxiosError<ErrorBody>(error)) throw error;
  if (!error.response) throw new ConnectionError();

  const { status, data, config } = error.response;
  // A late 401 for an earlier token must not end the current session.
  if (status === 401 && config.headers.Authorization === authorizationHeader) {
    sessionExpiryListeners.forEach((listener) => listener());
  }
  throw new ApiError(status, data);
});
