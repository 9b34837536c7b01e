import type { TokenStorage } from '@/services/tokenStorage';
import { createMockBillingService } from '@/test/fakes/billing';
import { FakeDateTimePicker } from '@/test/fakes/FakeDateTimePicker';
import { createMockPushService } from '@/test/fakes/push';

function createMemoryTokenStorage(initialToken: string | null): TokenStorage {
  let storedToken = initialToken;
  return {
    loadToken: async () => storedToken,
    saveToken: async (token) => {
      storedToken = token;
    },
    deleteToken: async () => {
      storedToken = null;
    },
  };
}

export function createMockServices(token: string | null) {
  return {
    billing: createMockBillingService(),
    push: createMockPushService(),
    tokenStorage: createMemoryTokenStorage(token),
    sharing: { shareText: jest.fn(async () => {}), shareFile: jest.fn(async () => {}) },
    DateTimePicker: FakeDateTimePicker,
  };
}
