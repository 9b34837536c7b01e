import { buildLead } from '@/test/factories/leads';
import type { Notification, Reminder, ReminderWithLead } from '@/types/api';

/** Defaults to a reminder that is due in two hours, at 09:00 local time. */
export function buildReminder(
  overrides: Partial<Reminder> = {},
  lead = buildLead(),
): ReminderWithLead {
  const reminder = {
    id: 'reminder-1',
    leadId: lead.id,
    memberId: lead.assigneeId,
    dueAt: '2027-01-11T14:00:00Z',
    done: false,
    ...overrides,
  };
  return { ...reminder, lead: { ...lead, openReminder: reminder } };
}

export function buildNotification(overrides: Partial<Notification> = {}): Notification {
  return {
    id: 'notification-1',
    kind: 'new_lead',
    title: 'New request from Priya Raman',
    body: 'Deep clean',
    leadId: 'lead-1',
    bookingId: null,
    createdAt: '2027-01-11T11:58:00Z',
    ...overrides,
  };
}
