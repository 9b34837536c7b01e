import { addHours, isAfter, roundToNearestMinutes } from 'date-fns';
import { formatInTimeZone } from 'date-fns-tz';

import type { IconName } from '@/types/icon';
import { formatClockTime } from '@/utils/dateFormats';
import { addLocalDays, buildInstant, getDayOffset, getLocalDate } from '@/utils/localDates';

export const DEFAULT_REMINDER_TIME = '09:00';

export type DueStatus = 'overdue' | 'today' | 'upcoming';

interface ReminderPreset {
  label: string;
  icon: IconName;
  dueAt: string;
}

export function getDueStatus(dueAt: string, now: Date, timeZone: string): DueStatus {
  if (!isAfter(dueAt, now)) return 'overdue';
  return getDayOffset(dueAt, now, timeZone) === 0 ? 'today' : 'upcoming';
}

/** "Overdue since Mon", "Due since 9:00 AM", "Today, 4:00 PM" or "Thu, 9:00 AM" */
export function formatDueTime(dueAt: string, now: Date, timeZone: string): string {
  const dayOffset = getDayOffset(dueAt, now, timeZone);
  const time = formatClockTime(dueAt, timeZone);
  if (dayOffset === 0) return isAfter(dueAt, now) ? `Today, ${time}` : `Due since ${time}`;

  const day = formatInTimeZone(dueAt, timeZone, Math.abs(dayOffset) < 7 ? 'EEE' : 'MMM d');
  return dayOffset > 0 ? `${day}, ${time}` : `Overdue since ${day}`;
}

export function listReminderPresets(now: Date, timeZone: string): ReminderPreset[] {
  const today = getLocalDate(now, timeZone);
  const inOneHour = roundToNearestMinutes(addHours(now, 1), { nearestTo: 5 });

  function buildMorningInstant(dayOffset: number) {
    return buildInstant(addLocalDays(today, dayOffset), DEFAULT_REMINDER_TIME, timeZone);
  }

  return [
    { label: 'In an hour', icon: 'time-outline', dueAt: inOneHour.toISOString() },
    { label: 'Tomorrow', icon: 'sunny-outline', dueAt: buildMorningInstant(1) },
    { label: 'In 2 days', icon: 'today-outline', dueAt: buildMorningInstant(2) },
    { label: 'In a week', icon: 'calendar-outline', dueAt: buildMorningInstant(7) },
  ];
}
