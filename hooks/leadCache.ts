/** Reads and updates the copies of a lead that several cached queries hold. */
import type { QueryClient } from '@tanstack/react-query';
import { compareDesc, isAfter } from 'date-fns';

import { STAGES } from '@/constants/stages';
import { leadQueryKeys, reminderQueryKeys } from '@/hooks/queryKeys';
import { getCachedItems, type PagedData } from '@/hooks/usePagedQuery';
import type { Lead, LeadCounts, ReminderWithLead, Stage } from '@/types/api';

/** Returns the most recently updated copy of the lead. On a tie, its own query's copy wins. */
export function findCachedLead(queryClient: QueryClient, leadId: string): Lead | undefined {
  const leads = [
    queryClient.getQueryData<Lead>(leadQueryKeys.detail(leadId)),
    ...getCachedItems<Lead>(queryClient, leadQueryKeys.lists()),
    ...getCachedItems<ReminderWithLead>(queryClient, reminderQueryKeys.all).map(({ lead }) => lead),
  ];
  return leads
    .filter((lead): lead is Lead => lead?.id === leadId)
    .sort((first, second) => compareDesc(first.updatedAt, second.updatedAt))[0];
}

/** Returns the list of `listStage`, in which `lead` appears only if it is in that stage. */
export function updateStageList(
  list: PagedData<Lead>,
  listStage: Stage,
  lead: Lead,
): PagedData<Lead> {
  const isListed = lead.stage === listStage && isInPipeline(lead);
  const pages = list.pages.map((page, pageIndex) => {
    const otherLeads = page.items.filter(({ id }) => id !== lead.id);
    return {
      ...page,
      items: isListed && pageIndex === 0 ? sortNewestFirst([lead, ...otherLeads]) : otherLeads,
    };
  });
  return { ...list, pages };
}

/** Returns `counts` after `lead` has moved from its stage to `stage`. */
export function updateStageCounts(counts: LeadCounts, lead: Lead, stage: Stage): LeadCounts {
  if (lead.stage === stage || !isInPipeline(lead)) return counts;
  return {
    ...counts,
    [lead.stage]: Math.max(counts[lead.stage] - 1, 0),
    [stage]: counts[stage] + 1,
  };
}

/** Caches the response to a stage change, unless the cache already has a newer copy. */
export function cacheMovedLead(queryClient: QueryClient, lead: Lead): void {
  const cachedLead = findCachedLead(queryClient, lead.id);
  if (!cachedLead || isAfter(cachedLead.updatedAt, lead.updatedAt)) return;

  queryClient.setQueryData(leadQueryKeys.detail(lead.id), lead);
  queryClient.setQueryData<LeadCounts>(
    leadQueryKeys.counts(),
    (counts) => counts && updateStageCounts(counts, cachedLead, lead.stage),
  );
  for (const stage of STAGES) {
    queryClient.setQueryData<PagedData<Lead>>(
      leadQueryKeys.list({ stage }),
      (list) => list && updateStageList(list, stage, lead),
    );
  }
}

function isInPipeline(lead: Lead): boolean {
  return lead.archivedAt === null && lead.deletedAt === null;
}

function sortNewestFirst(leads: Lead[]): Lead[] {
  return [...leads].sort((first, second) => compareDesc(first.createdAt, second.createdAt));
}
