import { getAdapter } from 'axios';

import type { LiveSocket, Services } from '../services';

export function createTransport(
  apiUrl: string,
): Pick<Services, 'apiUrl' | 'httpAdapter' | 'createWebSocket'> {
  return {
    apiUrl,
    // Only React Native's XMLHttpRequest uploads `{uri, name, type}` parts; Expo's fetch does not.
    httpAdapter: getAdapter('xhr'),
    createWebSocket: (url) => new WebSocket(url) as LiveSocket,
  };
}
