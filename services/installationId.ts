import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

const STORAGE_KEY = 'installation-id';

/** Returns the random id of this app installation, generating it on first use. */
export async function getInstallationId(): Promise<string> {
  const storedId = await AsyncStorage.getItem(STORAGE_KEY);
  if (storedId) return storedId;

  const installationId = randomUUID();
  await AsyncStorage.setItem(STORAGE_KEY, installationId);
  return installationId;
}
