import { useQuery } from '@tanstack/react-query';
import { differenceInCalendarDays, parseISO } from 'date-fns';
import { useState } from 'react';

import { useTimeZone } from '@/context/MembershipContext';
import { slotQueryKeys } from '@/hooks/queryKeys';
import { useToday } from '@/hooks/useToday';
import { fetchSlots } from '@/services/api/bookings';
import { filterByDate, getWeekStart } from '@/utils/calendarDates';
import { addLocalDays, getLocalDate } from '@/utils/localDates';

const DAYS_PER_REQUEST = 28;

export interface SelectedTime {
  start: string;
  /** True for a time that was entered through "Other time" instead of chosen from the slots. */
  allowOutsideHours: boolean;
}

interface SlotChoice {
  memberId: string;
  durationMinutes: number;
  /** Defaults to the first date that has a slot. */
  date?: string;
  time?: SelectedTime;
}

export type SlotSelection = ReturnType<typeof useSlotSelection>;

/** Holds the member, duration, date and time of a booking being made, and loads their slots. */
export function useSlotSelection(initialChoice: SlotChoice, excludeBookingId?: string) {
  const timeZone = useTimeZone();
  const today = useToday();
  const [choice, setChoice] = useState(initialChoice);
  const { memberId, durationMinutes, time } = choice;

  const filters = {
    ...getRequestDates(choice.date ?? today, today),
    durationMinutes,
    excludeBookingId,
  };
  const query = useQuery({
    queryKey: slotQueryKeys.list(memberId, filters),
    queryFn: () => fetchSlots(memberId, filters),
    staleTime: 0,
  });

  const slots = query.data ?? [];
  const date = choice.date ?? (slots[0] ? getLocalDate(slots[0].start, timeZone) : today);
  const daySlots = filterByDate(slots, date, timeZone);
  const isSlotTaken =
    time !== undefined &&
    !time.allowOutsideHours &&
    !daySlots.some(({ start }) => start === time.start);

  /** Any change other than a new time clears the selected time. */
  function updateChoice(changes: Partial<SlotChoice>) {
    setChoice({ ...choice, time: undefined, ...changes });
  }

  return {
    query,
    slots,
    daySlots,
    memberId,
    durationMinutes,
    date,
    time: isSlotTaken ? undefined : time,
    isSlotTaken,
    setMemberId: (value: string) => updateChoice({ memberId: value }),
    setDurationMinutes: (value: number) => updateChoice({ durationMinutes: value }),
    setDate: (value: string) => updateChoice({ date: value }),
    setTime: (value: SelectedTime) => updateChoice({ date, time: value }),
  };
}

/** Returns the block of DAYS_PER_REQUEST days, counted from this week, that contains `date`. */
function getRequestDates(date: string, today: string) {
  const weekStart = getWeekStart(today);
  const dayOffset = differenceInCalendarDays(parseISO(date), parseISO(weekStart));
  const blockIndex = Math.floor(dayOffset / DAYS_PER_REQUEST);
  const startDate = addLocalDays(weekStart, blockIndex * DAYS_PER_REQUEST);
  return { startDate, endDate: addLocalDays(startDate, DAYS_PER_REQUEST - 1) };
}
