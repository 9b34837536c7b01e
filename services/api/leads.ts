import { httpClient } from '@/services/api/httpClient';
import type {
  ArchiveLeadRequest,
  Attachment,
  CreateLeadRequest,
  Lead,
  LeadCounts,
  LeadPage,
  LeadQuery,
  RequestPhotoPage,
  UpdateLeadRequest,
} from '@/types/api';

export async function fetchLeads(query: LeadQuery): Promise<LeadPage> {
  return (await httpClient.get<LeadPage>('/leads', { params: query })).data;
}

export async function fetchLeadCounts(): Promise<LeadCounts> {
  return (await httpClient.get<LeadCounts>('/leads/counts')).data;
}

export async function fetchLead(leadId: string): Promise<Lead> {
  return (await httpClient.get<Lead>(`/leads/${leadId}`)).data;
}

export async function fetchRelatedLeads(leadId: string): Promise<Lead[]> {
  return (await httpClient.get<LeadPage>(`/leads/${leadId}/related`)).data.items;
}

export async function createLead(request: CreateLeadRequest): Promise<Lead> {
  return (await httpClient.post<Lead>('/leads', request)).data;
}

export async function updateLead(leadId: string, request: UpdateLeadRequest): Promise<Lead> {
  return (await httpClient.patch<Lead>(`/leads/${leadId}`, request)).data;
}

export async function archiveLead(leadId: string, request: ArchiveLeadRequest): Promise<Lead> {
  return (await httpClient.post<Lead>(`/leads/${leadId}/archive`, request)).data;
}

export async function unarchiveLead(leadId: string): Promise<Lead> {
  return (await httpClient.post<Lead>(`/leads/${leadId}/unarchive`)).data;
}

export async function deleteLead(leadId: string): Promise<void> {
  await httpClient.delete(`/leads/${leadId}`);
}

export async function restoreLead(leadId: string): Promise<Lead> {
  return (await httpClient.post<Lead>(`/leads/${leadId}/restore`)).data;
}

export async function fetchRequestPhotos(leadId: string): Promise<Attachment[]> {
  return (await httpClient.get<RequestPhotoPage>(`/leads/${leadId}/photos`)).data.items;
}
