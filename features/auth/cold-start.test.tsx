import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  advanceTime,
  buildReceivedInvite,
  FAKE_INVITE_TOKEN,
  renderApp,
  type TestOptions,
} from '@/dev/testing';

const INVITE_PATH = `/invite/${FAKE_INVITE_TOKEN}`;
const SETTLE_MS = 1_000;

/** `launchUrl` is the launch intent's link. The launcher and a notification start without one. */
async function startApp(launchUrl: string | null, options?: TestOptions) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(launchUrl);
  const app = await renderApp(null, options);
  await advanceTime(SETTLE_MS);
  return app;
}

test.each<[string, TestOptions, string]>([
  ['a member', {}, '/'],
  ['an external-only member', { member: { isExternalOnly: true } }, '/testing'],
  ['a visitor', { signedOut: true }, '/sign-in'],
])('the launcher opens the start screen of %s', async (_description, options, expectedPath) => {
  const { getPathname } = await startApp(null, options);

  expect(getPathname()).toBe(expectedPath);
});

test.each([false, true])(
  'a notification opens its screen when isExternalOnly is %s',
  async (isExternalOnly) => {
    const { getPathname } = await startApp(null, {
      member: { isExternalOnly },
      phone: { pendingTap: { id: 'notice', title: '', body: '', href: '/settings/help' } },
    });

    expect(getPathname()).toBe('/settings/help');
  },
);

test('a notification opens its tab', async () => {
  await startApp(null, {
    phone: { pendingTap: { id: 'notice', title: '', body: '', href: '/handshakes?box=incoming' } },
  });

  expect(await screen.findByText('No offers to answer')).toBeOnTheScreen();
});

test.each([false, true])('an App Link opens its invite when signedOut is %s', async (signedOut) => {
  const { getPathname } = await startApp(`https://dozen.test${INVITE_PATH}`, {
    signedOut,
    data: { receivedInvites: [buildReceivedInvite()] },
  });

  expect(getPathname()).toBe(INVITE_PATH);
});
