import { AxiosError, type AxiosAdapter } from 'axios';

import type { LiveSocket, Services } from '@/shared/services';

import { CLOSE_CODE_ABNORMAL } from '../http-fake/fake-socket';
import type { PhoneStore } from './phone-state';

export type Transport = Pick<Services, 'apiUrl' | 'httpAdapter' | 'createWebSocket'>;

function createRefusedSocket(): LiveSocket {
  const socket: LiveSocket = {
    onopen: null,
    onmessage: null,
    onclose: null,
    send() {},
    close() {},
  };
  setTimeout(() => socket.onclose?.({ code: CLOSE_CODE_ABNORMAL }));
  return socket;
}

/** Passes traffic to `transport`, except while the phone is offline. */
export function createFakeNetwork(
  phone: PhoneStore,
  transport: Transport,
): Transport & Pick<Services, 'network'> {
  const sockets: LiveSocket[] = [];
  phone.subscribe(({ isOffline }) => {
    if (isOffline) sockets.splice(0).forEach((socket) => socket.close());
  });

  const httpAdapter: AxiosAdapter = async (request) => {
    if (phone.getState().isOffline) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
    }
    return transport.httpAdapter(request);
  };

  return {
    apiUrl: transport.apiUrl,
    httpAdapter,

    createWebSocket(url) {
      if (phone.getState().isOffline) return createRefusedSocket();
      const socket = transport.createWebSocket(url);
      sockets.push(socket);
      return socket;
    },

    network: {
      subscribe(listener) {
        listener(!phone.getState().isOffline);
        return phone.subscribe((state, previousState) => {
          if (state.isOffline !== previousState.isOffline) listener(!state.isOffline);
        });
      },
    },
  };
}
