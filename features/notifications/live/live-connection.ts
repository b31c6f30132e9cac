import type { LiveEvent, LiveTopic } from '@/shared/api';
import type { LiveSocket, Services } from '@/shared/services';

export const CLOSE_CODE_UNAUTHORIZED = 4401;
export const CLOSE_CODE_SUSPENDED = 4403;

/** Topics that arrive within this interval are reported together. */
export const COALESCING_INTERVAL_MS = 250;

const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

interface LiveConnectionOptions {
  services: Pick<Services, 'apiUrl' | 'createWebSocket'>;
  token: string;
  onTopics(topics: ReadonlySet<LiveTopic>): void;
  /** The server closed the socket because `token` is invalid or its member is suspended. */
  onRefusal(): void;
}

/** Between half and all of the backoff, so that phones do not return together after an outage. */
function getReconnectDelayMs(failureCount: number): number {
  const backoffMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return (backoffMs * (1 + Math.random())) / 2;
}

/**
 * Keeps a socket to `/live` open until the returned function is called. The server sends `resync`
 * first on every socket, which covers the events missed while there was none.
 */
export function openLiveConnection(options: LiveConnectionOptions): () => void {
  const { services, token, onTopics, onRefusal } = options;
  let socket: LiveSocket;
  let failureCount = 0;
  let pendingTopics = new Set<LiveTopic>();
  let reportTimer: ReturnType<typeof setTimeout> | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function reportTopics() {
    const topics = pendingTopics;
    pendingTopics = new Set();
    reportTimer = undefined;
    onTopics(topics);
  }

  function handleMessage({ data }: { data: string }) {
    // An open socket can still be refused: only a message proves that the token was accepted.
    failureCount = 0;
    pendingTopics.add((JSON.parse(data) as LiveEvent).topic);
    reportTimer ??= setTimeout(reportTopics, COALESCING_INTERVAL_MS);
  }

  function handleClose({ code }: { code: number }) {
    if (code === CLOSE_CODE_UNAUTHORIZED || code === CLOSE_CODE_SUSPENDED) onRefusal();
    // A suspension can end, but an invalid token stays invalid.
    if (code === CLOSE_CODE_UNAUTHORIZED) return;
    reconnectTimer = setTimeout(connect, getReconnectDelayMs(failureCount++));
  }

  function connect() {
    socket = services.createWebSocket(`${services.apiUrl.replace(/^http/, 'ws')}/live`);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
  }

  connect();

  return function closeLiveConnection() {
    clearTimeout(reportTimer);
    clearTimeout(reconnectTimer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  };
}
