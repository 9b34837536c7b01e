import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

export interface TokenStorage {
  loadToken: () => Promise<string | null>;
  saveToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}

const TOKEN_KEY = 'session-token';

// Uninstalling clears AsyncStorage but not the iOS keychain. A token without this flag belongs to
// an earlier installation.
const HAS_SAVED_TOKEN_KEY = 'has-saved-session-token';
// The background task reads the token while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStorage: TokenStorage = {
  async loadToken() {
    const hasSavedToken = (await AsyncStorage.getItem(HAS_SAVED_TOKEN_KEY)) !== null;
    return hasSavedToken ? SecureStore.getItemAsync(TOKEN_KEY, OPTIONS) : null;
  },

  async saveToken(token) {
    await SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS);
    await AsyncStorage.setItem(HAS_SAVED_TOKEN_KEY, 'true');
  },

  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
};
