import type { Business } from '@/types/api';
import type { ChoiceOption } from '@/types/choice';
import { formatDurationMinutes } from '@/utils/dateFormats';
import { formatCount } from '@/utils/text';

export type BookingSettings = ReturnType<typeof getBookingSettings>;

export const BUFFER_OPTIONS = buildOptions([0, 10, 15, 20, 30, 45, 60, 90, 120], formatBuffer);
export const NOTICE_OPTIONS = buildOptions([0, 1, 2, 4, 12, 24, 48, 72, 168], formatNotice);
export const WINDOW_OPTIONS = buildOptions([3, 7, 14, 21, 28, 42, 56], formatDayCount);

export function getBookingSettings(business: Business) {
  return {
    slotMinutes: business.slotMinutes,
    bufferMinutes: business.bufferMinutes,
    isSelfBookingEnabled: business.isSelfBookingEnabled,
    selfBookingTitle: business.selfBookingTitle,
    selfBookingDurationMinutes: business.selfBookingDurationMinutes,
    minimumNoticeHours: business.minimumNoticeHours,
    bookingWindowDays: business.bookingWindowDays,
  };
}

function buildOptions(
  values: number[],
  formatLabel: (value: number) => string,
): ChoiceOption<number>[] {
  return values.map((value) => ({ value, label: formatLabel(value) }));
}

function formatBuffer(minutes: number): string {
  return minutes === 0 ? 'None' : formatDurationMinutes(minutes);
}

function formatNotice(hours: number): string {
  if (hours === 0) return 'None';
  return hours < 24 ? formatCount(hours, 'hour') : formatDayCount(hours / 24);
}

function formatDayCount(dayCount: number): string {
  return dayCount < 7 ? formatCount(dayCount, 'day') : formatCount(dayCount / 7, 'week');
}
