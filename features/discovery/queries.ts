import { useQuery } from '@tanstack/react-query';

import { getMemberProfile, listApps, usePagedQuery } from '@/shared/api';
import { listAppsQueryQueryMax } from '@/shared/api/generated/limits/apps';
import { appKeys } from '@/shared/queries';

export interface DiscoveryFilter {
  searchText: string;
  needsTesters: boolean;
}

export function useDiscoveryApps({ searchText, needsTesters }: DiscoveryFilter) {
  const query = Array.from(searchText).slice(0, listAppsQueryQueryMax).join('');
  return usePagedQuery({
    queryKey: [...appKeys.all, 'discovery', { query, needsTesters }],
    fetchPage: (cursor) =>
      listApps({ query: query || undefined, needsTesters: needsTesters || undefined, cursor }),
    keepsPreviousItems: true,
  });
}

/** Keyed under the apps, because a profile lists the member's live apps. */
export function useMemberProfile(memberId: string) {
  return useQuery({
    queryKey: [...appKeys.all, 'member', memberId],
    queryFn: () => getMemberProfile(memberId),
  });
}
