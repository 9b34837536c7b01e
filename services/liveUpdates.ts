import { httpClient } from '@/services/api/httpClient';
import type { LiveEvent } from '@/types/api';

const CLOSE_CODE_POLICY_VIOLATION = 1008;
const POLL_INTERVAL_MS = 15_000;
const INITIAL_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

interface LiveUpdateHandlers {
  onEvent: (event: LiveEvent) => void;
  /** Called every POLL_INTERVAL_MS while the socket is not ready. */
  onPoll: () => void;
}

/** Keeps the event socket open, reconnecting with backoff. Returns a function that disconnects. */
export function connectLiveUpdates(token: string, handlers: LiveUpdateHandlers): () => void {
  let socket: WebSocket;
  let isReady = false;
  let reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function openSocket() {
    socket = new WebSocket(httpClient.getUri({ url: '/events' }).replace(/^http/, 'ws'));
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => handleEvent(JSON.parse(data));
    socket.onclose = ({ code }) => {
      // The poll gets the 401 that ends a revoked session.
      if (code === CLOSE_CODE_POLICY_VIOLATION) handlers.onPoll();
      scheduleReconnect();
    };
  }

  function handleEvent(event: LiveEvent) {
    isReady = true;
    reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
    handlers.onEvent(event);
  }

  function scheduleReconnect() {
    isReady = false;
    reconnectTimer = setTimeout(openSocket, reconnectDelayMs);
    reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
  }

  const pollTimer = setInterval(() => {
    if (!isReady) handlers.onPoll();
  }, POLL_INTERVAL_MS);
  openSocket();

  return () => {
    clearInterval(pollTimer);
    clearTimeout(reconnectTimer);
    socket.onclose = null;
    socket.close();
  };
}
