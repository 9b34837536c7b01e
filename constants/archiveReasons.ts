import type { Tone } from '@/constants/theme';
import type { ArchiveReason } from '@/types/api';
import type { IconName } from '@/types/icon';

export const ARCHIVE_REASONS: ArchiveReason[] = ['done', 'lost', 'spam'];

export const ARCHIVE_REASON_APPEARANCE: Record<
  ArchiveReason,
  { label: string; description: string; icon: IconName; tone: Tone }
> = {
  done: {
    label: 'Done',
    description: 'The job is finished',
    icon: 'checkmark-done',
    tone: 'success',
  },
  lost: {
    label: 'Lost',
    description: "They aren't going ahead",
    icon: 'close-circle-outline',
    tone: 'neutral',
  },
  spam: { label: 'Spam', description: 'Not a real request', icon: 'ban-outline', tone: 'warning' },
};
