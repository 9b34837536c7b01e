import { buildStaff } from '@/test/factories/account';
import type { Invitation, Member } from '@/types/api';

export function buildInvitation(): Invitation {
  return {
    id: 'invited-1',
    email: 'mina@example.com',
    businessName: 'Maple Cleaning Co.',
    ownerName: 'Dana Reyes',
  };
}

export function buildInvitedMember(overrides: Partial<Member> = {}): Member {
  return buildStaff({
    id: 'invited-1',
    name: 'mina',
    email: 'mina@example.com',
    status: 'invited',
    invitationExpiresAt: '2027-01-18T12:00:00Z',
    ...overrides,
  });
}
