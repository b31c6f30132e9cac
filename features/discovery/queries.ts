import { useQuery, useQueryClient } from '@tanstack/react-query';

import { findListedItem, getMemberProfile, listApps, usePagedQuery, type App } from '@/shared/api';
import { listAppsQueryQueryMax } from '@/shared/api/generated/limits/apps';
import { truncateCodePoints } from '@/shared/forms';
import { appKeys } from '@/shared/queries';

const DISCOVERY_LISTS_KEY = [...appKeys.all, 'discovery'];

export interface DiscoveryFilter {
  searchText: string;
  needsTesters: boolean;
}

export function useDiscoveryApps({ searchText, needsTesters }: DiscoveryFilter) {
  const query = truncateCodePoints(searchText, listAppsQueryQueryMax);
  return usePagedQuery({
    queryKey: [...DISCOVERY_LISTS_KEY, { query, needsTesters }],
    fetchPage: (cursor) =>
      listApps({ query: query || undefined, needsTesters: needsTesters || undefined, cursor }),
    keepsPreviousItems: true,
  });
}

/** The app as a cached Discovery list has it, which is without `detail`. */
export function useListedApp(appId: string): App | undefined {
  return findListedItem<App>(useQueryClient(), DISCOVERY_LISTS_KEY, appId);
}

/** Keyed under the apps, because a profile lists the member's live apps. */
export function useMemberProfile(memberId: string) {
  return useQuery({
    queryKey: [...appKeys.all, 'member', memberId],
    queryFn: () => getMemberProfile(memberId),
  });
}
