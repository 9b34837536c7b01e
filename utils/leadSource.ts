import type { Lead, LeadSource } from '@/types/api';
import { joinDetails } from '@/utils/text';

export const LEAD_SOURCE_LABELS: Record<LeadSource, string> = {
  link: 'Link',
  page: 'Booking page',
  embed: 'Website',
  manual: 'Added by hand',
};

/** "Booking page · google · winter-offer" */
export function formatLeadSource({ source, utm }: Lead): string {
  return joinDetails(LEAD_SOURCE_LABELS[source], utm?.utm_source, utm?.utm_campaign);
}
