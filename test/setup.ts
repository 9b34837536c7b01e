import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

import { FROZEN_TIME } from '@/test/clock';
import { resetDevice } from '@/test/device';
import { FakeWebSocket } from '@/test/fakes/FakeWebSocket';
import { mockApi } from '@/test/mockApi';

configure({ asyncUtilTimeout: 5_000 });
notifyManager.setNotifyFunction((notifyObservers) => act(notifyObservers));
Object.assign(globalThis, { WebSocket: FakeWebSocket });

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
  jest.useFakeTimers({ now: FROZEN_TIME, doNotFake: ['nextTick', 'queueMicrotask'] });
  mockApi.reset();
  resetDevice();
  FakeWebSocket.instances = [];
});
