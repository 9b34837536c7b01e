import type { ChoiceOption } from '@/types/choice';
import { formatDurationMinutes } from '@/utils/dateFormats';

const COMMON_DURATIONS_MINUTES = [15, 30, 45, 60, 90, 120, 150, 180, 240, 300, 360, 480, 600, 720];

/** Returns the common booking durations, together with `extraMinutes`, shortest first. */
export function buildDurationOptions(...extraMinutes: number[]): ChoiceOption<number>[] {
  return [...new Set([...COMMON_DURATIONS_MINUTES, ...extraMinutes])]
    .sort((first, second) => first - second)
    .map((value) => ({ value, label: formatDurationMinutes(value) }));
}
