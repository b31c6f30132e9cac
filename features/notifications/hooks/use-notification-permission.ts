import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices, type NotificationPermission } from '@/shared/services';

const PERMISSION_KEY = ['notification-permission'];

/** Undefined until it is read. It is read again on each return from the system settings. */
export function useNotificationPermission(): NotificationPermission | undefined {
  const { push } = useServices();
  const { data, isFetchedAfterMount } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => push.getPermission(),
    staleTime: 0,
  });
  // The stored cache holds the value of an earlier run, which may have changed since.
  return isFetchedAfterMount ? data : undefined;
}

/** Shows Android's permission dialog. The mutation's result is whether the member allowed it. */
export function useRequestPermission() {
  const { push } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => (await push.register()) !== null,
    onSettled: () => queryClient.invalidateQueries({ queryKey: PERMISSION_KEY }),
  });
}
