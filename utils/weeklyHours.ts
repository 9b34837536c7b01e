import type { WeeklyHours } from '@/types/api';
import { formatLocalTime } from '@/utils/dateFormats';
import { joinDetails } from '@/utils/text';

export interface Weekday {
  key: keyof WeeklyHours;
  name: string;
  shortName: string;
}

/** A start and an end, each `HH:mm`. An interval that lasts until midnight ends at `24:00`. */
export type LocalInterval = string[];

export const WEEKDAYS: Weekday[] = [
  { key: 'mon', name: 'Monday', shortName: 'Mon' },
  { key: 'tue', name: 'Tuesday', shortName: 'Tue' },
  { key: 'wed', name: 'Wednesday', shortName: 'Wed' },
  { key: 'thu', name: 'Thursday', shortName: 'Thu' },
  { key: 'fri', name: 'Friday', shortName: 'Fri' },
  { key: 'sat', name: 'Saturday', shortName: 'Sat' },
  { key: 'sun', name: 'Sunday', shortName: 'Sun' },
];

export const DEFAULT_INTERVAL: LocalInterval = ['09:00', '17:00'];

export const DEFAULT_WEEKLY_HOURS: WeeklyHours = {
  mon: [DEFAULT_INTERVAL],
  tue: [DEFAULT_INTERVAL],
  wed: [DEFAULT_INTERVAL],
  thu: [DEFAULT_INTERVAL],
  fri: [DEFAULT_INTERVAL],
  sat: [],
  sun: [],
};

/** "9:00 AM–5:00 PM" */
export function formatLocalInterval(interval: LocalInterval): string {
  return interval.map(formatLocalTime).join('–');
}

/** "Mon–Fri, 9:00 AM–5:00 PM", or "Mon–Wed, Sat · hours vary" */
export function formatWeeklyHours(hours: WeeklyHours): string {
  const dayTexts = WEEKDAYS.map(({ key }) => hours[key]?.map(formatLocalInterval).join(', '));
  const [firstText, ...otherTexts] = new Set(dayTexts.filter(Boolean));
  if (!firstText) return 'Closed every day';

  const openDays = formatOpenDays(hours);
  return otherTexts.length > 0 ? joinDetails(openDays, 'hours vary') : `${openDays}, ${firstText}`;
}

function formatOpenDays(hours: WeeklyHours): string {
  const runs: string[][] = [[]];
  for (const { key, shortName } of WEEKDAYS) {
    if (hours[key]?.length) runs.at(-1)?.push(shortName);
    else runs.push([]);
  }
  return runs.flatMap((run) => (run.length > 2 ? `${run[0]}–${run.at(-1)}` : run)).join(', ');
}

/** Returns a one-hour interval after `intervals`, or DEFAULT_INTERVAL if none fits before 24:00. */
export function suggestNextInterval(intervals: LocalInterval[]): LocalInterval {
  const startHour = Math.max(...intervals.flat().map((time) => parseInt(time, 10))) + 1;
  if (startHour > 23) return DEFAULT_INTERVAL;
  return [startHour, startHour + 1].map((hour) => `${String(hour).padStart(2, '0')}:00`);
}

export function copyToOpenDays(hours: WeeklyHours, source: Weekday): WeeklyHours {
  return Object.fromEntries(
    WEEKDAYS.map(({ key }) => [key, hours[key]?.length ? hours[source.key] : []]),
  );
}
