import {
  discardDraft,
  getDraft,
  getProblem,
  isNotFoundError,
  saveDraft,
  type Draft,
} from '@/shared/api';

import { toDraftUpdate, type DraftRecord } from './draft-record';

/** How the phone's record must change after a sync. */
export type Reconciliation =
  | { outcome: 'synced' }
  | { outcome: 'superseded'; serverDraft: Draft }
  /** The server has no draft: it was submitted or discarded, here or on another phone. */
  | { outcome: 'closed' };

/** Sends an unsynced draft. Resolves to the server's draft, or to null when it has none. */
async function saveOrFetchDraft({
  draft,
  updatedAt,
  isSynced,
}: DraftRecord): Promise<Draft | null> {
  try {
    return await (draft && !isSynced ? saveDraft(toDraftUpdate(draft, updatedAt)) : getDraft());
  } catch (error) {
    if (isNotFoundError(error) || getProblem(error)?.code === 'draft_closed') return null;
    throw error;
  }
}

/** Brings the server up to date with `record`, unless the server's edit is later. */
export async function reconcileDraft(record: DraftRecord): Promise<Reconciliation> {
  const serverDraft = await saveOrFetchDraft(record);
  if (!serverDraft) return { outcome: 'closed' };
  if (Date.parse(serverDraft.updatedAt) > Date.parse(record.updatedAt)) {
    return { outcome: 'superseded', serverDraft };
  }
  if (!record.draft) await discardDraft();
  return { outcome: 'synced' };
}
