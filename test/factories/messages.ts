import { buildLead } from '@/test/factories/leads';
import type {
  Attachment,
  Conversation,
  Message,
  MessageSummary,
  MessageTemplate,
} from '@/types/api';

export function buildMessage(overrides: Partial<Message> = {}): Message {
  return {
    id: 'message-1',
    leadId: 'lead-1',
    direction: 'out',
    body: 'Would Wednesday suit?',
    status: 'sent',
    read: true,
    sentAt: '2027-01-11T11:59:00Z',
    author: { id: 'owner-1', name: 'Dana Reyes' },
    failureReason: null,
    senderAddress: null,
    isAutomatic: false,
    hasFullText: false,
    attachments: [],
    ...overrides,
  };
}

export function buildReply(overrides: Partial<Message> = {}): Message {
  return buildMessage({
    id: 'reply-1',
    direction: 'in',
    body: 'Wednesday works.',
    status: 'received',
    author: null,
    senderAddress: 'priya@example.com',
    ...overrides,
  });
}

export function summarizeMessage(message: Message): MessageSummary {
  return { ...message, preview: message.body };
}

export function buildConversation(overrides: Partial<Conversation> = {}): Conversation {
  const { id, name, stage, updatedAt } = buildLead();
  return {
    id,
    lead: { id, name, stage, updatedAt },
    lastMessage: summarizeMessage(buildReply()),
    isUnread: false,
    ...overrides,
  };
}

export function buildAttachment(overrides: Partial<Attachment> = {}): Attachment {
  return {
    id: 'attachment-1',
    filename: 'oven.jpg',
    contentType: 'image/jpeg',
    sizeBytes: 240_000,
    isImage: true,
    ...overrides,
  };
}

export function buildMessageTemplate(overrides: Partial<MessageTemplate> = {}): MessageTemplate {
  return { id: 'template-1', title: 'Prices', body: 'Hi {first name}, it is $240.', ...overrides };
}
