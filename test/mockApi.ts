import MockAdapter from 'axios-mock-adapter';

import { httpClient } from '@/services/api/httpClient';

/** Intercepts the app's requests. A request without a handler gets 404. */
export const mockApi = new MockAdapter(httpClient);

export function buildPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor };
}

export function buildFieldErrors(fields: Record<string, string>) {
  return { code: 'invalid_fields', message: Object.values(fields)[0], fields };
}

export function getRequestBodies(method: 'post' | 'put' | 'patch' | 'delete', url: string) {
  return mockApi.history[method]
    .filter((request) => request.url === url)
    .map((request) => request.data && JSON.parse(request.data));
}

export function countGetRequests(url: string) {
  return mockApi.history.get.filter((request) => request.url === url).length;
}
