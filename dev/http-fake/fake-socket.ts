import type { LiveSocket } from '@/shared/services';

/** The WebSocket close code of a connection that was lost or never opened. */
export const CLOSE_CODE_ABNORMAL = 1006;

export interface FakeSocket extends LiveSocket {
  url: string;
  isOpen: boolean;
  sentMessages: string[];
  close(code?: number): void;
}

/** Opens in a microtask, after the caller has set its handlers. */
export function createFakeSocket(url: string): FakeSocket {
  let isClosed = false;
  const socket: FakeSocket = {
    url,
    isOpen: false,
    sentMessages: [],
    onopen: null,
    onmessage: null,
    onclose: null,
    send: (message) => void socket.sentMessages.push(message),
    close(code = CLOSE_CODE_ABNORMAL) {
      if (isClosed) return;
      isClosed = true;
      socket.isOpen = false;
      socket.onclose?.({ code });
    },
  };

  void Promise.resolve().then(() => {
    if (isClosed) return;
    socket.isOpen = true;
    socket.onopen?.();
  });
  return socket;
}
