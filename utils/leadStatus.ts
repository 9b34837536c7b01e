import { ARCHIVE_REASON_APPEARANCE } from '@/constants/archiveReasons';
import { STAGE_APPEARANCE } from '@/constants/stages';
import type { Tone } from '@/constants/theme';
import type { Lead } from '@/types/api';
import { joinDetails } from '@/utils/text';

/** Returns the label and tone of the lead's stage, or of its archive reason if it has one. */
export function getLeadStatus({ stage, archiveReason }: Lead): { label: string; tone: Tone } {
  if (archiveReason === null) return STAGE_APPEARANCE[stage];
  const label = joinDetails('Archived', ARCHIVE_REASON_APPEARANCE[archiveReason].label);
  return { label, tone: 'neutral' };
}
