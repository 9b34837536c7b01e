import type { Lead } from '@/types/api';

export function buildLead(overrides: Partial<Lead> = {}): Lead {
  return {
    id: 'lead-1',
    name: 'Priya Raman',
    email: 'priya@example.com',
    phone: '(555) 010-0142',
    address: null,
    notes: '',
    answers: [{ label: 'Service', type: 'select', value: 'Deep clean' }],
    summary: 'Deep clean',
    source: 'link',
    utm: null,
    stage: 'new',
    assigneeId: 'owner-1',
    openReminder: null,
    firstResponseAt: null,
    awaitingReplySince: null,
    createdAt: '2027-01-11T11:58:00Z',
    updatedAt: '2027-01-11T11:58:00Z',
    archivedAt: null,
    archiveReason: null,
    deletedAt: null,
    ...overrides,
  };
}

export function buildArchivedLead(): Lead {
  return buildLead({ archivedAt: '2027-01-11T11:59:00Z', archiveReason: 'done' });
}
