import type { Account, Business, Member, Timezone, User } from '@/types/api';

const FULL_DAY = [['09:00', '17:00']];

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: 'user-1',
    email: 'dana@example.com',
    isEmailVerified: true,
    hasPassword: true,
    ...overrides,
  };
}

export function buildOwner(overrides: Partial<Member> = {}): Member {
  return {
    id: 'owner-1',
    name: 'Dana Reyes',
    email: 'dana@example.com',
    role: 'owner',
    status: 'active',
    hours: {
      mon: FULL_DAY,
      tue: FULL_DAY,
      wed: FULL_DAY,
      thu: FULL_DAY,
      fri: FULL_DAY,
      sat: [],
      sun: [],
    },
    isReadOnly: false,
    gcalConnected: false,
    calendarStatus: 'disconnected',
    invitationExpiresAt: null,
    ...overrides,
  };
}

export function buildStaff(overrides: Partial<Member> = {}): Member {
  return buildOwner({
    id: 'staff-1',
    name: 'Luis Ortega',
    email: 'luis@example.com',
    role: 'staff',
    ...overrides,
  });
}

export function buildBusiness(overrides: Partial<Business> = {}): Business {
  return {
    id: 'business-1',
    name: 'Maple Cleaning Co.',
    slug: 'maple-cleaning',
    timezone: 'America/New_York',
    timezoneName: 'Eastern Time',
    phone: null,
    privacyPolicyUrl: null,
    gtmId: null,
    plan: 'free',
    proExpiresAt: null,
    isAcknowledgementEnabled: true,
    isPhotoUploadEnabled: false,
    slotMinutes: 60,
    bufferMinutes: 0,
    isSelfBookingEnabled: false,
    selfBookingTitle: 'Quote visit',
    selfBookingDurationMinutes: 60,
    minimumNoticeHours: 24,
    bookingWindowDays: 28,
    createdAt: '2026-11-02T15:00:00Z',
    ...overrides,
  };
}

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return { user: buildUser(), member: buildOwner(), business: buildBusiness(), ...overrides };
}

export const TIME_ZONES: Timezone[] = [
  {
    key: 'Asia/Kolkata',
    aliases: ['Asia/Calcutta'],
    name: 'India Time',
    city: 'Kolkata',
    country: 'India',
  },
  {
    key: 'America/New_York',
    aliases: [],
    name: 'Eastern Time',
    city: 'New York',
    country: 'United States',
  },
  {
    key: 'America/Sao_Paulo',
    aliases: [],
    name: 'Brasilia Time',
    city: 'São Paulo',
    country: 'Brazil',
  },
];
