import { createStore } from 'zustand';

export interface PendingSignIn {
  email: string;
  /** Set when the code confirms the address of a Google account. */
  googleIdToken?: string;
}

/** The sign-in that awaits its emailed code. It holds a token, so it is not a route parameter. */
export const pendingSignInStore = createStore<{ pending: PendingSignIn | null }>(() => ({
  pending: null,
}));
