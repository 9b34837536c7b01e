/**
 * Conversions between instants and wall-clock values in a time zone.
 * A local date is `yyyy-MM-dd`, and a local time is `HH:mm`.
 */
import { addDays, differenceInCalendarDays, format, parseISO } from 'date-fns';
import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';

export type Instant = string | Date;

export const LOCAL_DATE_PATTERN = 'yyyy-MM-dd';
export const LOCAL_TIME_PATTERN = 'HH:mm';

export function getLocalDate(instant: Instant, timeZone: string): string {
  return formatInTimeZone(instant, timeZone, LOCAL_DATE_PATTERN);
}

export function getLocalTime(instant: Instant, timeZone: string): string {
  return formatInTimeZone(instant, timeZone, LOCAL_TIME_PATTERN);
}

export function buildInstant(localDate: string, localTime: string, timeZone: string): string {
  return fromZonedTime(`${localDate}T${localTime}`, timeZone).toISOString();
}

/**
 * Returns `localTime` on January 1 in the device's time zone. The year is the current one because
 * Hermes applies today's standard offset to past dates, while the native time picker does not.
 */
export function parseLocalTime(localTime: string): Date {
  return parseISO(`${new Date().getFullYear()}-01-01T${localTime}`);
}

export function addLocalDays(localDate: string, dayCount: number): string {
  return format(addDays(parseISO(localDate), dayCount), LOCAL_DATE_PATTERN);
}

/** Returns the calendar days from `now` to `instant`: 0 for today, -1 for yesterday. */
export function getDayOffset(instant: Instant, now: Date, timeZone: string): number {
  return differenceInCalendarDays(
    parseISO(getLocalDate(instant, timeZone)),
    parseISO(getLocalDate(now, timeZone)),
  );
}
