import { addMinutes, differenceInMinutes } from 'date-fns';

import type { Booking } from '@/types/api';
import { getDayRange } from '@/utils/calendarDates';

const DEFAULT_FIRST_HOUR = 9;
const DEFAULT_LAST_HOUR = 17;
const MIN_ENTRY_MINUTES = 15;

/** Minutes count real time from the start of the day. */
export interface TimelineEntry {
  booking: Booking;
  startMinute: number;
  endMinute: number;
  columnIndex: number;
  columnCount: number;
}

interface TimelineLayout {
  dayStart: string;
  startMinute: number;
  endMinute: number;
  hourMarks: { minute: number; instant: Date }[];
  entries: TimelineEntry[];
}

/** Lays out the `bookings` of `localDate`, which are sorted by start, between whole hours. */
export function computeTimelineLayout(
  bookings: Booking[],
  localDate: string,
  timeZone: string,
): TimelineLayout {
  const day = getDayRange(localDate, timeZone);
  const dayMinutes = differenceInMinutes(day.end, day.start);
  const entries = bookings.map((booking) => {
    const startMinute = Math.max(differenceInMinutes(booking.start, day.start), 0);
    const clippedEnd = Math.min(differenceInMinutes(booking.end, day.start), dayMinutes);
    const endMinute = Math.max(clippedEnd, startMinute + MIN_ENTRY_MINUTES);
    return { booking, startMinute, endMinute, columnIndex: 0, columnCount: 1 };
  });

  const firstHour = Math.min(
    DEFAULT_FIRST_HOUR,
    ...entries.map(({ startMinute }) => Math.floor(startMinute / 60)),
  );
  const lastHour = Math.max(
    DEFAULT_LAST_HOUR,
    ...entries.map(({ endMinute }) => Math.ceil(endMinute / 60)),
  );
  const hourMarks = Array.from({ length: lastHour - firstHour + 1 }, (_, index) => {
    const minute = (firstHour + index) * 60;
    return { minute, instant: addMinutes(day.start, minute) };
  });

  return {
    dayStart: day.start,
    startMinute: firstHour * 60,
    endMinute: lastHour * 60,
    hourMarks,
    entries: groupOverlappingEntries(entries).flatMap(assignColumns),
  };
}

function groupOverlappingEntries(entries: TimelineEntry[]): TimelineEntry[][] {
  const groups: TimelineEntry[][] = [];
  for (const entry of entries) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.some(({ endMinute }) => endMinute > entry.startMinute)) lastGroup.push(entry);
    else groups.push([entry]);
  }
  return groups;
}

/** Puts each entry in the leftmost column that is free at its start. */
function assignColumns(group: TimelineEntry[]): TimelineEntry[] {
  const columnEnds: number[] = [];
  const entries = group.map((entry) => {
    const freeIndex = columnEnds.findIndex((endMinute) => endMinute <= entry.startMinute);
    const columnIndex = freeIndex === -1 ? columnEnds.length : freeIndex;
    columnEnds[columnIndex] = entry.endMinute;
    return { ...entry, columnIndex };
  });
  return entries.map((entry) => ({ ...entry, columnCount: columnEnds.length }));
}
