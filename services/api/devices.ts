import { httpClient } from '@/services/api/httpClient';
import type { Notification, NotificationPage, ReceiptRequest } from '@/types/api';

const MAX_PAGE_SIZE = 100;

export async function registerDevice(installationId: string): Promise<void> {
  await httpClient.put(`/devices/${installationId}`);
}

export async function fetchPendingNotifications(installationId: string): Promise<Notification[]> {
  const url = `/devices/${installationId}/notifications`;
  const params = { limit: MAX_PAGE_SIZE };
  return (await httpClient.get<NotificationPage>(url, { params })).data.items;
}

export async function sendReceipts(installationId: string, request: ReceiptRequest): Promise<void> {
  await httpClient.post(`/devices/${installationId}/receipts`, request);
}
