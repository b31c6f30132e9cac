import { createStore } from 'zustand';

import { isUnreachableError } from '@/shared/api';
import type { AuthSession, Runtime } from '@/shared/runtime';
import { getMemberKey, readStoredValue, writeStoredValue } from '@/shared/storage';

import { isRegistrationEmpty } from '../app-form';
import {
  draftRecordSchema,
  INITIAL_DRAFT_RECORD,
  mergeServerDraft,
  type DraftRecord,
  type LocalDraft,
} from './draft-record';
import { reconcileDraft } from './reconcile-draft';

/** A pause in typing of this length sends the draft to the server. */
export const SYNC_DELAY_MS = 800;

interface DraftState {
  isLoaded: boolean;
  record: DraftRecord;
  hasWriteFailed: boolean;
  /** Increases when a later edit from another phone replaces the record. */
  serverRevision: number;
}

function createDraftStore({ auth, serverClock, services }: Runtime, session: AuthSession) {
  const storageKey = getMemberKey(session.memberId, 'registration-draft');
  const state = createStore<DraftState>(() => ({
    isLoaded: false,
    record: INITIAL_DRAFT_RECORD,
    hasWriteFailed: false,
    serverRevision: 0,
  }));
  let syncTimer: ReturnType<typeof setTimeout> | undefined;
  /** Loading and every sync are chained here, so that one runs at a time. */
  let lastTask = loadRecord();

  async function loadRecord() {
    const record = await readStoredValue(storageKey, draftRecordSchema).catch(console.warn);
    state.setState({ isLoaded: true, record: record ?? INITIAL_DRAFT_RECORD });
  }

  function updateRecord(changes: Partial<DraftRecord>) {
    const previousRecord = state.getState().record;
    const record = { ...previousRecord, ...changes };
    state.setState({ record });
    writeStoredValue(storageKey, record).then(
      () => state.setState({ hasWriteFailed: false }),
      () => state.setState({ hasWriteFailed: true }),
    );

    const previousIcon = previousRecord.draft?.values.icon;
    if (previousIcon && previousIcon.uri !== record.draft?.values.icon?.uri) {
      services.fileStorage.remove(previousIcon).catch(console.warn);
    }
  }

  async function syncRecord() {
    // After a sign-out, the request would carry the next member's token.
    if (auth.store.getState().session !== session) return;
    const { record, serverRevision } = state.getState();
    const result = await reconcileDraft(record);
    // An edit during the request has scheduled its own sync.
    if (state.getState().record !== record) return;

    if (result.outcome === 'superseded') {
      const draft = mergeServerDraft(result.serverDraft, record.draft);
      updateRecord({ draft, updatedAt: result.serverDraft.updatedAt, isSynced: true });
      state.setState({ serverRevision: serverRevision + 1 });
    } else {
      updateRecord({ draft: result.outcome === 'closed' ? null : record.draft, isSynced: true });
    }
  }

  /** Never rejects: after a failure the record stays unsynced, and the next call sends it. */
  function sync(): Promise<void> {
    lastTask = lastTask.then(syncRecord).catch((error: unknown) => {
      if (!isUnreachableError(error)) console.warn('Draft sync failed:', String(error));
    });
    return lastTask;
  }

  function recordEdit(draft: LocalDraft | null) {
    updateRecord({ draft, updatedAt: serverClock.now().toISOString(), isSynced: false });
    clearTimeout(syncTimer);
    syncTimer = setTimeout(sync, SYNC_DELAY_MS);
  }

  function discard() {
    if (state.getState().record.draft) recordEdit(null);
  }

  return {
    state,
    sync,
    discard,

    /** Stores the form on the phone at once and on the server shortly after. An empty form is no draft. */
    save(draft: LocalDraft) {
      if (isRegistrationEmpty(draft.values)) discard();
      else recordEdit(draft);
    },

    /** Removes the draft after a submit, which has deleted the server's copy. */
    clear() {
      clearTimeout(syncTimer);
      updateRecord({ draft: null, isSynced: true });
    },
  };
}

export type DraftStore = ReturnType<typeof createDraftStore>;

const storesBySession = new WeakMap<AuthSession, DraftStore>();

/** The signed-in member's draft. The screens and the background task get the same store. */
export function getDraftStore(runtime: Runtime, session: AuthSession): DraftStore {
  const store = storesBySession.get(session) ?? createDraftStore(runtime, session);
  storesBySession.set(session, store);
  return store;
}

/** A background step: sends a draft that was edited offline, so that the server can remind of it. */
export async function syncDraft(runtime: Runtime): Promise<void> {
  const { session } = runtime.auth.store.getState();
  if (session) await getDraftStore(runtime, session).sync();
}
