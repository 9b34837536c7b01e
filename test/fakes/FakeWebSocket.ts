import { act } from '@testing-library/react-native';

import type { LiveEvent } from '@/types/api';

export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  onopen?: () => void;
  onmessage?: (message: { data: string }) => void;
  onclose?: ((event: { code: number }) => void) | null;
  send = jest.fn();
  close = jest.fn();

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }
}

export function getLatestSocket() {
  return FakeWebSocket.instances.at(-1)!;
}

export async function emitLiveEvent(event: LiveEvent) {
  await act(async () => getLatestSocket().onmessage?.({ data: JSON.stringify(event) }));
}
