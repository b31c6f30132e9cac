import { clearInitialURL, getLinkingURL } from 'expo-linking';

import { redirectSystemPath } from './incoming-links';

jest.mock('expo-linking', () => ({ getLinkingURL: jest.fn(), clearInitialURL: jest.fn() }));

const ROOT_URL = 'dozen:///';
const INVITE_URL = 'https://dozen.test/invite/a';
const OAUTH_URL = 'app.dozen.android:/oauthredirect?code=a';

function setLatestLink(url: string | null) {
  jest.mocked(getLinkingURL).mockReturnValue(url);
}

beforeEach(() => {
  setLatestLink(null);
  jest.mocked(clearInitialURL).mockImplementation(() => setLatestLink(null));
});

test.each([
  ["ignores Google's redirect while the app runs", OAUTH_URL, false, null],
  ["opens the start screen for Google's redirect at a cold start", OAUTH_URL, true, '/'],
  ['follows any other link', INVITE_URL, true, INVITE_URL],
])('%s', (_title, path, initial, expected) => {
  expect(redirectSystemPath({ path, initial })).toBe(expected);
});

test('follows a link that the router missed at the start', () => {
  setLatestLink(INVITE_URL);

  expect(redirectSystemPath({ path: ROOT_URL, initial: true })).toBe(INVITE_URL);
});

test('does not follow a link again when the same process starts a new activity', () => {
  setLatestLink(INVITE_URL);
  redirectSystemPath({ path: INVITE_URL, initial: false });

  expect(redirectSystemPath({ path: ROOT_URL, initial: true })).toBe(ROOT_URL);
});
