import { format, parseISO, startOfISOWeek } from 'date-fns';

import { addLocalDays, buildInstant, LOCAL_DATE_PATTERN } from '@/utils/localDates';

export const DAYS_PER_WEEK = 7;

/** A half-open interval of ISO 8601 instants. */
export interface TimeRange {
  start: string;
  end: string;
}

/** Returns the Monday on or before `localDate`. */
export function getWeekStart(localDate: string): string {
  return format(startOfISOWeek(parseISO(localDate)), LOCAL_DATE_PATTERN);
}

export function listWeekDates(localDate: string): string[] {
  const weekStart = getWeekStart(localDate);
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addLocalDays(weekStart, index));
}

export function getDayRange(localDate: string, timeZone: string): TimeRange {
  return {
    start: buildInstant(localDate, '00:00', timeZone),
    end: buildInstant(addLocalDays(localDate, 1), '00:00', timeZone),
  };
}

/** Returns the `items` that overlap `localDate`. */
export function filterByDate<Item extends TimeRange>(
  items: Item[],
  localDate: string,
  timeZone: string,
): Item[] {
  const day = getDayRange(localDate, timeZone);
  const dayStart = Date.parse(day.start);
  const dayEnd = Date.parse(day.end);
  return items.filter(({ start, end }) => Date.parse(start) < dayEnd && Date.parse(end) > dayStart);
}
