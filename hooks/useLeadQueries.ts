/** Lead queries. Their data shows queued stage changes as if the server had accepted them. */
import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';

import { findCachedLead, updateStageCounts, updateStageList } from '@/hooks/leadCache';
import { leadQueryKeys } from '@/hooks/queryKeys';
import { flattenPages, usePagedQuery, type PagedData } from '@/hooks/usePagedQuery';
import { useQueuedStages } from '@/hooks/useSendQueue';
import {
  fetchLead,
  fetchLeadCounts,
  fetchLeads,
  fetchRelatedLeads,
  fetchRequestPhotos,
} from '@/services/api/leads';
import type { Lead, LeadQuery, Stage } from '@/types/api';

export type LeadFilters = Omit<LeadQuery, 'cursor' | 'limit'>;

export function getLeadListOptions(filters: LeadFilters) {
  return {
    queryKey: leadQueryKeys.list(filters),
    fetchPage: (cursor?: string) => fetchLeads({ ...filters, cursor }),
  };
}

export function getLeadOptions(leadId: string) {
  return { queryKey: leadQueryKeys.detail(leadId), queryFn: () => fetchLead(leadId) };
}

/** Starts from the copy in any cached list, so that the lead also opens offline. */
export function useLead(leadId: string) {
  const queryClient = useQueryClient();
  const queuedStages = useQueuedStages();

  return useQuery({
    ...getLeadOptions(leadId),
    initialData: () => findCachedLead(queryClient, leadId),
    initialDataUpdatedAt: 0,
    select: (lead) => applyQueuedStage(findCachedLead(queryClient, leadId) ?? lead, queuedStages),
  });
}

export function useLeads(filters: LeadFilters) {
  const queryClient = useQueryClient();
  const queuedStages = useQueuedStages();

  function selectLeads(fetchedList: PagedData<Lead>): Lead[] {
    const listStage = filters.stage;
    if (!listStage) {
      return flattenPages(fetchedList).map((lead) => applyQueuedStage(lead, queuedStages));
    }
    return flattenPages(
      listQueuedMoves(queryClient, queuedStages).reduce(
        (list, { lead, stage }) => updateStageList(list, listStage, { ...lead, stage }),
        fetchedList,
      ),
    );
  }

  return usePagedQuery({
    ...getLeadListOptions(filters),
    placeholderData: filters.search ? keepPreviousData : undefined,
    select: selectLeads,
  });
}

export function useLeadCounts() {
  const queryClient = useQueryClient();
  const queuedStages = useQueuedStages();

  return useQuery({
    queryKey: leadQueryKeys.counts(),
    queryFn: fetchLeadCounts,
    select: (fetchedCounts) =>
      listQueuedMoves(queryClient, queuedStages).reduce(
        (counts, { lead, stage }) => updateStageCounts(counts, lead, stage),
        fetchedCounts,
      ),
  });
}

function applyQueuedStage(lead: Lead, queuedStages: Map<string, Stage>): Lead {
  return { ...lead, stage: queuedStages.get(lead.id) ?? lead.stage };
}

/** Pairs each queued stage with the cached lead, which has the last stage known to the server. */
function listQueuedMoves(queryClient: QueryClient, queuedStages: Map<string, Stage>) {
  return [...queuedStages].flatMap(([leadId, stage]) => {
    const lead = findCachedLead(queryClient, leadId);
    return lead ? [{ lead, stage }] : [];
  });
}

export function useRelatedLeads(leadId: string) {
  return useQuery({
    queryKey: leadQueryKeys.related(leadId),
    queryFn: () => fetchRelatedLeads(leadId),
  });
}

export function useRequestPhotos(leadId: string) {
  return useQuery({
    queryKey: leadQueryKeys.photos(leadId),
    queryFn: () => fetchRequestPhotos(leadId),
  });
}
