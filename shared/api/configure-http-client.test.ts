import { setAppState, startTestRuntime } from '@/dev/testing';

import { getConfig, getMe, getProblem, isUnreachableError, listApps } from '.';
import { httpClient } from './http-client';

test('sends the token as a Bearer header', async () => {
  const { server } = await startTestRuntime();

  await getMe();

  expect(server.requests[0]?.headers.Authorization).toBe('Bearer fake-token');
});

test('sends no Authorization header when signed out', async () => {
  const { server } = await startTestRuntime({ signedOut: true });

  await getConfig();

  expect(server.requests[0]?.headers).not.toHaveProperty('Authorization');
});

test('gives a request a timeout of 15 s', async () => {
  const { server } = await startTestRuntime();

  await getMe();

  expect(server.requests[0]?.timeoutMs).toBe(15_000);
});

test('marks only requests from the background with X-Background', async () => {
  const { server } = await startTestRuntime();

  await getMe();
  setAppState('background');
  await getMe();

  expect(server.requests.map(({ headers }) => headers['X-Background'])).toEqual([
    undefined,
    'true',
  ]);
});

test('takes the clock offset from X-Server-Time', async () => {
  const { runtime } = await startTestRuntime({ phone: { clockOffsetMs: 3_600_000 } });

  await getMe();

  expect(runtime.serverClock.now()).toEqual(new Date());
});

test('ignores the X-Server-Time of a response that is read an hour late', async () => {
  const { runtime, server } = await startTestRuntime();
  httpClient.defaults.adapter = async (config) => {
    const response = await server.httpAdapter(config);
    jest.setSystemTime(Date.now() + 3_600_000);
    return response;
  };

  await getMe();

  expect(runtime.serverClock.now()).toEqual(new Date());
});

test('ends the auth session on a 401', async () => {
  const { server, runtime } = await startTestRuntime();
  server.refuse('GET /me', 401, 'unauthenticated');

  await expect(getMe()).rejects.toThrow();

  expect(runtime.auth.store.getState().session).toBeNull();
});

test('keeps the auth session on a 401 for an earlier token', async () => {
  const { server, runtime } = await startTestRuntime();
  server.refuse('GET /me', 401, 'unauthenticated');

  await expect(getMe({ headers: { Authorization: 'Bearer earlier-token' } })).rejects.toThrow();

  expect(runtime.auth.store.getState().session).not.toBeNull();
});

test('invalidates the member on 403 member_suspended', async () => {
  const { server, runtime } = await startTestRuntime();
  runtime.queryClient.setQueryData(['me'], server.data.member);
  server.refuse('GET /apps', 403, 'member_suspended');

  await expect(listApps()).rejects.toThrow();

  expect(runtime.queryClient.getQueryState(['me'])?.isInvalidated).toBe(true);
});

test('exposes the problem of a refusal', async () => {
  const { server } = await startTestRuntime();
  const errors = [{ field: 'query', code: 'too_long' }];
  server.refuse('GET /apps', 400, 'invalid_request', { errors });

  const error = await listApps().catch((reason: unknown) => reason);

  expect(getProblem(error)).toMatchObject({ status: 400, code: 'invalid_request', errors });
});

test.each([
  [409, false],
  [503, true],
])('classifies a %i response as unreachable: %s', async (status, expected) => {
  const { server } = await startTestRuntime();
  server.refuse('GET /apps', status, 'any_code');

  const error = await listApps().catch((reason: unknown) => reason);

  expect(isUnreachableError(error)).toBe(expected);
});
