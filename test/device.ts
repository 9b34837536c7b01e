/** Simulates the platform, connectivity, app state and incoming links. */
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { AppState, Linking, Platform, type AppStateStatus } from 'react-native';

const connectionListeners = new Set<(state: object) => void>();
const appStateListeners = new Set<(status: AppStateStatus) => void>();
const linkListeners = new Set<(event: { url: string }) => void>();
let connection = { isConnected: true };
let lastLinkUrl: string | null = null;

export function resetDevice() {
  connection = { isConnected: true };
  lastLinkUrl = null;
  setPlatform('ios');
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  AppState.currentState = 'active';

  jest.mocked(NetInfo.addEventListener).mockImplementation((listener) => {
    connectionListeners.add(listener);
    listener(connection);
    return () => connectionListeners.delete(listener);
  });
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  jest.mocked(Linking.addEventListener).mockImplementation((_type, listener) => {
    linkListeners.add(listener);
    return { remove: () => linkListeners.delete(listener) };
  });
  jest.mocked(getLinkingURL).mockImplementation(() => lastLinkUrl);
  jest.mocked(clearInitialURL).mockImplementation(() => (lastLinkUrl = null));
}

export function setPlatform(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
}

export async function setDeviceConnected(isConnected: boolean) {
  connection = { isConnected };
  await act(async () => connectionListeners.forEach((listener) => listener(connection)));
}

export async function setAppState(status: AppStateStatus) {
  AppState.currentState = status;
  await act(async () => appStateListeners.forEach((listener) => listener(status)));
}

/** Delivers a link to the running app. Before a render, it is the link that launches the app. */
export async function emitLink(path: string) {
  const url = `porchlight://${path}`;
  lastLinkUrl = url;
  await act(async () => linkListeners.forEach((listener) => listener({ url })));
}
