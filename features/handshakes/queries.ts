import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  acceptHandshake,
  acceptReplacementOffer,
  cancelHandshake,
  declineHandshake,
  declineReplacementOffer,
  getHandshake,
  invalidateTopics,
  isUnreachableError,
  listHandshakes,
  listReplacementOffers,
  listSuggestedPartners,
  proposeHandshake,
  proposeHandshakes,
  usePagedQuery,
  type Handshake,
  type HandshakeBatch,
  type HandshakeBox,
  type HandshakePage,
  type HandshakeProposal,
  type LiveTopic,
} from '@/shared/api';
import { appKeys } from '@/shared/queries';

const handshakeKeys = {
  all: ['handshakes'] as const,
  list: (box: HandshakeBox) => ['handshakes', 'list', box] as const,
  detail: (handshakeId: string) => ['handshakes', 'detail', handshakeId] as const,
};
const offerKeys = { all: ['offers'] as const };

/** What proposing or answering can change: capacity, suggestions and the member's tests. */
const AFFECTED_TOPICS: LiveTopic[] = ['handshakes', 'offers', 'apps', 'assignments'];

export function useHandshakes(box: HandshakeBox) {
  return usePagedQuery({
    queryKey: handshakeKeys.list(box),
    fetchPage: (cursor) => listHandshakes({ box, cursor }),
  });
}

/** The unanswered incoming proposals, which every page reports, whichever `box` it lists. */
export function useIncomingProposalCount(box: HandshakeBox): number {
  const { data } = useHandshakes(box);
  // The cached incoming list keeps the count on screen while another box loads.
  const cachedData = useQueryClient().getQueryData<typeof data>(handshakeKeys.list('incoming'));
  const firstPage = (data ?? cachedData)?.pages[0] as HandshakePage | undefined;
  return firstPage?.incomingCount ?? 0;
}

export function useHandshake(handshakeId: string) {
  return useQuery({
    queryKey: handshakeKeys.detail(handshakeId),
    queryFn: () => getHandshake(handshakeId),
  });
}

/** One page is enough: the server gives a member at most 3 pending offers. */
export function useReplacementOffers() {
  return useQuery({
    queryKey: offerKeys.all,
    queryFn: async () => (await listReplacementOffers()).items,
  });
}

export function useSuggestedPartners(appId: string) {
  return useQuery({
    queryKey: [...appKeys.all, appId, 'suggested-partners'],
    queryFn: () => listSuggestedPartners(appId),
  });
}

/** Returns a mutation's `onSettled`. A refusal also refetches, since it means outdated data. */
function useRefetchExchange() {
  const queryClient = useQueryClient();
  return async function refetchExchange(_result: unknown, error: unknown) {
    if (isUnreachableError(error)) return;
    await invalidateTopics(queryClient, AFFECTED_TOPICS);
  };
}

function useHandshakeMutation<Variables>(mutationFn: (variables: Variables) => Promise<Handshake>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (handshake) =>
      queryClient.setQueryData(handshakeKeys.detail(handshake.id), handshake),
    onSettled: useRefetchExchange(),
  });
}

export function useProposeHandshake() {
  return useHandshakeMutation((proposal: HandshakeProposal) => proposeHandshake(proposal));
}

export function useAcceptHandshake() {
  return useHandshakeMutation((handshakeId: string) => acceptHandshake(handshakeId));
}

export function useDeclineHandshake() {
  return useHandshakeMutation((handshakeId: string) => declineHandshake(handshakeId));
}

export function useCancelHandshake() {
  return useHandshakeMutation((handshakeId: string) => cancelHandshake(handshakeId));
}

export function useProposeHandshakes() {
  return useMutation({
    mutationFn: (batch: HandshakeBatch) => proposeHandshakes(batch),
    onSettled: useRefetchExchange(),
  });
}

export function useAcceptReplacementOffer() {
  return useMutation({
    mutationFn: (offerId: string) => acceptReplacementOffer(offerId),
    onSettled: useRefetchExchange(),
  });
}

export function useDeclineReplacementOffer() {
  return useMutation({
    mutationFn: (offerId: string) => declineReplacementOffer(offerId),
    onSettled: useRefetchExchange(),
  });
}
