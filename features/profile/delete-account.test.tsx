import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import gallery from '@/dev/fakes/gallery.json';
import {
  advanceTime,
  getTimeInHours,
  ProblemError,
  renderApp,
  type TestOptions,
} from '@/dev/testing';
import type { QueueEntry } from '@/shared/offline-queue';
import { getMemberKey, listStoredMemberIds, writeStoredValue } from '@/shared/storage';

/** Longer than the query cache's throttled save. */
const SAVE_DELAY_MS = 5_000;

const QUEUED_REPORT: QueueEntry = {
  kind: 'bugReport',
  appName: 'Tide Notes',
  images: gallery.screenshot.slice(0, 1),
  body: {
    id: 'report',
    assignmentId: 'assignment',
    type: 'bug',
    title: 'Crash on save',
    steps: 'Tap Save',
    createdAt: '2027-01-08T23:30:00.000Z',
  },
};

async function renderDeletion(options?: TestOptions) {
  const app = await renderApp('/settings/delete-account', options);
  async function answerDialog(name: 'Delete for good' | 'Keep my account') {
    await app.pressButton('Delete my account');
    await app.pressButton(name);
  }
  return { ...app, answerDialog };
}

test('leaves no cache, queue, draft, file or scheduled notice on the phone', async () => {
  const { answerDialog, getRuntime, server, phone } = await renderDeletion();
  const { services, queue } = getRuntime();
  const memberId = server.data.member.id;
  const image = await services.fileStorage.persist({
    uri: 'file:///a.jpg',
    mimeType: 'image/jpeg',
  });
  await writeStoredValue(getMemberKey(memberId, 'report-draft:1'), { images: [image] });
  await services.push.scheduleLocal(new Date(getTimeInHours(1)), {
    id: 'reminder',
    title: 'Title',
    body: 'Body',
    href: '/',
  });
  server.refuse('POST /install-checks', 503, 'service_unavailable');
  await act(() =>
    queue.enqueue({ kind: 'installCheck', body: { checkedAt: getTimeInHours(0), results: [] } }),
  );
  await advanceTime(SAVE_DELAY_MS);

  await answerDialog('Delete for good');
  await advanceTime(SAVE_DELAY_MS);

  expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes(memberId))).toEqual([]);
  expect(phone.getState()).toMatchObject({
    storedToken: null,
    persistedUris: [],
    scheduledNotices: [],
  });
});

test('clears the cached screenshots', async () => {
  const { answerDialog, getRuntime } = await renderDeletion();
  const clearImageCache = jest.spyOn(getRuntime().services.fileStorage, 'clearImageCache');

  await answerDialog('Delete for good');

  expect(clearImageCache).toHaveBeenCalledTimes(1);
});

test('removes a queued report and its screenshots when the response was lost', async () => {
  const { answerDialog, getRuntime, server, phone } = await renderDeletion();
  server.refuse('POST /bugs', 503, 'service_unavailable');
  await act(() => getRuntime().queue.enqueue(QUEUED_REPORT));
  server.override('DELETE /me', () => {
    server.refuse('GET /me', 401, 'unauthenticated');
    server.override('GET /members/{id}/deletion', () => ({ isDeleted: true }));
    throw new ProblemError(504, 'service_unavailable');
  });

  await answerDialog('Delete for good');
  await advanceTime(SAVE_DELAY_MS);

  expect(await listStoredMemberIds()).toEqual([]);
  expect(phone.getState()).toMatchObject({ storedToken: null, persistedUris: [] });
});

test('lets a suspended member delete the account and returns to sign-in', async () => {
  const { answerDialog, getPathname } = await renderDeletion({ member: { status: 'suspended' } });
  await screen.findByText(/doesn’t end your suspension/);

  await answerDialog('Delete for good');

  expect(await screen.findByText('Your account is deleted.')).toBeOnTheScreen();
  expect(getPathname()).toBe('/sign-in');
});

test('sends nothing when the member keeps the account', async () => {
  const { answerDialog, server } = await renderDeletion();

  await answerDialog('Keep my account');

  expect(server.getRequests('DELETE /me')).toEqual([]);
});

test('stays signed in and explains when the deletion fails', async () => {
  const { answerDialog, server, phone } = await renderDeletion();
  server.refuse('DELETE /me', 429, 'rate_limited');

  await answerDialog('Delete for good');

  expect(await screen.findByText(/Too many tries/)).toBeOnTheScreen();
  expect(phone.getState().storedToken).not.toBeNull();
});
