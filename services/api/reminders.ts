import { httpClient } from '@/services/api/httpClient';
import type { Reminder, ReminderPage, ReminderQuery, ReminderRequest } from '@/types/api';

export async function fetchReminders(params: ReminderQuery): Promise<ReminderPage> {
  return (await httpClient.get<ReminderPage>('/reminders', { params })).data;
}

export async function setReminder(leadId: string, request: ReminderRequest): Promise<Reminder> {
  return (await httpClient.put<Reminder>(`/leads/${leadId}/reminder`, request)).data;
}

export async function completeReminder(reminderId: string): Promise<Reminder> {
  return (await httpClient.post<Reminder>(`/reminders/${reminderId}/complete`)).data;
}
