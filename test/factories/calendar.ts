import type { CalendarConnection } from '@/types/api';

export function buildCalendarConnection(
  overrides: Partial<CalendarConnection> = {},
): CalendarConnection {
  return { isConfigured: true, status: 'disconnected', shouldBlockBusyTimes: false, ...overrides };
}
