import { z } from 'zod';

import type { Services } from '@/shared/services';
import { readStoredValue, writeStoredValue } from '@/shared/storage';

import { parseInviteToken } from './invite-token';

/** Belongs to no member, because it is written before sign-in. It is absent only at first start. */
const STORAGE_KEY = 'pending-invite';
const pendingInviteSchema = z.object({ token: z.string().nullable() });

/** Keeps an invite until the visitor has signed in and set up a profile. `null` forgets it. */
export function savePendingToken(token: string | null): Promise<void> {
  return writeStoredValue(STORAGE_KEY, { token });
}

/** At the first start, and never again, the pending invite comes from the install referrer. */
export async function loadPendingInvite(services: Services) {
  const stored = await readStoredValue(STORAGE_KEY, pendingInviteSchema);
  if (stored) return { token: stored.token, isFromReferrer: false };

  await savePendingToken(null);
  const token = parseInviteToken((await services.getInstallReferrer()) ?? '') ?? null;
  if (token) await savePendingToken(token);
  return { token, isFromReferrer: true };
}
