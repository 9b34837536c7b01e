/** Query key factories. They share a module because mutations invalidate across domains. */

export const accountQueryKeys = {
  all: ['account'] as const,
};

export const memberQueryKeys = {
  all: ['members'] as const,
};

export const invitationQueryKeys = {
  all: ['invitations'] as const,
  pending: () => [...invitationQueryKeys.all, 'pending'] as const,
  preview: (token: string) => [...invitationQueryKeys.all, 'preview', token] as const,
};

export const subscriptionQueryKeys = {
  all: ['subscription'] as const,
};

export const storeQueryKeys = {
  offer: ['store', 'offer'] as const,
  entitlement: ['store', 'entitlement'] as const,
};

export const formQueryKeys = {
  all: ['form'] as const,
};

export const leadQueryKeys = {
  all: ['leads'] as const,
  lists: () => [...leadQueryKeys.all, 'list'] as const,
  list: (filters: object) => [...leadQueryKeys.lists(), filters] as const,
  counts: () => [...leadQueryKeys.all, 'counts'] as const,
  detail: (leadId: string) => [...leadQueryKeys.all, 'detail', leadId] as const,
  related: (leadId: string) => [...leadQueryKeys.all, 'related', leadId] as const,
  photos: (leadId: string) => [...leadQueryKeys.all, 'photos', leadId] as const,
};

export const reminderQueryKeys = {
  all: ['reminders'] as const,
  list: () => [...reminderQueryKeys.all, 'list'] as const,
  schedulable: () => [...reminderQueryKeys.all, 'schedulable'] as const,
};

export const sendQueueQueryKeys = {
  entries: (userId: string | undefined) => ['sendQueue', userId] as const,
};

export const conversationQueryKeys = {
  all: ['conversations'] as const,
  list: (filters: object) => [...conversationQueryKeys.all, 'list', filters] as const,
  unreadCount: () => [...conversationQueryKeys.all, 'unreadCount'] as const,
};

export const messageQueryKeys = {
  all: ['messages'] as const,
  thread: (leadId: string) => [...messageQueryKeys.all, 'thread', leadId] as const,
  fullText: (messageId: string) => [...messageQueryKeys.all, 'fullText', messageId] as const,
};

export const messageTemplateQueryKeys = {
  all: ['messageTemplates'] as const,
};

export const bookingQueryKeys = {
  all: ['bookings'] as const,
  lists: () => [...bookingQueryKeys.all, 'list'] as const,
  list: (filters: object) => [...bookingQueryKeys.lists(), filters] as const,
  detail: (bookingId: string) => [...bookingQueryKeys.all, 'detail', bookingId] as const,
};

export const slotQueryKeys = {
  all: ['slots'] as const,
  list: (memberId: string, filters: object) => [...slotQueryKeys.all, memberId, filters] as const,
};

export const timeOffQueryKeys = {
  list: (memberId: string) => ['timeOff', memberId] as const,
};

export const calendarQueryKeys = {
  all: ['calendar'] as const,
};

export const notificationQueryKeys = {
  all: ['notifications'] as const,
  permission: ['notificationPermission'] as const,
};

export const insightQueryKeys = {
  all: ['insights'] as const,
  period: (dayCount: number) => [...insightQueryKeys.all, dayCount] as const,
};

export const timeZoneQueryKeys = {
  all: ['timeZones'] as const,
};
