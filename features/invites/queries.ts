import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  acceptInvite,
  createInvite,
  getInvite,
  getInviteEligibility,
  invalidateTopics,
  revokeInvite,
  type AppOverview,
  type Invite,
} from '@/shared/api';
import { appKeys } from '@/shared/queries';

const RECEIVED_INVITES_KEY = ['apps', 'invites'] as const;

/** A token comes from a link, and the generated client puts it into the path unescaped. */
async function fetchReceivedInvite(token: string, isMember: boolean) {
  const escapedToken = encodeURIComponent(token);
  const [preview, eligibility] = await Promise.all([
    getInvite(escapedToken),
    isMember ? getInviteEligibility(escapedToken) : undefined,
  ]);
  return { preview, eligibility };
}

/** The app that `token` leads to, and for a member also whether they can join it. */
export function useReceivedInvite(token: string | null, isMember: boolean) {
  return useQuery({
    queryKey: [...RECEIVED_INVITES_KEY, token, { isMember }],
    queryFn: token === null ? skipToken : () => fetchReceivedInvite(token, isMember),
    // No live event tells the recipient that an invite was revoked.
    staleTime: 0,
  });
}

export function useAcceptInvite(token: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => acceptInvite(token),
    // Joining can make the member external-only, which changes the wording of the next screen.
    onSuccess: () => invalidateTopics(queryClient, ['me', 'assignments']),
    onError: () => queryClient.invalidateQueries({ queryKey: RECEIVED_INVITES_KEY }),
  });
}

function useSetOverviewInvite(appId: string) {
  const queryClient = useQueryClient();
  return function setOverviewInvite(invite: Invite | undefined) {
    queryClient.setQueryData<AppOverview[]>(appKeys.own, (overviews) =>
      overviews?.map((overview) =>
        overview.app.id === appId ? { ...overview, invite } : overview,
      ),
    );
  };
}

export function useCreateInvite(appId: string) {
  const setOverviewInvite = useSetOverviewInvite(appId);
  return useMutation({ mutationFn: () => createInvite(appId), onSuccess: setOverviewInvite });
}

export function useRevokeInvite(appId: string) {
  const setOverviewInvite = useSetOverviewInvite(appId);
  return useMutation({
    mutationFn: () => revokeInvite(appId),
    onSuccess: () => setOverviewInvite(undefined),
  });
}
