import { subMinutes } from 'date-fns';

import type { TimeOffRequest } from '@/types/api';
import { formatDayAndRange } from '@/utils/bookingText';
import { getDayRange, type TimeRange } from '@/utils/calendarDates';
import { formatClockTime, formatDay } from '@/utils/dateFormats';
import { buildInstant, getLocalTime } from '@/utils/localDates';

/** Whole days from `startDate` to `endDate` inclusive, or the two times on `startDate`. */
export interface TimeOffValues {
  isAllDay: boolean;
  startDate: string;
  endDate: string;
  startTime: string;
  endTime: string;
}

export function buildTimeOffRequest(values: TimeOffValues, timeZone: string): TimeOffRequest {
  const { isAllDay, startDate, endDate, startTime, endTime } = values;
  const firstDay = getDayRange(startDate, timeZone);
  if (isAllDay) return { start: firstDay.start, end: getDayRange(endDate, timeZone).end };
  return {
    start: buildInstant(startDate, startTime, timeZone),
    end: endTime === '00:00' ? firstDay.end : buildInstant(startDate, endTime, timeZone),
  };
}

/** "Mon, Feb 15", "Mon, Feb 15 – Fri, Feb 19" or "Mon, Feb 15 · 1:00–3:00 PM" */
export function formatTimeOff({ start, end }: TimeRange, timeZone: string): string {
  const firstDay = formatDay(start, timeZone);
  const lastDay = formatDay(subMinutes(end, 1), timeZone);
  const isAllDay = [start, end].every((instant) => getLocalTime(instant, timeZone) === '00:00');

  if (isAllDay) return firstDay === lastDay ? firstDay : `${firstDay} – ${lastDay}`;
  if (firstDay === lastDay) return formatDayAndRange({ start, end }, timeZone);
  return [start, end]
    .map((instant) => `${formatDay(instant, timeZone)}, ${formatClockTime(instant, timeZone)}`)
    .join(' – ');
}
