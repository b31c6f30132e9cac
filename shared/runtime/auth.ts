import type { QueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import { createStore } from 'zustand';

import { getMemberDeletion, signOut as revokeAuthSession, type SignInResult } from '@/shared/api';
import type { OfflineQueue } from '@/shared/offline-queue';
import type { Services } from '@/shared/services';
import {
  listMemberImages,
  listStoredMemberIds,
  parseStoredValue,
  removeMemberValues,
} from '@/shared/storage';

import { meQuery } from './account-queries';
import { persistQueryCache } from './query-cache';

/** Signing out does not wait for the full request timeout when the server is unreachable. */
const REVOKE_TIMEOUT_MS = 3_000;

const authSessionSchema = z.object({ token: z.string(), memberId: z.string() });

export type AuthSession = z.infer<typeof authSessionSchema>;

export type Auth = ReturnType<typeof createAuth>;

/** Owns the auth session, and opens and closes the member's query cache and queue with it. */
export function createAuth(services: Services, queryClient: QueryClient, queue: OfflineQueue) {
  const store = createStore<{ session: AuthSession | null }>(() => ({ session: null }));
  let deleteQueryCache: (() => Promise<void>) | undefined;

  async function openMemberData(session: AuthSession) {
    deleteQueryCache = await persistQueryCache(queryClient, session.memberId);
    await queue.open(session);
  }

  /** Returns to sign-in. The queued items stay on the phone for this member's next sign-in. */
  async function endSession(): Promise<void> {
    if (!store.getState().session) return;
    const cacheDeletion = deleteQueryCache?.();
    queue.close();
    store.setState({ session: null });
    queryClient.clear();
    await Promise.all([
      cacheDeletion,
      services.tokenStorage.clear(),
      services.push.clearAll(),
      services.fileStorage.clearImageCache(),
    ]);
  }

  async function deleteMemberData(memberId: string) {
    await Promise.all((await listMemberImages(memberId)).map(services.fileStorage.remove));
    await removeMemberValues(memberId);
  }

  return {
    store,
    endSession,

    async restore(): Promise<void> {
      const session = parseStoredValue(await services.tokenStorage.read(), authSessionSchema);
      if (!session) return;
      await openMemberData(session);
      store.setState({ session });
    },

    async signIn({ token, member }: SignInResult): Promise<void> {
      await endSession();
      const session = { token, memberId: member.id };
      await services.tokenStorage.write(JSON.stringify(session));
      // A mutation of the previous member may have written to the cache after their sign-out.
      queryClient.removeQueries({ type: 'inactive' });
      await openMemberData(session);
      queryClient.setQueryData(meQuery.queryKey, member);
      store.setState({ session });
      void queue.flush();
    },

    /** Also works offline: the token is then deleted here and expires unused on the server. */
    async signOut(): Promise<void> {
      await revokeAuthSession({ timeout: REVOKE_TIMEOUT_MS }).then(endSession, endSession);
    },

    /** For a deleted account: ends the auth session and removes all the member's local data. */
    async forgetMember(memberId: string): Promise<void> {
      await endSession();
      await deleteMemberData(memberId);
    },

    /**
     * Removes the local data of each signed-out member whose account the server has deleted.
     * A 401 does not tell a deletion from an expired token, after which the queue must stay.
     */
    async forgetDeletedMembers(): Promise<void> {
      for (const memberId of await listStoredMemberIds()) {
        if (memberId === store.getState().session?.memberId) continue;
        // After a failed request the data stays until the next call.
        const deletion = await getMemberDeletion(memberId).catch(() => undefined);
        if (deletion?.isDeleted) await deleteMemberData(memberId);
      }
    },
  };
}
