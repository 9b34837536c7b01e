import { differenceInMinutes, format, parseISO } from 'date-fns';
import { formatInTimeZone } from 'date-fns-tz';
import { getCalendars } from 'expo-localization';

import { getDayOffset, getLocalTime, parseLocalTime, type Instant } from '@/utils/localDates';
import { formatCount } from '@/utils/text';

const DAY_PATTERN = 'EEE, MMM d';
const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
const MINUTES_PER_DAY = 24 * 60;

/** Formats `HH:mm` with the device's 12 or 24 hour clock. */
export function formatLocalTime(localTime: string): string {
  const pattern = getCalendars()[0].uses24hourClock ? 'HH:mm' : 'h:mm a';
  return format(parseLocalTime(localTime), pattern);
}

export function formatLocalDate(localDate: string, pattern = DAY_PATTERN): string {
  return format(parseISO(localDate), pattern);
}

/** "9:00 AM" */
export function formatClockTime(instant: Instant, timeZone: string): string {
  return formatLocalTime(getLocalTime(instant, timeZone));
}

/** "9:00–10:00 AM", or "11:00 AM–1:00 PM" */
export function formatTimeRange(start: Instant, end: Instant, timeZone: string): string {
  const startText = formatClockTime(start, timeZone);
  const endText = formatClockTime(end, timeZone);
  const [startDigits, startPeriod] = startText.split(' ');
  return `${startPeriod && endText.endsWith(startPeriod) ? startDigits : startText}–${endText}`;
}

/** "Wed, Jan 13" */
export function formatDay(instant: Instant, timeZone: string): string {
  return formatInTimeZone(instant, timeZone, DAY_PATTERN);
}

/** "Jan 13, 2027" */
export function formatFullDate(instant: Instant, timeZone: string): string {
  return formatInTimeZone(instant, timeZone, 'MMM d, yyyy');
}

/** "Today", "Wed, Jan 13", or the full date when it is over half a year away. */
export function formatRelativeDay(instant: Instant, now: Date, timeZone: string): string {
  const dayOffset = getDayOffset(instant, now, timeZone);
  if (Math.abs(dayOffset) > 182) return formatFullDate(instant, timeZone);
  return RELATIVE_DAY_NAMES[dayOffset] ?? formatDay(instant, timeZone);
}

/** "Today at 9:00 AM", or "Wed, Jan 13 at 9:00 AM" */
export function formatDayAndTime(instant: Instant, now: Date, timeZone: string): string {
  return `${formatRelativeDay(instant, now, timeZone)} at ${formatClockTime(instant, timeZone)}`;
}

/** "38 min", "3 h" or "2 d" */
export function formatShortDuration(minutes: number): string {
  if (minutes < 60) return `${minutes} min`;
  if (minutes < MINUTES_PER_DAY) return `${Math.floor(minutes / 60)} h`;
  return `${Math.floor(minutes / MINUTES_PER_DAY)} d`;
}

export function formatAge(instant: Instant, now: Date): string {
  const minutes = differenceInMinutes(now, instant);
  return minutes < 1 ? 'Just now' : formatShortDuration(minutes);
}

/** "45 min", "1 hour" or "2 hours 30 min" */
export function formatDurationMinutes(durationMinutes: number): string {
  const hours = Math.floor(durationMinutes / 60);
  const minutes = durationMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return formatCount(hours, 'hour') + (minutes > 0 ? ` ${minutes} min` : '');
}
