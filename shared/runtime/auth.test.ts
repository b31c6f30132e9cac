import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildMember, MEMBER_ID, startTestRuntime, type TestOptions } from '@/dev/testing';
import { getMemberKey, writeStoredValue } from '@/shared/storage';

import { meQuery } from './account-queries';
import { watchForeground } from './runtime';

const waitForCacheSave = () => jest.advanceTimersByTimeAsync(1_000);

async function readAllStoredValues(): Promise<string> {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

describe('auth session', () => {
  test('survives a restart', async () => {
    const { runtime, startRuntime } = await startTestRuntime({ signedOut: true });
    await runtime.auth.signIn({ token: 'new-token', member: buildMember() });

    const restarted = await startRuntime();

    expect(restarted.auth.store.getState().session?.token).toBe('new-token');
  });

  test('is absent when the stored value is malformed', async () => {
    const { runtime } = await startTestRuntime({ phone: { storedToken: '{"token":' } });

    expect(runtime.auth.store.getState().session).toBeNull();
  });

  test('is revoked on the server at sign-out', async () => {
    const { runtime, server } = await startTestRuntime();

    await runtime.auth.signOut();

    expect(server.getRequests('POST /auth/sign-out')).toHaveLength(1);
  });

  test('is deleted at an offline sign-out', async () => {
    const { runtime, phone } = await startTestRuntime({ phone: { isOffline: true } });

    await runtime.auth.signOut();

    expect(phone.getState().storedToken).toBeNull();
  });
});

test("sign-out cancels the member's scheduled notices", async () => {
  const { runtime, phone } = await startTestRuntime();
  await runtime.services.push.scheduleLocal(new Date(), {
    id: 'a',
    title: '',
    body: '',
    href: '/',
  });

  await runtime.auth.signOut();

  expect(phone.getState().scheduledNotices).toEqual([]);
});

test("forgetting a member removes their stored values and no one else's", async () => {
  const { runtime } = await startTestRuntime();
  await writeStoredValue(getMemberKey(MEMBER_ID, 'draft'), {});
  await writeStoredValue(getMemberKey('other-member', 'draft'), {});

  await runtime.auth.forgetMember(MEMBER_ID);

  expect(await AsyncStorage.getAllKeys()).toEqual([getMemberKey('other-member', 'draft')]);
});

test('sign-out clears the cached screenshots', async () => {
  const { runtime } = await startTestRuntime();
  const clearImageCache = jest.spyOn(runtime.services.fileStorage, 'clearImageCache');

  await runtime.auth.signOut();

  expect(clearImageCache).toHaveBeenCalledTimes(1);
});

describe("a member's draft", () => {
  const DRAFT_KEY = getMemberKey(MEMBER_ID, 'draft');
  const DELETION_ROUTE = 'GET /members/{id}/deletion';

  async function startWithDraft(options: TestOptions & { isDeleted: boolean }) {
    const environment = await startTestRuntime(options);
    environment.server.override(DELETION_ROUTE, ({ params }) => ({
      isDeleted: options.isDeleted && params.id === MEMBER_ID,
    }));
    await writeStoredValue(DRAFT_KEY, {});
    return environment;
  }

  async function receiveUnauthorized({
    runtime,
    server,
  }: Awaited<ReturnType<typeof startWithDraft>>) {
    server.refuse('GET /me', 401, 'unauthenticated');
    await runtime.queryClient.prefetchQuery(meQuery);
    await jest.advanceTimersByTimeAsync(0);
  }

  test('is removed after a 401 for a deleted account', async () => {
    await receiveUnauthorized(await startWithDraft({ isDeleted: true }));

    expect(await AsyncStorage.getAllKeys()).not.toContain(DRAFT_KEY);
  });

  test('stays after a 401 for an existing account', async () => {
    await receiveUnauthorized(await startWithDraft({ isDeleted: false }));

    expect(await AsyncStorage.getAllKeys()).toContain(DRAFT_KEY);
  });

  test('stays while the server cannot say whether the account exists', async () => {
    const environment = await startWithDraft({ isDeleted: true });
    environment.server.refuse(DELETION_ROUTE, 503, 'service_unavailable');

    await receiveUnauthorized(environment);

    expect(await AsyncStorage.getAllKeys()).toContain(DRAFT_KEY);
  });

  test('is asked about once when every request gets a 401', async () => {
    const environment = await startWithDraft({ isDeleted: true });
    environment.server.refuse(DELETION_ROUTE, 401, 'unauthenticated');

    await receiveUnauthorized(environment);

    expect(environment.server.getRequests(DELETION_ROUTE)).toHaveLength(1);
  });

  test('is removed at the next start when the account was deleted after sign-out', async () => {
    const { runtime } = await startWithDraft({ isDeleted: true, signedOut: true });

    watchForeground(runtime);
    await jest.advanceTimersByTimeAsync(0);

    expect(await AsyncStorage.getAllKeys()).not.toContain(DRAFT_KEY);
  });

  test('is removed without ending the auth session of another member', async () => {
    const { runtime } = await startWithDraft({ isDeleted: true, member: { id: 'other-member' } });

    await runtime.auth.forgetDeletedMembers();

    expect(await AsyncStorage.getAllKeys()).not.toContain(DRAFT_KEY);
    expect(runtime.auth.store.getState().session?.memberId).toBe('other-member');
  });
});

describe('query cache', () => {
  async function startWithFailedRefetch() {
    const environment = await startTestRuntime();
    await environment.runtime.queryClient.fetchQuery(meQuery);
    environment.phone.setState({ isOffline: true });
    await environment.runtime.queryClient.refetchQueries(meQuery);
    await waitForCacheSave();
    return environment;
  }

  test('restores data whose last refetch failed', async () => {
    const { server, startRuntime } = await startWithFailedRefetch();

    const restarted = await startRuntime();

    expect(restarted.queryClient.getQueryData(meQuery.queryKey)).toEqual(server.data.member);
  });

  test('does not store the token of a failed request', async () => {
    await startWithFailedRefetch();

    expect(await readAllStoredValues()).not.toContain('fake-token');
  });

  test('is deleted at sign-out, including a save that was waiting', async () => {
    const { runtime } = await startTestRuntime();
    await runtime.queryClient.fetchQuery(meQuery);

    await runtime.auth.signOut();
    await waitForCacheSave();

    expect(await readAllStoredValues()).not.toContain('sam@example.com');
  });

  test('holds nothing of the previous member after another signs in', async () => {
    const { runtime } = await startTestRuntime();
    runtime.queryClient.setQueryData(['apps'], ['private']);

    await runtime.auth.signIn({
      token: 'other-token',
      member: buildMember({ id: 'other-member' }),
    });

    expect(runtime.queryClient.getQueryData(['apps'])).toBeUndefined();
  });

  test('leaves out the oldest queries when it is too large to store', async () => {
    const { runtime, startRuntime } = await startTestRuntime();
    const largeText = 'x'.repeat(400_000);
    runtime.queryClient.setQueryData(['older'], largeText, { updatedAt: Date.now() - 1 });
    runtime.queryClient.setQueryData(['newer'], largeText);
    await waitForCacheSave();

    const restoredQueries = (await startRuntime()).queryClient.getQueryCache().getAll();

    expect(restoredQueries.map((query) => query.queryKey)).toEqual([['newer']]);
  });
});
