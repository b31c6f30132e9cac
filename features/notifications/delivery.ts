import { claimNotifications, registerDevice } from '@/shared/api';
import { meQuery, type Runtime } from '@/shared/runtime';

import { describeNotification, hasKnownType } from './describe-notification';

/**
 * Shows the notifications that this phone has not shown yet. The server returns each one once,
 * so nothing is claimed without the permission to show it.
 */
export async function showNewNotifications(runtime: Runtime): Promise<void> {
  const { services, auth, queryClient, serverClock } = runtime;
  const { session } = auth.store.getState();
  if ((await services.push.getPermission()) !== 'granted') return;

  const { items } = await claimNotifications();
  const isExternalOnly = queryClient.getQueryData(meQuery.queryKey)?.isExternalOnly ?? false;
  for (const notification of items.filter(hasKnownType)) {
    if (auth.store.getState().session !== session) return;
    await services.push.showNow(
      describeNotification(notification, { now: serverClock.now(), isExternalOnly }),
    );
  }
}

/** Call this only with the permission granted: `register` would otherwise ask for it. */
export async function registerForNotifications(runtime: Runtime): Promise<void> {
  const token = await runtime.services.push.register();
  if (token === null) return;
  await registerDevice({ token });
  await showNewNotifications(runtime);
}
