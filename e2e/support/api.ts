import { randomInt, randomUUID } from 'node:crypto';

import { API_URL } from './environment';

export const PASSWORD = 'correct horse battery';

export function generateEmail(name: string) {
  return `${name}-${randomUUID().slice(0, 8)}@example.com`;
}

/** Returns an X-Forwarded-For value from the IPv6 documentation range. */
export function generateClientAddress() {
  return `2001:db8:${randomInt(0xffff).toString(16)}:${randomInt(0xffff).toString(16)}::1`;
}

export function createApiClient(token?: string) {
  async function sendRequest(method: string, path: string, body?: object) {
    const response = await fetch(API_URL + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        'X-Forwarded-For': generateClientAddress(),
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: body && JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
    }
    return response.status === 204 ? undefined : response.json();
  }

  return {
    get: (path: string) => sendRequest('GET', path),
    post: (path: string, body = {}) => sendRequest('POST', path, body),
    put: (path: string, body: object) => sendRequest('PUT', path, body),
    patch: (path: string, body: object) => sendRequest('PATCH', path, body),
  };
}

/** Signs up an owner on the free plan, who works 09:00 to 17:00 every day. */
export async function createOwner() {
  const email = generateEmail('dana');
  const { token } = await createApiClient().post('/auth/signup', { email, password: PASSWORD });
  const api = createApiClient(token);
  const weekdays = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];
  await api.post('/business', {
    name: 'Birch Cleaning',
    ownerName: 'Dana Reyes',
    timezone: 'America/New_York',
    slotMinutes: 60,
    hours: Object.fromEntries(weekdays.map((weekday) => [weekday, [['09:00', '17:00']]])),
  });
  const { business, member } = await api.get('/me');
  return { email, token, api, business, member };
}

export type Owner = Awaited<ReturnType<typeof createOwner>>;

/** Submits the public form of `owner`, and returns the new lead. */
export async function createLead(owner: Owner, name = 'Priya Raman') {
  const email = generateEmail('customer');
  await createApiClient().post(`/public/${owner.business.slug}/leads`, { name, email });
  const { items } = await owner.api.get(`/leads?search=${encodeURIComponent(email)}`);
  return items[0];
}
