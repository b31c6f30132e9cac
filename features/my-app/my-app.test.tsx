import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildAppOverview,
  buildAssignment,
  buildEstimate,
  buildFlag,
  buildMemberSummary,
  buildOwnApp,
  getTimeInHours,
  renderApp,
} from '@/dev/testing';
import type { App, AppOverview, BoostRequest, ReplacementRequest } from '@/shared/api';

async function renderMyApp(appFields?: Partial<App>, overviewFields?: Partial<AppOverview>) {
  const overview = buildAppOverview({ app: buildOwnApp(appFields), ...overviewFields });
  const app = await renderApp('/my-app', { data: { overviews: [overview] } });

  return { ...app, appId: overview.app.id };
}

test('leads a member without an app to Register App', async () => {
  const { user, getPathname } = await renderApp('/my-app');

  await user.press(await screen.findByRole('button', { name: 'Register App' }));

  expect(getPathname()).toBe('/register');
});

test('opens the app that appId names, and switches to another', async () => {
  const named = buildAppOverview({ app: buildOwnApp({ name: 'Moss', packageId: 'app.moss' }) });
  const { user } = await renderApp(`/my-app?appId=${named.app.id}`, {
    data: { overviews: [buildAppOverview(), named] },
  });
  await screen.findByText('Moss · app.moss');

  await user.press(screen.getByRole('tab', { name: 'Fern Budget' }));

  expect(screen.getByText('Fern Budget · com.example.fern')).toBeOnTheScreen();
});

describe('progress', () => {
  test('counts spare testers and the day', async () => {
    await renderMyApp({ status: 'testing', testerCount: 15, dayNumber: 9 });

    expect(await screen.findByText('12 needed · 3 spare')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Day 9 of 14' })).toBeOnTheScreen();
  });

  test('counts no copy from another store as a spare', async () => {
    await renderMyApp({ testerCount: 15, estimate: buildEstimate({ testerCount: 13 }) });

    expect(await screen.findByText('12 needed · 1 spare')).toBeOnTheScreen();
    expect(screen.getByText('2 not from Play')).toBeOnTheScreen();
  });

  test('keeps testers who have not installed out of the count', async () => {
    await renderMyApp({ testerCount: 1 }, { pendingOptInCount: 11 });

    expect(await screen.findByText('11 waiting to install')).toBeOnTheScreen();
    expect(screen.getByLabelText('1 of 12 testers')).toBeOnTheScreen();
  });

  test('warns below 12 testers during the test', async () => {
    await renderMyApp({ status: 'testing', testerCount: 11, dayNumber: 5 });

    expect(await screen.findByText('Below 12 testers')).toBeOnTheScreen();
  });

  test('claims neither approval nor eligibility for a completed app', async () => {
    const estimate = buildEstimate({ outlook: 'reached', eligibleAt: getTimeInHours(-1) });
    await renderMyApp({ status: 'completed', testerCount: 12, dayNumber: 14, estimate });

    expect(await screen.findByText(/Check Play Console before you apply/)).toBeOnTheScreen();
    expect(screen.queryByText(/is approved|is eligible/i)).toBeNull();
  });

  test('defers the celebration until My App is in front', async () => {
    const play = jest.fn();
    const overview = buildAppOverview({ app: buildOwnApp({ testerCount: 11 }) });
    const { user, server } = await renderApp('/my-app', {
      data: { overviews: [overview] },
      services: { haptics: { play } },
    });
    await screen.findByText('Day 0 of 14');
    await user.press(screen.getByRole('tab', { name: 'Profile' }));

    Object.assign(overview.app, { status: 'testing', testerCount: 12, dayNumber: 1 });
    server.publish('apps');
    await advanceTime(1_000);
    await screen.findByText('Day 1 of 14', { includeHiddenElements: true });
    expect(play).not.toHaveBeenCalled();

    await user.press(screen.getByRole('tab', { name: 'My App' }));

    await screen.findByText('That’s a dozen!');
    expect(play.mock.calls).toEqual([['success']]);
  });

  test('celebrates the 12th tester until dismissed', async () => {
    const { pressButton, restart } = await renderMyApp({
      status: 'testing',
      testerCount: 12,
      dayNumber: 1,
    });
    await screen.findByText('That’s a dozen!');

    await pressButton('Close');
    await restart('/my-app');

    await screen.findByText('Day 1 of 14');
    expect(screen.queryByText('That’s a dozen!')).toBeNull();
  });
});

describe('the setup checklist', () => {
  async function tickAllSteps() {
    const app = await renderMyApp();
    for (const name of [/release is published/, /opt-in link works/, /Countries are set/]) {
      await app.user.press(await screen.findByRole('checkbox', { name }));
    }
    await screen.findByText('Your track is ready for testers.');
    return app;
  }

  test('saves the ticked steps', async () => {
    const { server } = await tickAllSteps();

    expect(server.getRequestBodies('PATCH /apps/{id}').at(-1)).toEqual({
      completedSetupSteps: ['release_published', 'opt_in_link_checked', 'countries_set'],
    });
  });

  test('is hidden once every step is ticked', async () => {
    await tickAllSteps();

    expect(screen.queryByText('Check your closed track')).toBeNull();
  });

  test('is hidden once the test has started', async () => {
    await renderMyApp({ status: 'testing', dayNumber: 6 });
    await screen.findByText('Day 6 of 14');

    expect(screen.queryByText('Check your closed track')).toBeNull();
  });

  test('removes a tick that could not be saved', async () => {
    const { user, server } = await renderMyApp();
    server.refuse('PATCH /apps/{id}', 409, 'app_archived');

    await user.press(await screen.findByRole('checkbox', { name: /Countries are set/ }));

    await screen.findByText('This app is archived.');
    expect(screen.getByRole('checkbox', { name: /Countries are set/ })).not.toBeChecked();
  });
});

test('omits "Opened today" while no tester is active', async () => {
  await renderMyApp({}, { activeCount: 0 });
  await screen.findByText('Reports');

  expect(screen.queryByText('Opened today')).toBeNull();
});

test('opens the reports from the tile that counts unread ones', async () => {
  const { pressButton, getPathname, appId } = await renderMyApp(
    {},
    { reportCount: 7, unreadReportCount: 2 },
  );

  await pressButton(/2 new/);

  expect(getPathname()).toBe(`/my-apps/${appId}/reports`);
});

test.each([
  [15, 1],
  [16, 0],
])(
  'with %i open assignments, shows "Find partners" %i times',
  async (openAssignmentCount, expectedCount) => {
    await renderMyApp({}, { openAssignmentCount });
    await screen.findByText('Reports');

    expect(screen.queryAllByText('Find partners')).toHaveLength(expectedCount);
  },
);

describe('Boost', () => {
  async function renderBoost() {
    const app = await renderMyApp();
    return {
      ...app,
      getRequestIds: () =>
        app.server.getRequestBodies<BoostRequest>('POST /apps/{id}/boosts').map(({ id }) => id),
      async buyBoost() {
        await app.pressButton(/for 10 credits/);
        await app.pressButton('Spend 10 credits');
      },
    };
  }

  test('shows the time left after a confirmed boost', async () => {
    const { buyBoost } = await renderBoost();

    await buyBoost();

    expect(await screen.findByText(/Boosted · 2[34] h left/)).toBeOnTheScreen();
  });

  test('retries a failed request with the same id', async () => {
    const { buyBoost, server, getRequestIds } = await renderBoost();
    const restoreRoute = server.refuse('POST /apps/{id}/boosts', 504, 'unavailable');
    await buyBoost();

    restoreRoute();
    await buyBoost();

    const [firstId] = getRequestIds();
    expect(getRequestIds()).toEqual([firstId, firstId]);
  });

  test('uses a new id for the next boost', async () => {
    const { buyBoost, getRequestIds } = await renderBoost();

    await buyBoost();
    await buyBoost();

    expect(new Set(getRequestIds()).size).toBe(2);
  });

  test('leads to Credits when the balance is too low', async () => {
    const { buyBoost, server, getPathname } = await renderBoost();
    server.refuse('POST /apps/{id}/boosts', 409, 'insufficient_credits');

    await buyBoost();

    expect(getPathname()).toBe('/credits');
  });
});

describe('a replacement request', () => {
  function renderRequest(fields: Partial<ReplacementRequest>) {
    const request: ReplacementRequest = {
      id: 'request-id',
      appId: 'app-id',
      assignmentId: 'assignment-id',
      state: 'open',
      replacedTesterName: 'Idris',
      askedCount: 0,
      askedNames: [],
      createdAt: '2027-01-10T09:00:00Z',
      ...fields,
    };
    return renderMyApp({}, { replacementRequests: [request] });
  }

  test.each<[Partial<ReplacementRequest>, RegExp]>([
    [{ progress: 'asking', askedNames: ['Mara', 'Wen'], askedCount: 5 }, /Mara, Wen and 3 others/],
    [{ progress: 'nobody_available' }, /Nobody available yet/],
    [{ progress: 'allowance_reached' }, /Testing another app releases one/],
    [{ state: 'filled', acceptedByName: 'Mara' }, /Mara accepted/],
  ])('describes %j', async (fields, expectedText) => {
    await renderRequest(fields);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('is cancelled after a confirmation', async () => {
    const { pressButton } = await renderRequest({ progress: 'nobody_available' });

    await pressButton(/Stop looking .* Idris/);
    await pressButton('Stop looking');

    await screen.findByText('We stopped looking.');
    expect(screen.queryByText('Replacing Idris')).toBeNull();
  });
});

describe('testers', () => {
  test('shows the reason and the deadline of a flag', async () => {
    const flag = buildFlag({ reason: 'inactive' });
    const tester = buildAssignment({ tester: buildMemberSummary(), state: 'flagged', flag });
    await renderMyApp({}, { testers: [tester] });

    expect(await screen.findByText(/Missed two days\. Dropped in 21 h/)).toBeOnTheScreen();
  });

  test('lists a flagged tester first, also from the last page', async () => {
    const app = buildOwnApp();
    const activeTesters = Array.from({ length: 100 }, () =>
      buildAssignment({ app, tester: buildMemberSummary() }),
    );
    const tester = buildMemberSummary({ displayName: 'Idris' });
    const flagged = buildAssignment({ app, tester, state: 'flagged', flag: buildFlag() });

    await renderApp(`/my-apps/${app.id}/testers`, {
      data: { assignments: [...activeTesters, flagged] },
    });

    const [firstName] = await screen.findAllByText(/^(Idris|Priya Nair)$/);
    expect(firstName).toHaveTextContent('Idris');
  });

  test('opens on the past testers of a completed app', async () => {
    const { pressButton } = await renderMyApp({ status: 'completed', dayNumber: 14 });

    await pressButton('See all');

    expect(await screen.findByRole('tab', { name: 'Past' })).toBeSelected();
  });

  test('lists past testers with the reason for their drop', async () => {
    const dropped = buildAssignment({
      tester: buildMemberSummary(),
      state: 'dropped',
      dropReason: 'opt_in_deadline',
    });
    const { user } = await renderApp(`/my-apps/${dropped.appId}/testers`, {
      data: { assignments: [dropped] },
    });
    await screen.findByText('No testers right now');

    await user.press(screen.getByRole('tab', { name: 'Past' }));

    expect(await screen.findByText('Didn’t set up in time.')).toBeOnTheScreen();
  });
});
