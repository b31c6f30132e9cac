import { useQuery, useQueryClient } from '@tanstack/react-query';

import { fetchAllItems, getApp, listOwnApps, type App, type AppStatus } from '@/shared/api';

export const appKeys = {
  all: ['apps'] as const,
  own: ['apps', 'own'] as const,
  detail: (appId: string) => ['apps', appId, 'detail'] as const,
};

/** A live app is in Discovery and can take part in a handshake. */
export function isLiveApp({ status }: { status: AppStatus }): boolean {
  return status === 'recruiting' || status === 'testing';
}

/** All of the member's apps that are not archived, newest first. */
export function useOwnApps() {
  return useQuery({
    queryKey: appKeys.own,
    queryFn: () => fetchAllItems((cursor) => listOwnApps({ cursor })),
  });
}

export function useApp(appId: string) {
  return useQuery({ queryKey: appKeys.detail(appId), queryFn: () => getApp(appId) });
}

/** Returns a mutation's `onSuccess`, which caches the changed app and refetches every list of apps. */
export function useRefreshApps() {
  const queryClient = useQueryClient();
  return async function refreshApps(app: App): Promise<void> {
    queryClient.setQueryData(appKeys.detail(app.id), app);
    await queryClient.invalidateQueries({ queryKey: appKeys.all });
  };
}
