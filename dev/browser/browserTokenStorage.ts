import AsyncStorage from '@react-native-async-storage/async-storage';

import type { TokenStorage } from '@/services/tokenStorage';

const TOKEN_KEY = 'session-token';

export const browserTokenStorage: TokenStorage = {
  loadToken: () => AsyncStorage.getItem(TOKEN_KEY),
  saveToken: (token) => AsyncStorage.setItem(TOKEN_KEY, token),
  deleteToken: () => AsyncStorage.removeItem(TOKEN_KEY),
};
