import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';

import type { GoogleSignIn, GoogleSignInResult } from '../services';
import { OAUTH_REDIRECT_PATH } from './incoming-links';

const DISCOVERY = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

async function requestIdToken(clientId: string): Promise<GoogleSignInResult> {
  const redirectUri = `${applicationId}:${OAUTH_REDIRECT_PATH}`;
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'email'],
    prompt: Prompt.SelectAccount,
  });

  const result = await request.promptAsync(DISCOVERY);
  if (result.type === 'error') {
    return { status: result.params.error === 'access_denied' ? 'cancelled' : 'failed' };
  }
  if (result.type !== 'success') return { status: 'cancelled' };

  const { code } = result.params;
  const { codeVerifier } = request;
  if (!code || !codeVerifier) return { status: 'failed' };
  const { idToken } = await exchangeCodeAsync(
    { clientId, redirectUri, code, extraParams: { code_verifier: codeVerifier } },
    DISCOVERY,
  );
  return idToken ? { status: 'signedIn', idToken } : { status: 'failed' };
}

/** The authorization code flow with PKCE, for an Android OAuth client, which has no secret. */
export function createGoogleSignIn(clientId: string): GoogleSignIn {
  return { signIn: () => requestIdToken(clientId).catch(() => ({ status: 'failed' })) };
}
