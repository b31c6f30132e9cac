export const OAUTH_REDIRECT_PATH = '/oauthredirect';

/**
 * Google's redirect is for expo-auth-session, and no route matches it. Null keeps the current
 * screen; after a cold start, the sign-in that it belonged to is lost and the app opens normally.
 */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }) {
  if (!path.includes(`:${OAUTH_REDIRECT_PATH}`)) return path;
  return initial ? '/' : null;
}
