import type { Tone } from '@/constants/theme';
import type { Stage } from '@/types/api';
import type { IconName } from '@/types/icon';

export const STAGES: Stage[] = ['new', 'contacted', 'followup', 'booked'];

export const STAGE_APPEARANCE: Record<Stage, { label: string; icon: IconName; tone: Tone }> = {
  new: { label: 'New', icon: 'sparkles', tone: 'info' },
  contacted: { label: 'Contacted', icon: 'chatbubble-ellipses', tone: 'progress' },
  followup: { label: 'Follow-up', icon: 'alarm', tone: 'warning' },
  booked: { label: 'Booked', icon: 'checkmark-circle', tone: 'success' },
};
