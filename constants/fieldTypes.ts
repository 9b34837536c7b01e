import type { FieldType } from '@/types/api';
import type { ChoiceOption } from '@/types/choice';
import type { IconName } from '@/types/icon';

export const FIELD_TYPES: Record<FieldType, ChoiceOption<FieldType> & { icon: IconName }> = {
  text: { value: 'text', label: 'Short text', icon: 'text-outline' },
  longtext: { value: 'longtext', label: 'Long text', icon: 'reader-outline' },
  select: { value: 'select', label: 'List of choices', icon: 'list-outline' },
  date: { value: 'date', label: 'Date', icon: 'calendar-outline' },
};
