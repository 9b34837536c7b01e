import type { Answer } from '@/types/api';
import { formatLocalDate } from '@/utils/dateFormats';

export function formatAnswerValue({ type, value }: Answer): string {
  return type === 'date' ? formatLocalDate(value, 'EEE, MMM d, yyyy') : value;
}
