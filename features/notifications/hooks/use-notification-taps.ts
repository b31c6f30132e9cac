import { useEffect } from 'react';

import { useServices } from '@/shared/services';

import { openHref } from '../destinations';
import { useMarkRead } from '../queries';
import { isReminderId } from '../reminders/plan-reminders';

/** Opens the screen of a tapped notification, also of the one that started the app. */
export function useNotificationTaps(): void {
  const { push } = useServices();
  const { mutate: markRead } = useMarkRead();

  useEffect(
    () =>
      push.onTap(({ id, href }) => {
        openHref(href);
        if (!isReminderId(id)) markRead({ ids: [id] });
      }),
    [push, markRead],
  );
}
