import { clearInitialURL, getLinkingURL } from 'expo-linking';

export const OAUTH_REDIRECT_PATH = '/oauthredirect';

/** Decides what the router opens for the app's start (`initial`) and for each later link. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }) {
  // The router misses a link that restarts a killed app from its old task, and one that takes
  // over 150 ms to read. expo-linking keeps the latest link until it is cleared.
  const link = (initial && getLinkingURL()) || path;
  clearInitialURL();

  if (!link.includes(`:${OAUTH_REDIRECT_PATH}`)) return link;
  // Google's redirect is for expo-auth-session, and no route matches it. Null keeps the current
  // screen. After a cold start, the sign-in that it belonged to is lost.
  return initial ? '/' : null;
}
