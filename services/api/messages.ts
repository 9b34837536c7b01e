import { httpClient } from '@/services/api/httpClient';
import type { Message, MessageFullText, MessagePage, SendMessageRequest } from '@/types/api';

export async function fetchMessages(leadId: string, cursor?: string): Promise<MessagePage> {
  const params = { cursor };
  return (await httpClient.get<MessagePage>(`/leads/${leadId}/messages`, { params })).data;
}

export async function sendMessage(leadId: string, request: SendMessageRequest): Promise<Message> {
  return (await httpClient.post<Message>(`/leads/${leadId}/messages`, request)).data;
}

export async function retryMessageDelivery(messageId: string): Promise<Message> {
  return (await httpClient.post<Message>(`/messages/${messageId}/retry`)).data;
}

export async function fetchMessageFullText(messageId: string): Promise<MessageFullText> {
  return (await httpClient.get<MessageFullText>(`/messages/${messageId}/full-text`)).data;
}
