import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildAppSummary,
  buildAssignment,
  buildFlag,
  getTimeInHours,
  renderApp,
  type TestOptions,
} from '@/dev/testing';
import type { Assignment, SessionReport } from '@/shared/api';

import * as headingModule from './components/assignment-heading';

const HOUR_MS = 60 * 60_000;
const PACKAGE_ID = buildAppSummary().packageId;
const MISSING = { defaultInstallStatus: { status: 'missing' } } as const;

function buildNamedAssignment(name: string, overrides?: Partial<Assignment>) {
  const app = buildAppSummary({ name, packageId: `com.example.${name.toLowerCase()}` });
  return buildAssignment({ app, ...overrides });
}

function buildFlaggedAssignment(overrides?: Partial<Assignment>) {
  return buildAssignment({ state: 'flagged', flag: buildFlag(), earnedCredits: 6, ...overrides });
}

async function renderTesting(assignments: Assignment[], options?: TestOptions) {
  const app = await renderApp('/testing', { ...options, data: { assignments } });
  await advanceTime(0);
  return {
    ...app,
    getSessions: () => app.server.getRequestBodies<SessionReport>('POST /sessions'),
  };
}

afterEach(() => jest.restoreAllMocks());

describe('the list', () => {
  test('orders flagged, due, to set up, done and past tests', async () => {
    await renderTesting([
      buildNamedAssignment('Ended', { state: 'completed' }),
      buildNamedAssignment('Opened', { isTodayCounted: true }),
      buildNamedAssignment('Pending', { state: 'pending_optin', optedIn: false }),
      buildNamedAssignment('Unopened'),
      buildNamedAssignment('Removed', { state: 'flagged', flag: buildFlag() }),
    ]);
    await screen.findByText('Past tests');

    const names = screen.getAllByText(/^(Ended|Opened|Pending|Unopened|Removed)$/);

    expect(names.map((name) => name.props.children)).toEqual([
      'Removed',
      'Unopened',
      'Pending',
      'Opened',
      'Ended',
    ]);
  });

  test('lists the test with the nearest setup deadline first', async () => {
    const pending = { state: 'pending_optin', optedIn: false } as const;
    await renderTesting([
      buildNamedAssignment('Newer', { ...pending, createdAt: getTimeInHours(-1) }),
      buildNamedAssignment('Older', { ...pending, createdAt: getTimeInHours(-60) }),
    ]);

    const names = await screen.findAllByText(/^(Newer|Older)$/);

    expect(names.map((name) => name.props.children)).toEqual(['Older', 'Newer']);
  });

  test('counts only started, unpaused tests in the header and the tab badge', async () => {
    await renderTesting([
      buildFlaggedAssignment(),
      buildAssignment(),
      buildAssignment({ isTodayCounted: true }),
      buildAssignment({ isPaused: true }),
      buildAssignment({ state: 'pending_optin' }),
    ]);

    expect(await screen.findByText('1 of 3 apps opened today')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Testing, 2 due today' })).toBeOnTheScreen();
  });

  test('collapses a done card until it is tapped', async () => {
    const { pressButton, phone } = await renderTesting([buildAssignment({ isTodayCounted: true })]);
    await screen.findByText('Day 3/14 · +1 credit');
    expect(screen.queryByText('Opt-in link')).toBeNull();

    await pressButton(/Tide Notes/);
    await pressButton(/Opt-in link/);

    expect(phone.getState().openedUrls).toEqual([
      `https://play.google.com/apps/testing/${PACKAGE_ID}`,
    ]);
  });

  test('turns a cached done card due after the day ends offline', async () => {
    const { setOffline, phone } = await renderTesting([buildAssignment({ isTodayCounted: true })]);
    await screen.findByText('Done');
    await setOffline(true);

    phone.setState({ clockOffsetMs: 9 * HOUR_MS });
    await advanceTime(60_000);

    expect(screen.getByText('Due today')).toBeOnTheScreen();
  });

  test('leads to Discovery when there is nothing to test', async () => {
    const { pressButton, getPathname } = await renderTesting([]);

    await pressButton('Find apps to test');

    expect(getPathname()).toBe('/');
  });

  test('does not say "yet" to a member with past tests', async () => {
    await renderTesting([buildAssignment({ state: 'completed' })]);

    expect(await screen.findByText('Nothing to test right now')).toBeOnTheScreen();
  });

  test('offers "Join with an invite" once when only past tests are left', async () => {
    await renderTesting([buildAssignment({ state: 'completed' })]);
    await screen.findByText('Past tests');

    expect(screen.getAllByText('Join with an invite')).toHaveLength(1);
  });

  test('asks on a completed test’s card to stay opted in', async () => {
    const guidance = { followUp: 'stay_opted_in' } as const;
    await renderTesting([buildAssignment({ state: 'completed', guidance })]);

    expect(await screen.findByText(/Please stay opted in on Play/)).toBeOnTheScreen();
  });

  test('offers a retry when the list fails to load', async () => {
    let restoreRoute = () => {};
    const { pressButton } = await renderTesting([buildAssignment()], {
      setUp: (server) =>
        void (restoreRoute = server.refuse('GET /assignments', 429, 'rate_limited')),
    });
    await screen.findByText('We couldn’t load this');

    restoreRoute();
    await pressButton('Try again');

    expect(await screen.findByText('Due today')).toBeOnTheScreen();
  });

  test('does not mention credits to an external-only member', async () => {
    await renderTesting([buildFlaggedAssignment(), buildAssignment({ isTodayCounted: true })], {
      member: { isExternalOnly: true, credits: 8 },
    });

    expect(await screen.findByText(/to stay in the test/)).toBeOnTheScreen();
    expect(screen.queryByText(/credit/)).toBeNull();
  });

  test.each<[string, Partial<Assignment>, RegExp]>([
    ['a pause', { isPaused: true, pausedUntil: getTimeInHours(50.5) }, /paused for 50 h/],
    ['a suspended owner', { isPaused: true }, /developer’s account is suspended/],
    ['a copy from another store', { isInstalledFromPlay: false }, /didn’t come from Play/],
    ['a met commitment', { leaveOutcome: 'completion' }, /You’ve done your part/],
    ['a 15th day', { extraDaysEndAt: getTimeInHours(7 * 24) }, /Your 14 days are done, but/],
    ['a missed day', { missedDays: 1, inactiveFlagAt: getTimeInHours(8.5) }, /within 8 h to avoid/],
    ['unread messages', { unreadMessageCount: 2 }, /2 new messages from Priya Nair/],
  ])('explains %s on the card', async (_, overrides, expectedText) => {
    await renderTesting([buildAssignment(overrides)]);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('a flag', () => {
  test('names the time left and the penalty, limited to the balance', async () => {
    await renderTesting([buildFlaggedAssignment()], { member: { credits: 4 }, phone: MISSING });

    expect(
      await screen.findByText(/Reinstall and open it within 21 h to keep your 4 credits/),
    ).toBeOnTheScreen();
  });

  test('stops offering a reinstall once the app is back', async () => {
    const { phone, returnToForeground } = await renderTesting([buildFlaggedAssignment()], {
      phone: MISSING,
    });
    await screen.findByText('Reinstall from Play');

    phone.setState({ packages: { [PACKAGE_ID]: { status: 'installed', versionCode: 1 } } });
    await returnToForeground();

    expect(await screen.findByText(/It was missing from your phone/)).toBeOnTheScreen();
    expect(screen.queryByText('Reinstall from Play')).toBeNull();
  });

  test('stays visible while the Session that resolves it is queued', async () => {
    const { pressButton, setOffline } = await renderTesting([buildFlaggedAssignment()]);
    await screen.findByText('Flagged');
    await setOffline(true);

    await pressButton(/Open app/);

    expect(await screen.findByText(/Get back online within 21 h/)).toBeOnTheScreen();
  });
});

describe('"Open app"', () => {
  test('launches the app', async () => {
    const { pressButton, phone } = await renderTesting([buildAssignment()]);

    await pressButton(/Open app/);

    expect(phone.getState().launchedPackageIds).toEqual([PACKAGE_ID]);
  });

  test('sends a Session with the installer and the version', async () => {
    const assignment = buildAssignment();
    const { pressButton, getSessions } = await renderTesting([assignment]);

    await pressButton(/Open app/);

    expect(getSessions()).toMatchObject([
      {
        assignmentId: assignment.id,
        installed: true,
        installerPackageName: 'com.android.vending',
        versionCode: 1,
      },
    ]);
  });

  test('stamps the server’s time on a phone whose clock is 5 h ahead', async () => {
    const { pressButton, getSessions } = await renderTesting([buildAssignment()], {
      phone: { clockOffsetMs: 5 * HOUR_MS },
    });

    await pressButton(/Open app/);

    const openedAtMs = Date.parse(getSessions()[0]!.openedAt);
    expect(Math.abs(openedAtMs - Date.now())).toBeLessThan(1_000);
  });

  test('sends the current time zone of the phone', async () => {
    const { pressButton, phone, getSessions } = await renderTesting([buildAssignment()]);
    phone.setState(({ deviceInfo }) => ({
      deviceInfo: { ...deviceInfo, timeZone: 'Asia/Kathmandu' },
    }));

    await pressButton(/Open app/);

    expect(getSessions()).toMatchObject([{ timeZone: 'Asia/Kathmandu' }]);
  });

  test('reports a missing app and leaves the day due', async () => {
    const { pressButton, getSessions } = await renderTesting([buildAssignment()], {
      phone: MISSING,
    });

    await pressButton(/Open app/);

    expect(getSessions()).toMatchObject([{ installed: false }]);
    expect(screen.getByText('Tide Notes isn’t on this phone.')).toBeOnTheScreen();
    expect(screen.getByText('Due today')).toBeOnTheScreen();
  });

  test('counts a successful launch when the install status is unknown', async () => {
    const { pressButton, getSessions } = await renderTesting([buildAssignment()], {
      phone: { defaultInstallStatus: { status: 'unknown' } },
    });

    await pressButton(/Open app/);

    expect(getSessions()).toMatchObject([{ installed: true }]);
  });

  test('sends no Session when the launch fails', async () => {
    const { pressButton, getSessions } = await renderTesting([buildAssignment()], {
      phone: { defaultInstallStatus: { status: 'unknown' }, unlaunchablePackageIds: [PACKAGE_ID] },
    });

    await pressButton(/Open app/);

    expect(screen.getByText(/Tide Notes didn’t start/)).toBeOnTheScreen();
    expect(getSessions()).toEqual([]);
  });

  test('leads to the setup steps while "I opted in" is missing', async () => {
    const assignment = buildAssignment({ state: 'pending_optin', optedIn: false });
    const { pressButton, getPathname } = await renderTesting([assignment]);

    await pressButton(/Open app/);

    expect(getPathname()).toBe(`/assignments/${assignment.id}/setup`);
  });

  test('asks for consent before it checks or launches', async () => {
    const { pressButton, phone, getPathname } = await renderTesting([buildAssignment()], {
      member: { installCheckConsent: false },
    });

    await pressButton(/Open app/);

    expect(getPathname()).toBe('/consent');
    expect(phone.getState().launchedPackageIds).toEqual([]);
  });

  test('shows the card as done offline, also after a restart', async () => {
    const { pressButton, setOffline, restart } = await renderTesting([buildAssignment()]);
    await screen.findByText('Due today');
    await setOffline(true);

    await pressButton(/Open app/);
    await restart('/testing');

    expect(await screen.findByText('Day 3/14 · not sent yet')).toBeOnTheScreen();
  });

  test('confirms the counted day with a haptic on return', async () => {
    const play = jest.fn();
    const { pressButton, returnToForeground } = await renderTesting(
      [buildNamedAssignment('First'), buildNamedAssignment('Second')],
      { services: { haptics: { play } } },
    );
    await pressButton('Open app: First');

    await returnToForeground();

    expect(await screen.findByText('First counted for today')).toBeOnTheScreen();
    expect(screen.getByText('1 app to go')).toBeOnTheScreen();
    expect(play.mock.calls).toEqual([['success']]);
  });

  test('does not say "All done" on return while a test is left to set up', async () => {
    const { pressButton, returnToForeground } = await renderTesting([
      buildNamedAssignment('First'),
      buildNamedAssignment('Second', { state: 'pending_optin', optedIn: false }),
    ]);
    await pressButton('Open app: First');

    await returnToForeground();

    expect(await screen.findByText('1 test to set up')).toBeOnTheScreen();
  });

  test('hides the confirmation when another screen opens', async () => {
    const { pressButton, returnToForeground } = await renderTesting([buildAssignment()]);
    await pressButton(/Open app/);
    await returnToForeground();
    await screen.findByText(/counted for today/);

    await pressButton('My reports');

    expect(screen.queryByText(/counted for today/)).toBeNull();
  });

  test('renders only the card of the opened app again', async () => {
    const heading = jest.spyOn(headingModule, 'AssignmentHeading');
    const { pressButton } = await renderTesting(
      ['First', 'Second', 'Third'].map((name) => buildNamedAssignment(name)),
    );
    await screen.findByText('0 of 3 apps opened today');
    heading.mockClear();

    await pressButton('Open app: First');
    await screen.findByText('Day 3/14 · +1 credit');

    const renderedNames = heading.mock.calls.map(([{ item }]) => item.assignment.app.name);
    expect(new Set(renderedNames)).toEqual(new Set(['First']));
  });
});

describe('the installed check', () => {
  test('runs when Testing opens and on each return to the foreground', async () => {
    const { server, returnToForeground } = await renderTesting([buildAssignment()]);
    await screen.findByText('Due today');
    expect(server.getRequests('POST /install-checks')).toHaveLength(1);

    await returnToForeground();
    await advanceTime(0);

    expect(server.getRequests('POST /install-checks')).toHaveLength(2);
  });
});
