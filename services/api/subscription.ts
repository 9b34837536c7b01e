import { httpClient } from '@/services/api/httpClient';
import type { BillingConfiguration, PurchaseRequest, Subscription } from '@/types/api';

export async function fetchSubscription(): Promise<Subscription> {
  return (await httpClient.get<Subscription>('/subscription')).data;
}

export async function fetchBillingConfiguration(): Promise<BillingConfiguration> {
  return (await httpClient.get<BillingConfiguration>('/subscription/configuration')).data;
}

export async function startTrial(): Promise<Subscription> {
  return (await httpClient.post<Subscription>('/subscription/trial')).data;
}

export async function claimPurchase(request: PurchaseRequest): Promise<Subscription> {
  return (await httpClient.post<Subscription>('/subscription/purchases', request)).data;
}
