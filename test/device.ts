/** Simulates changes of connectivity and app state. */
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const connectionListeners = new Set<(state: object) => void>();
const appStateListeners = new Set<(status: AppStateStatus) => void>();
let connection = { isConnected: true };

export function resetDevice() {
  connection = { isConnected: true };
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  AppState.currentState = 'active';

  jest.mocked(NetInfo.fetch).mockImplementation(async () => connection);
  jest.mocked(NetInfo.addEventListener).mockImplementation((listener) => {
    connectionListeners.add(listener);
    listener(connection);
    return () => connectionListeners.delete(listener);
  });
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
}

export async function setDeviceConnected(isConnected: boolean) {
  connection = { isConnected };
  await act(async () => connectionListeners.forEach((listener) => listener(connection)));
}

export async function setAppState(status: AppStateStatus) {
  AppState.currentState = status;
  await act(async () => appStateListeners.forEach((listener) => listener(status)));
}
