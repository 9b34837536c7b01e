import { httpClient } from '@/services/api/httpClient';
import type { MessageTemplate, MessageTemplatePage, MessageTemplateRequest } from '@/types/api';

export async function fetchMessageTemplates(): Promise<MessageTemplate[]> {
  return (await httpClient.get<MessageTemplatePage>('/message-templates')).data.items;
}

export async function createMessageTemplate(request: MessageTemplateRequest): Promise<void> {
  await httpClient.post('/message-templates', request);
}

export async function updateMessageTemplate(
  templateId: string,
  request: MessageTemplateRequest,
): Promise<void> {
  await httpClient.put(`/message-templates/${templateId}`, request);
}

export async function deleteMessageTemplate(templateId: string): Promise<void> {
  await httpClient.delete(`/message-templates/${templateId}`);
}
