import { useMutation, useQueryClient } from '@tanstack/react-query';

import {
  getProblem,
  requestEmailCode,
  signInWithGoogle,
  updateMe,
  verifyEmailCode,
  type MemberUpdate,
} from '@/shared/api';
import { appKeys } from '@/shared/queries';
import { useSetMe, useSignIn } from '@/shared/runtime';
import type { GoogleSignIn } from '@/shared/services';

import { pendingSignInStore, type PendingSignIn } from './pending-sign-in';

async function sendCode(pending: PendingSignIn) {
  await requestEmailCode({ email: pending.email });
  pendingSignInStore.setState({ pending });
}

export function useSendCode() {
  return useMutation({ mutationFn: sendCode });
}

export function useVerifyCode(pending: PendingSignIn) {
  const signIn = useSignIn();
  return useMutation({
    async mutationFn(code: string) {
      await signIn(await verifyEmailCode({ ...pending, code }));
      pendingSignInStore.setState({ pending: null });
    },
  });
}

/** Resolves to `codeSent` when the server requires an emailed code to confirm the address. */
export function useGoogleSignIn() {
  const signIn = useSignIn();
  return useMutation({
    async mutationFn(googleSignIn: GoogleSignIn) {
      const result = await googleSignIn.signIn();
      if (result.status !== 'signedIn') return result.status;
      try {
        await signIn(await signInWithGoogle({ idToken: result.idToken }));
        return 'signedIn';
      } catch (error) {
        const problem = getProblem(error);
        if (problem?.code !== 'email_confirmation_required' || !problem.email) throw error;
        await sendCode({ email: problem.email, googleIdToken: result.idToken });
        return 'codeSent';
      }
    },
  });
}

/** Changes profile fields and stores the response as the result of `useMe`. */
export function useUpdateMe() {
  const setMe = useSetMe();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (update: MemberUpdate) => updateMe(update),
    onSuccess(member) {
      setMe(member);
      // An app carries its owner's name, and whether the member's country and phone can test it.
      void queryClient.invalidateQueries({ queryKey: appKeys.all });
    },
  });
}
