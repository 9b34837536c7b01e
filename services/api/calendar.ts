import { httpClient } from '@/services/api/httpClient';
import type {
  CalendarAuthorization,
  CalendarConnection,
  ConnectCalendarRequest,
  UpdateCalendarConnectionRequest,
} from '@/types/api';

const CONNECTION_PATH = '/calendar/connection';

export async function fetchCalendarConnection(): Promise<CalendarConnection> {
  return (await httpClient.get<CalendarConnection>(CONNECTION_PATH)).data;
}

export async function startCalendarAuthorization(): Promise<CalendarAuthorization> {
  return (await httpClient.post<CalendarAuthorization>('/calendar/authorizations')).data;
}

export async function connectCalendar(
  request: ConnectCalendarRequest,
): Promise<CalendarConnection> {
  return (await httpClient.post<CalendarConnection>(CONNECTION_PATH, request)).data;
}

export async function updateCalendarConnection(
  request: UpdateCalendarConnectionRequest,
): Promise<CalendarConnection> {
  return (await httpClient.patch<CalendarConnection>(CONNECTION_PATH, request)).data;
}

export async function disconnectCalendar(): Promise<CalendarConnection> {
  return (await httpClient.delete<CalendarConnection>(CONNECTION_PATH)).data;
}
