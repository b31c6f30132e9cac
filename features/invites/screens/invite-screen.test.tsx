import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildAssignment,
  buildReceivedInvite,
  FAKE_INVITE_TOKEN,
  renderApp,
  type TestOptions,
} from '@/dev/testing';

const INVITE_ROUTE = `/invite/${FAKE_INVITE_TOKEN}`;
const ACCEPT_ROUTE = 'POST /invites/{token}/accept';

type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

function openInvite(options?: TestOptions, invite = buildReceivedInvite(), route = INVITE_ROUTE) {
  return renderApp(route, { ...options, data: { receivedInvites: [invite], ...options?.data } });
}

async function signIn(app: RenderedApp) {
  await app.user.paste(await screen.findByLabelText('Email'), 'sam@example.com');
  await app.pressButton('Email me a code');
  fireEvent.changeText(await screen.findByLabelText('Code'), '012345');
  await advanceTime(0);
}

describe('a member', () => {
  test('joins and reaches the steps', async () => {
    const app = await openInvite();

    await app.pressButton('Join the test');

    expect(app.getPathname()).toBe(`/assignments/${app.server.data.assignments[0]?.id}/setup`);
  });

  test('who became external-only by joining goes back from the steps to Testing', async () => {
    const app = await openInvite();
    await screen.findByRole('button', { name: 'Join the test' });
    app.server.data.member.isExternalOnly = true;
    await app.pressButton('Join the test');

    await app.pressButton('Back');

    expect(app.getPathname()).toBe('/testing');
  });

  test('does not join after declining the installed check', async () => {
    const app = await openInvite({ member: { installCheckConsent: false } });
    await app.pressButton('Join the test');

    await app.pressButton('Not now');

    expect(app.getPathname()).toBe(INVITE_ROUTE);
    expect(app.server.getRequests(ACCEPT_ROUTE)).toEqual([]);
  });

  test('sees the price before joining', async () => {
    const invite = buildReceivedInvite();
    invite.preview.app.price = '2.99 USD';

    await openInvite({}, invite);

    expect(await screen.findByText(/This app costs 2.99 USD/)).toBeOnTheScreen();
  });

  test('is warned of a mismatch and can still join', async () => {
    await openInvite({}, buildReceivedInvite({ mismatches: ['country_mismatch'] }));

    expect(await screen.findByText(/isn’t open to your country/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Join the test' })).toBeEnabled();
  });

  test('is told why joining is refused', async () => {
    await openInvite({}, buildReceivedInvite({ refusalCode: 'external_tester_limit_reached' }));

    expect(await screen.findByText(/all the invited testers it can take/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Join the test' })).toBeDisabled();
  });

  test('who already joined is led to their test', async () => {
    const assignment = buildAssignment();
    const invite = buildReceivedInvite({ assignmentId: assignment.id });
    const app = await openInvite({ data: { assignments: [assignment] } }, invite);

    await app.pressButton('Open your test');

    expect(app.getPathname()).toBe(`/assignments/${assignment.id}`);
  });

  test('who owns the app is led to My App', async () => {
    const app = await openInvite({}, buildReceivedInvite({ refusalCode: 'own_app' }));

    await app.pressButton('Go to My App');

    expect(app.getPathname()).toBe('/my-app');
  });

  test('learns that the invite was revoked while it was open', async () => {
    const app = await openInvite();
    await screen.findByRole('button', { name: 'Join the test' });
    app.server.data.receivedInvites = [];

    await app.pressButton('Join the test');

    expect(await screen.findByText('Invite no longer valid')).toBeOnTheScreen();
  });

  test('can try again after joining failed offline', async () => {
    const app = await openInvite();
    await screen.findByRole('button', { name: 'Join the test' });
    await app.setOffline(true);

    await app.pressButton('Join the test');

    expect(await screen.findByText(/We can’t reach Dozen/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Join the test' })).toBeEnabled();
  });
});

describe('a signed-out visitor', () => {
  test('returns to the invite after a restart and sign-in', async () => {
    const app = await openInvite({ signedOut: true });
    await app.pressButton('Sign in to join');
    await app.restart();
    await screen.findByText(/Sign in to test Trail Log/);

    await signIn(app);

    expect(await screen.findByRole('button', { name: 'Join the test' })).toBeOnTheScreen();
  });

  test('is not shown a pending invite again after leaving it as a member', async () => {
    const app = await openInvite({ signedOut: true });
    await app.pressButton('Sign in to join');
    await signIn(app);
    await screen.findByRole('button', { name: 'Join the test' });
    await app.pressButton('Back');

    await app.restart();

    expect(app.getPathname()).toBe('/');
  });

  test('goes back to sign-in when the link started the app', async () => {
    const app = await openInvite({ signedOut: true });

    await app.pressButton('Back');

    expect(app.getPathname()).toBe('/sign-in');
  });

  test('sees the invite once a connection returns', async () => {
    const app = await openInvite({ signedOut: true, phone: { isOffline: true } });
    await screen.findByRole('button', { name: 'Try again' });

    await app.setOffline(false);

    expect(await screen.findByRole('heading', { name: 'Trail Log' })).toBeOnTheScreen();
  });

  test('signs in without an invalid invite', async () => {
    const app = await renderApp(INVITE_ROUTE, { signedOut: true });
    await screen.findByText('Invite no longer valid');
    await app.pressButton('Continue without one');

    await signIn(app);

    expect(app.getPathname()).toBe('/');
  });
});

describe('the install referrer', () => {
  function installFromPlay(installReferrer: string) {
    return openInvite({ signedOut: true, phone: { installReferrer } }, buildReceivedInvite(), '/');
  }

  test('opens its invite at the first start only', async () => {
    const app = await installFromPlay(FAKE_INVITE_TOKEN);
    await screen.findByRole('button', { name: 'Sign in to join' });

    await app.restart();

    expect(app.getPathname()).toBe('/sign-in');
  });

  test('of an ordinary install opens nothing', async () => {
    const app = await installFromPlay('utm_source=google-play&utm_medium=organic');

    await screen.findByRole('button', { name: 'Join with an invite' });

    expect(app.getPathname()).toBe('/sign-in');
  });
});
