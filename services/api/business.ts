import { httpClient } from '@/services/api/httpClient';
import type {
  Business,
  CreateBusinessRequest,
  Timezone,
  TimezonePage,
  UpdateBusinessRequest,
} from '@/types/api';

export async function createBusiness(request: CreateBusinessRequest): Promise<Business> {
  return (await httpClient.post<Business>('/business', request)).data;
}

export async function updateBusiness(request: UpdateBusinessRequest): Promise<Business> {
  return (await httpClient.patch<Business>('/business', request)).data;
}

export async function fetchTimeZones(): Promise<Timezone[]> {
  return (await httpClient.get<TimezonePage>('/timezones')).data.items;
}
