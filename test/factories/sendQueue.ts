import type { QueuedMessage, QueuedStageChange } from '@/services/sendQueue';

const ENTRY_DEFAULTS = { leadId: 'lead-1', leadName: 'Priya Raman', failureReason: null };

export function buildQueuedMessage(overrides: Partial<QueuedMessage> = {}): QueuedMessage {
  return {
    ...ENTRY_DEFAULTS,
    type: 'message',
    id: 'queued-message-1',
    body: 'We bring everything.',
    createdAt: '2027-01-11T11:59:00Z',
    ...overrides,
  };
}

export function buildQueuedStageChange(): QueuedStageChange {
  return {
    ...ENTRY_DEFAULTS,
    type: 'stageChange',
    id: 'stage-change-1',
    stage: 'followup',
    lastSeenUpdatedAt: '2027-01-11T11:58:00Z',
  };
}
