/** AsyncStorage keys for data that belongs to one user and outlives an expired session. */
import AsyncStorage from '@react-native-async-storage/async-storage';

export function buildUserStorageKey(userId: string, name: string): string {
  return `user:${userId}:${name}`;
}

export async function clearUserStorage(userId: string): Promise<void> {
  const prefix = buildUserStorageKey(userId, '');
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(prefix)));
}
