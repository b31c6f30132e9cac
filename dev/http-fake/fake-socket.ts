import type { LiveSocket } from '@/shared/services';

export interface FakeSocket extends LiveSocket {
  url: string;
  isOpen: boolean;
  sentMessages: string[];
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
    close() {
      if (isClosed) return;
      isClosed = true;
      socket.isOpen = false;
      socket.onclose?.();
    },
  };

  void Promise.resolve().then(() => {
    if (isClosed) return;
    socket.isOpen = true;
    socket.onopen?.();
  });
  return socket;
}
