import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import { useServices } from '@/shared/services';

import { loadPendingInvite, savePendingToken } from '../pending-invite';
import { useReceivedInvite } from '../queries';

/**
 * For the invite screen. A visitor's invite stays pending unless it is invalid. A member's stops
 * being pending when they leave the screen, so a restart before that returns to it.
 */
export function useKeepInvitePending(token: string, isMember: boolean, isInvalid: boolean) {
  useEffect(() => {
    if (isMember) return () => void savePendingToken(null);
    void savePendingToken(isInvalid ? null : token);
  }, [token, isMember, isInvalid]);
}

/** For the sign-in screen. Returns the pending invite's app, and opens one from the referrer. */
export function useSignInInvite() {
  const services = useServices();
  const [pendingToken, setPendingToken] = useState<string | null>(null);

  useFocusEffect(
    useCallback(() => {
      void loadPendingInvite(services).then(({ token, isFromReferrer }) => {
        setPendingToken(token);
        if (token && isFromReferrer) router.push(`/invite/${token}`);
      });
    }, [services]),
  );

  const invite = useReceivedInvite(pendingToken, false);
  return invite.isSuccess ? invite.data.preview.app : undefined;
}

/** For the member layout, which mounts after sign-in and profile setup. Opens the pending invite. */
export function useResumePendingInvite() {
  const services = useServices();
  useEffect(() => {
    void loadPendingInvite(services).then(({ token }) => {
      if (token) router.navigate(`/invite/${token}`);
    });
  }, [services]);
}
