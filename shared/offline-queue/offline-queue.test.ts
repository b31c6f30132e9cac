import AsyncStorage from '@react-native-async-storage/async-storage';

import gallery from '@/dev/fakes/gallery.json';
import {
  buildMember,
  MEMBER_ID,
  ProblemError,
  startTestRuntime,
  type HttpFake,
} from '@/dev/testing';
import type { SessionReport } from '@/shared/api';
import { getMemberKey } from '@/shared/storage';

import type { OfflineQueue, QueueEntry } from '.';

const OPENED_AT = '2027-01-08T23:30:00.000Z';
const IMAGES = gallery.screenshot.slice(0, 2);

function buildSession(id: string): QueueEntry {
  return {
    kind: 'session',
    appName: 'Tide Notes',
    body: { id, assignmentId: 'assignment', openedAt: OPENED_AT, timeZone: 'UTC', installed: true },
  };
}

const report: QueueEntry = {
  kind: 'bugReport',
  appName: 'Tide Notes',
  images: IMAGES,
  body: {
    id: 'report',
    assignmentId: 'assignment',
    type: 'bug',
    title: 'Crash on save',
    steps: 'Tap Save',
    createdAt: OPENED_AT,
    versionCode: 7,
  },
};

const tick: QueueEntry = {
  kind: 'featureTick',
  appName: 'Tide Notes',
  featureTitle: 'Export',
  body: { assignmentId: 'assignment', featureId: 'feature', isTicked: true, changedAt: OPENED_AT },
};

/** Queues `entries` while offline, then reconnects without flushing. */
async function startWithQueued(...entries: QueueEntry[]) {
  const environment = await startTestRuntime({
    phone: { isOffline: true },
    setUp: (server) => server.override('POST /bugs', () => {}),
  });
  const { queue } = environment.runtime;
  for (const entry of entries) await queue.enqueue(entry);
  await queue.flush();
  environment.phone.setState({ isOffline: false });
  return { ...environment, queue };
}

function getSentSessionIds(server: HttpFake): string[] {
  return server.getRequests<SessionReport>('POST /sessions').map(({ body }) => body.id);
}

function getItems(queue: OfflineQueue) {
  return queue.store.getState().items;
}

describe('sending', () => {
  test('starts by itself after an item is queued', async () => {
    const { runtime, server } = await startTestRuntime();

    await runtime.queue.enqueue(buildSession('first'));
    await jest.advanceTimersByTimeAsync(0);

    expect(getSentSessionIds(server)).toEqual(['first']);
  });

  test('keeps the order across a restart', async () => {
    const ids = Array.from({ length: 12 }, (_, index) => `session-${index}`);
    const { server, startRuntime } = await startWithQueued(...ids.map(buildSession));

    await (await startRuntime()).queue.flush();

    expect(getSentSessionIds(server)).toEqual(ids);
  });

  test('sends an item once when flushes overlap', async () => {
    const { queue, server } = await startWithQueued(buildSession('first'));

    await Promise.all([queue.flush(), queue.flush()]);

    expect(getSentSessionIds(server)).toEqual(['first']);
  });

  test('does not send a delivered item again after a restart', async () => {
    const { queue, server, startRuntime } = await startWithQueued(buildSession('first'));
    await queue.flush();

    await (await startRuntime()).queue.flush();

    expect(getSentSessionIds(server)).toEqual(['first']);
  });

  test('invalidates the assignments after a Session', async () => {
    const { queue, runtime } = await startWithQueued(buildSession('first'));
    runtime.queryClient.setQueryData(['assignments', 'open'], []);

    await queue.flush();

    expect(runtime.queryClient.getQueryState(['assignments', 'open'])?.isInvalidated).toBe(true);
  });

  test('opens the items that version 1.0.0 stored', async () => {
    const { startRuntime } = await startWithQueued();
    const entries = [
      buildSession('first'),
      { kind: 'installCheck', body: { checkedAt: OPENED_AT, results: [] } },
      { ...report, refusal: { code: 'too_large' } },
    ];
    const items = entries.map((entry, sequence) => ({
      ...entry,
      version: 1,
      id: `item-${sequence}`,
      sequence,
    }));
    await AsyncStorage.multiSet(
      items.map((item) => [`member:${MEMBER_ID}:queue:${item.id}`, JSON.stringify(item)]),
    );

    expect(getItems((await startRuntime()).queue)).toEqual(items);
  });

  test('skips a stored value that is not a valid item', async () => {
    const { server, startRuntime } = await startWithQueued(buildSession('first'));
    await AsyncStorage.setItem(getMemberKey(MEMBER_ID, 'queue:invalid'), '{"version":99}');

    await (await startRuntime()).queue.flush();

    expect(getSentSessionIds(server)).toEqual(['first']);
  });
});

describe('temporary failures', () => {
  test.each([
    [503, 'service_unavailable'],
    [429, 'rate_limited'],
    [403, 'member_suspended'],
  ])('%i %s stops the flush and keeps every item pending', async (status, code) => {
    const { queue, server } = await startWithQueued(buildSession('first'), buildSession('second'));
    server.refuse('POST /sessions', status, code);

    await queue.flush();

    expect(getSentSessionIds(server)).toEqual(['first']);
    expect(getItems(queue).map((item) => item.refusal)).toEqual([undefined, undefined]);
  });

  test('a 429 is retried after its Retry-After', async () => {
    const { queue, server } = await startWithQueued(buildSession('first'));
    const restoreRoute = server.override('POST /sessions', () => {
      throw new ProblemError(429, 'rate_limited', {}, { 'retry-after': '20' });
    });
    await queue.flush();
    restoreRoute();

    await jest.advanceTimersByTimeAsync(20_000);

    expect(getItems(queue)).toEqual([]);
  });

  test('a failing upload does not hold back a later Session', async () => {
    const { queue, server } = await startWithQueued(report, buildSession('first'));
    server.refuse('POST /bugs', 500, 'internal_error');

    await queue.flush();

    expect(getItems(queue).map((item) => item.kind)).toEqual(['bugReport']);
  });

  test.each([report, tick])('a $kind waits for an earlier Session', async (entry) => {
    const { queue, server } = await startWithQueued(buildSession('first'), entry);
    server.override('POST /sessions', () => new Promise(() => {}));

    void queue.flush();
    await jest.advanceTimersByTimeAsync(0);

    expect(server.requests.map(({ path }) => path)).toEqual(['/sessions']);
  });

  test('an upload in flight does not delay a later Session', async () => {
    const { runtime, server } = await startTestRuntime();
    server.override('POST /bugs', () => new Promise(() => {}));
    await runtime.queue.enqueue(report);
    await jest.advanceTimersByTimeAsync(0);

    await runtime.queue.enqueue(buildSession('first'));
    await jest.advanceTimersByTimeAsync(0);

    expect(getSentSessionIds(server)).toEqual(['first']);
  });
});

describe('a refused item', () => {
  const errors = [{ field: 'title', code: 'too_long' }];

  async function startWithRefusedReport() {
    const environment = await startWithQueued(report, buildSession('first'));
    const restoreRoute = environment.server.refuse('POST /bugs', 400, 'invalid_request', {
      errors,
    });
    await environment.queue.flush();
    restoreRoute();
    return { ...environment, itemId: getItems(environment.queue)[0]!.id };
  }

  test('does not block the rest', async () => {
    const { server } = await startWithRefusedReport();

    expect(getSentSessionIds(server)).toEqual(['first']);
  });

  test('keeps its problem across a restart and is not resent', async () => {
    const { startRuntime } = await startWithRefusedReport();

    const { queue } = await startRuntime();
    await queue.flush();

    expect(getItems(queue)).toMatchObject([{ refusal: { code: 'invalid_request', errors } }]);
  });

  test('is sent on retry', async () => {
    const { queue, server, itemId } = await startWithRefusedReport();

    await queue.retry(itemId);

    expect(server.getRequests('POST /bugs')).toHaveLength(2);
    expect(getItems(queue)).toEqual([]);
  });

  test('is deleted with its images on discard', async () => {
    const { queue, phone, itemId, startRuntime } = await startWithRefusedReport();

    await queue.discard(itemId);

    expect(getItems((await startRuntime()).queue)).toEqual([]);
    expect(phone.getState().persistedUris).toEqual([]);
  });

  test('leaves its images when withdrawn', async () => {
    const { queue, phone, itemId } = await startWithRefusedReport();

    await queue.withdraw(itemId);

    expect(getItems(queue)).toEqual([]);
    expect(phone.getState().persistedUris).toHaveLength(IMAGES.length);
  });
});

describe('a bug report', () => {
  test('arrives after a restart with its images and its original time', async () => {
    const { server, startRuntime } = await startWithQueued(report);

    await (await startRuntime()).queue.flush();

    expect(server.getRequests('POST /bugs')[0]?.body).toMatchObject({
      createdAt: OPENED_AT,
      versionCode: '7',
      images: [expect.any(Blob), expect.any(Blob)],
    });
  });

  test('has the upload timeout', async () => {
    const { queue, server } = await startWithQueued(report);

    await queue.flush();

    expect(server.getRequests('POST /bugs')[0]?.timeoutMs).toBe(120_000);
  });

  test('keeps copies of its images until it is sent', async () => {
    const { queue, phone } = await startWithQueued(report);
    expect(phone.getState().persistedUris).toHaveLength(IMAGES.length);

    await queue.flush();

    expect(phone.getState().persistedUris).toEqual([]);
  });

  test('is sent without an image whose file is gone', async () => {
    const { queue, server, runtime } = await startWithQueued(report);
    jest.spyOn(runtime.services.fileStorage, 'createUploadPart').mockResolvedValueOnce(null);

    await queue.flush();

    expect(server.getRequests('POST /bugs')[0]?.body).toMatchObject({ images: [expect.any(Blob)] });
  });
});

describe('after a 401', () => {
  async function startWithExpiredToken() {
    const environment = await startWithQueued(buildSession('first'));
    const restoreRoute = environment.server.refuse('POST /sessions', 401, 'unauthenticated');
    await environment.queue.flush();
    restoreRoute();
    environment.server.requests.length = 0;
    return environment;
  }

  test('the item is sent with the new token when its member signs in again', async () => {
    const { runtime, queue, server } = await startWithExpiredToken();

    await runtime.auth.signIn({ token: 'new-token', member: buildMember() });
    await queue.flush();

    expect(server.getRequests('POST /sessions')).toMatchObject([
      { headers: { Authorization: 'Bearer new-token' } },
    ]);
  });

  test('the item is not sent as another member', async () => {
    const { runtime, queue, server } = await startWithExpiredToken();

    await runtime.auth.signIn({
      token: 'other-token',
      member: buildMember({ id: 'other-member' }),
    });
    await queue.flush();

    expect(getSentSessionIds(server)).toEqual([]);
  });
});
