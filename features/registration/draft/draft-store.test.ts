import { getTimeInHours, MEMBER_ID, startTestRuntime, type TestOptions } from '@/dev/testing';
import type { Draft, DraftUpdate } from '@/shared/api';
import type { Runtime } from '@/shared/runtime';

import { EMPTY_REGISTRATION } from '../app-form';
import type { LocalDraft } from './draft-record';
import { getDraftStore, SYNC_DELAY_MS, syncDraft } from './draft-store';

function buildLocalDraft(name: string): LocalDraft {
  return { step: 'basics', values: { ...EMPTY_REGISTRATION, name } };
}

function buildServerDraft(name: string, updatedAt: string): Draft {
  return { memberId: MEMBER_ID, fields: { name }, lastStep: 2, updatedAt, reminderSent: false };
}

async function loadStore(runtime: Runtime) {
  const store = getDraftStore(runtime, runtime.auth.store.getState().session!);
  await store.sync();
  return { store, getDraftName: () => store.state.getState().record.draft?.values.name };
}

async function startStore(options?: TestOptions) {
  const environment = await startTestRuntime(options);
  return { ...environment, ...(await loadStore(environment.runtime)) };
}

test('sends only the last of several quick edits', async () => {
  const { store, server } = await startStore();

  store.save(buildLocalDraft('Ti'));
  store.save(buildLocalDraft('Tide'));
  await jest.advanceTimersByTimeAsync(SYNC_DELAY_MS);

  const updates = server.getRequests<DraftUpdate>('PUT /draft');
  expect(updates.map(({ body }) => body.fields.name)).toEqual(['Tide']);
});

test('sends an offline edit from the background after a restart', async () => {
  const { store, server, phone, startRuntime } = await startStore();
  phone.setState({ isOffline: true });
  store.save(buildLocalDraft('Tide'));
  await jest.advanceTimersByTimeAsync(SYNC_DELAY_MS);

  phone.setState({ isOffline: false });
  await syncDraft(await startRuntime());

  expect(server.data.draft?.fields.name).toBe('Tide');
});

test('takes the server’s draft when its edit is later', async () => {
  const { store, server, getDraftName } = await startStore();
  server.override('PUT /draft', () => buildServerDraft('Later', getTimeInHours(1)));

  store.save(buildLocalDraft('Earlier'));
  await store.sync();

  expect(getDraftName()).toBe('Later');
});

test('replaces the server’s draft when the phone’s edit is later', async () => {
  const draft = buildServerDraft('Earlier', getTimeInHours(-1));
  const { store, server } = await startStore({ data: { draft } });

  store.save(buildLocalDraft('Later'));
  await store.sync();

  expect(server.data.draft?.fields.name).toBe('Later');
});

test('keeps an edit made while a request is pending', async () => {
  const { store, server, getDraftName } = await startStore();
  server.override('GET /draft', () => {
    store.save(buildLocalDraft('Typed'));
    return buildServerDraft('Earlier', getTimeInHours(-1));
  });

  await store.sync();

  expect(getDraftName()).toBe('Typed');
});

test('removes a draft that another phone submitted', async () => {
  const draft = buildServerDraft('Tide', getTimeInHours(-1));
  const { store, server, getDraftName } = await startStore({ data: { draft } });

  server.data.draft = undefined;
  await store.sync();

  expect(getDraftName()).toBeUndefined();
});

test('removes an edit that the server refuses as closed', async () => {
  const { store, server, getDraftName } = await startStore();
  server.refuse('PUT /draft', 409, 'draft_closed');

  store.save(buildLocalDraft('Tide'));
  await store.sync();

  expect(getDraftName()).toBeUndefined();
});

test('discards the server’s draft when the form is emptied', async () => {
  const draft = buildServerDraft('Tide', getTimeInHours(-1));
  const { store, server } = await startStore({ data: { draft } });

  store.save(buildLocalDraft(''));
  await store.sync();

  expect(server.data.draft).toBeUndefined();
});

test('keeps a server draft that was edited after the discard', async () => {
  const draft = buildServerDraft('Tide', getTimeInHours(-1));
  const { store, server, getDraftName } = await startStore({ data: { draft } });
  store.discard();

  server.data.draft = buildServerDraft('Later', getTimeInHours(1));
  await store.sync();

  expect(getDraftName()).toBe('Later');
});

test('keeps text on the phone that exceeds the server’s limit', async () => {
  const { store, server, getDraftName } = await startStore();

  store.save(buildLocalDraft('a'.repeat(2001)));
  await store.sync();

  expect(server.data.draft?.fields.name).toHaveLength(2000);
  expect(getDraftName()).toHaveLength(2001);
});

test('neither shows nor sends a draft after another member signs in', async () => {
  const { store, server, runtime } = await startStore();
  store.save(buildLocalDraft('Tide'));

  await runtime.auth.endSession();
  await runtime.auth.signIn({ token: 'other', member: { ...server.data.member, id: 'other-id' } });
  await jest.advanceTimersByTimeAsync(SYNC_DELAY_MS);

  expect((await loadStore(runtime)).getDraftName()).toBeUndefined();
  expect(server.getRequests('PUT /draft')).toEqual([]);
});
