import { createHash } from 'node:crypto';

import { exchangeCodeAsync, type TokenResponse } from 'expo-auth-session';
import { openAuthSessionAsync, type WebBrowserAuthSessionResult } from 'expo-web-browser';

import { createGoogleSignIn } from './google-sign-in';

jest.mock('expo-application', () => ({ applicationId: 'app.dozen.android' }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  exchangeCodeAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual<typeof import('node:crypto')>('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (_algorithm: string, text: string) =>
      crypto.createHash('sha256').update(text).digest('base64'),
  };
});

const REDIRECT_URI = 'app.dozen.android:/oauthredirect';
const googleSignIn = createGoogleSignIn('client-id');

/** Makes the browser return to the app with `query`, and with the request's state by default. */
function mockRedirect(query: Record<string, string>) {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (authorizationUrl) => {
    const state = new URL(authorizationUrl).searchParams.get('state') ?? '';
    return { type: 'success', url: `${REDIRECT_URI}?${new URLSearchParams({ state, ...query })}` };
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  mockRedirect({ code: 'authorization-code' });
  jest.mocked(exchangeCodeAsync).mockResolvedValue({ idToken: 'id-token' } as TokenResponse);
});

test('returns the ID token for which the code was exchanged', async () => {
  expect(await googleSignIn.signIn()).toEqual({ status: 'signedIn', idToken: 'id-token' });
  expect(jest.mocked(exchangeCodeAsync).mock.lastCall?.[0]).toMatchObject({
    code: 'authorization-code',
    redirectUri: REDIRECT_URI,
  });
});

test('sends the PKCE verifier that matches its challenge', async () => {
  await googleSignIn.signIn();

  const authorizationUrl = new URL(jest.mocked(openAuthSessionAsync).mock.lastCall![0]);
  const verifier = jest.mocked(exchangeCodeAsync).mock.lastCall![0].extraParams!.code_verifier!;
  expect(authorizationUrl.searchParams.get('code_challenge')).toBe(
    createHash('sha256').update(verifier).digest('base64url'),
  );
});

test('fails when the redirect has another state', async () => {
  mockRedirect({ code: 'authorization-code', state: 'other-state' });

  expect(await googleSignIn.signIn()).toEqual({ status: 'failed' });
});

test('is cancelled when the member declines at Google', async () => {
  mockRedirect({ error: 'access_denied' });

  expect(await googleSignIn.signIn()).toEqual({ status: 'cancelled' });
});

test('is cancelled when the member closes the browser', async () => {
  jest
    .mocked(openAuthSessionAsync)
    .mockResolvedValue({ type: 'dismiss' } as WebBrowserAuthSessionResult);

  expect(await googleSignIn.signIn()).toEqual({ status: 'cancelled' });
});

test('fails when the code exchange fails', async () => {
  jest.mocked(exchangeCodeAsync).mockRejectedValue(new Error('Network request failed'));

  expect(await googleSignIn.signIn()).toEqual({ status: 'failed' });
});
