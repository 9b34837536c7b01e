import { createApiClient, type Owner } from './api';

interface CalendarEvent {
  id: string;
  summary: string;
  /** `dateTime` has the offset of the business's time zone, such as 2027-01-12T14:00:00-05:00. */
  start: { dateTime: string };
  end: { dateTime: string };
}

/** Connects `owner` to the fake Google account that has their email address. */
export async function connectCalendar(owner: Owner) {
  const { url } = await owner.api.post('/calendar/authorizations');
  const consentResponse = await fetch(url, {
    method: 'POST',
    body: new URLSearchParams({ account: owner.email, decision: 'allow' }),
    redirect: 'manual',
  });
  const callbackUrl = new URL(consentResponse.headers.get('Location') ?? '');
  await owner.api.post('/calendar/connection', Object.fromEntries(callbackUrl.searchParams));
}

/** Returns the events in the fake Google calendar of `owner`, without the deleted ones. */
export function listCalendarEvents(owner: Owner): Promise<CalendarEvent[]> {
  return createApiClient().get(`/dev/google/events?account=${encodeURIComponent(owner.email)}`);
}
