import { useStore } from 'zustand';

import type { AuthSession } from './auth';
import { useRuntime } from './runtime-provider';

export function useAuthSession(): AuthSession | null {
  return useStore(useRuntime().auth.store, (state) => state.session);
}

export function useAuthStatus(): 'signedIn' | 'signedOut' {
  return useAuthSession() ? 'signedIn' : 'signedOut';
}

export function useSignIn() {
  return useRuntime().auth.signIn;
}

export function useSignOut() {
  return useRuntime().auth.signOut;
}
