import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createBugReport, getMe, isUnreachableError } from '@/shared/api';
import { configureHttpClient } from '@/shared/api/configure-http-client';

import { createTransport } from './transport';
import { createUriPart } from './uri-part';

// As on the phone: React Native's networking classes, then the axios build that Metro resolves.
jest.mock('axios', () => {
  jest.requireActual('react-native/Libraries/Core/setUpXHR');
  return jest.requireActual('axios/dist/browser/axios.cjs');
});

const transport = createTransport('https://dozen.test');
const onServerTime = jest.fn();

configureHttpClient({
  baseUrl: transport.apiUrl,
  adapter: transport.httpAdapter,
  getToken: () => 'token',
  onServerTime,
  onReachability() {},
  onUnauthorized() {},
  onSuspended() {},
});

/** Resolves to the next request that reaches Android's networking module. */
function waitForNativeRequest() {
  return new Promise<{ id: number; headers: string[][]; data: unknown; timeoutMs: number }>(
    (resolve) => {
      jest
        .mocked(NativeModules.Networking.sendRequest)
        .mockImplementationOnce(
          (
            ...[, , id, headers, data, , , timeoutMs]: [
              string,
              string,
              number,
              string[][],
              unknown,
              string,
              boolean,
              number,
            ]
          ) => resolve({ id, headers, data, timeoutMs }),
        );
    },
  );
}

function sendReport() {
  void createBugReport({
    id: 'report',
    assignmentId: 'assignment',
    type: 'bug',
    title: 'Crash on save',
    steps: '',
    createdAt: '2027-01-08T23:30:00.000Z',
    images: [createUriPart({ uri: 'file:///images/a.jpg', mimeType: 'image/jpeg' })],
  });
  return waitForNativeRequest();
}

test('uploads an image as a file part with a file name and a type', async () => {
  const { data } = await sendReport();

  expect(data).toMatchObject({
    formData: expect.arrayContaining([
      expect.objectContaining({
        uri: 'file:///images/a.jpg',
        headers: [
          ['content-disposition', 'form-data; name="images"; filename="image.jpg"'],
          ['content-type', 'image/jpeg'],
        ],
      }),
    ]),
  });
});

test("leaves an upload's content type to Android, which adds the boundary", async () => {
  const { headers } = await sendReport();

  expect(headers.map(([name]) => name)).toEqual(['accept', 'authorization']);
});

test("reads a response's body and the server's time", async () => {
  const serverTime = '2027-01-08T23:30:00.000Z';
  const member = getMe();
  const { id } = await waitForNativeRequest();

  DeviceEventEmitter.emit('didReceiveNetworkResponse', [id, 200, { 'X-Server-Time': serverTime }]);
  DeviceEventEmitter.emit('didReceiveNetworkData', [id, '{"id":"member"}']);
  DeviceEventEmitter.emit('didCompleteNetworkResponse', [id, null]);

  expect(await member).toEqual({ id: 'member' });
  expect(onServerTime).toHaveBeenCalledWith(new Date(serverTime));
});

test('lets Android enforce the timeout, because timers stop in the background', async () => {
  void getMe();

  expect((await waitForNativeRequest()).timeoutMs).toBe(15_000);
});

test('reports a failed connection as unreachable', async () => {
  const failure = getMe().catch((error: unknown) => error);
  const { id } = await waitForNativeRequest();

  DeviceEventEmitter.emit('didCompleteNetworkResponse', [id, 'Unable to resolve host']);

  expect(isUnreachableError(await failure)).toBe(true);
});

test("reports the server's close code of a WebSocket", () => {
  const socket = transport.createWebSocket('wss://dozen.test/live');
  const onClose = jest.fn();
  socket.onclose = ({ code }) => onClose(code);
  const id: unknown = jest.mocked(NativeModules.WebSocketModule.connect).mock.lastCall.at(-1);

  DeviceEventEmitter.emit('websocketClosed', { id, code: 4401, reason: '' });

  expect(onClose).toHaveBeenCalledWith(4401);
});
