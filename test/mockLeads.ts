import { buildPage, mockApi } from '@/test/mockApi';
import type { Lead, LeadCounts } from '@/types/api';

/** Mocks the list, count and detail routes from `initialLeads`, and applies PATCH requests. */
export function mockLeads(...initialLeads: Lead[]) {
  const leads = initialLeads.map((lead) => ({ ...lead }));

  mockApi
    .onGet('/leads')
    .reply(({ params }) => [
      200,
      buildPage(leads.filter(({ stage }) => !params.stage || stage === params.stage)),
    ]);
  mockApi.onGet('/leads/counts').reply(() => [200, countLeadsByStage(leads)]);
  for (const lead of leads) {
    mockApi.onGet(`/leads/${lead.id}`).reply(() => [200, lead]);
    mockApi.onPatch(`/leads/${lead.id}`).reply(({ data }) => {
      Object.assign(lead, JSON.parse(data), { updatedAt: new Date().toISOString() });
      return [200, lead];
    });
  }
}

function countLeadsByStage(leads: Lead[]): LeadCounts {
  const counts = { new: 0, contacted: 0, followup: 0, booked: 0 };
  for (const { stage } of leads) counts[stage] += 1;
  return counts;
}
