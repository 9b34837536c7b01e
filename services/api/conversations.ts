import { httpClient } from '@/services/api/httpClient';
import type { ConversationPage, ConversationQuery, UnreadCount } from '@/types/api';

export async function fetchConversations(params: ConversationQuery): Promise<ConversationPage> {
  return (await httpClient.get<ConversationPage>('/conversations', { params })).data;
}

export async function fetchUnreadCount(): Promise<number> {
  return (await httpClient.get<UnreadCount>('/conversations/unread-count')).data.count;
}

export async function markConversationRead(leadId: string): Promise<void> {
  await httpClient.post(`/leads/${leadId}/messages/read`);
}
