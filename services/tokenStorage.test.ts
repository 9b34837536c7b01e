import AsyncStorage from '@react-native-async-storage/async-storage';

import { secureTokenStorage } from '@/services/tokenStorage';

jest.mock('expo-secure-store', () => {
  const keychain = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => keychain.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => keychain.set(key, value),
    deleteItemAsync: async (key: string) => keychain.delete(key),
  };
});

beforeEach(() => secureTokenStorage.saveToken('saved-token'));

test('loads the saved token', async () => {
  expect(await secureTokenStorage.loadToken()).toBe('saved-token');
});

test('loads null after the token is deleted', async () => {
  await secureTokenStorage.deleteToken();

  expect(await secureTokenStorage.loadToken()).toBeNull();
});

test('ignores the token of an earlier installation', async () => {
  await AsyncStorage.clear();

  expect(await secureTokenStorage.loadToken()).toBeNull();
});
