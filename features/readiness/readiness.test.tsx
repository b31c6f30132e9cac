import { screen } from '@testing-library/react-native';

import {
  buildAppOverview,
  buildEstimate,
  buildOwnApp,
  buildReadiness,
  renderApp,
} from '@/dev/testing';
import type { App, EligibilityEstimate, ReadinessCheck, ReadinessGap } from '@/shared/api';

type ReadinessOverrides = Parameters<typeof buildReadiness>[1];

const ELIGIBLE_AT = '2099-01-24T12:00:00Z';

async function renderOwnApp(
  screenName: 'my-app' | 'readiness',
  appOverrides: Partial<App>,
  readinessOverrides?: ReadinessOverrides,
) {
  const app = buildOwnApp({ status: 'testing', testerCount: 12, dayNumber: 7, ...appOverrides });
  const view = await renderApp(
    screenName === 'my-app' ? '/my-app' : `/my-apps/${app.id}/readiness`,
    {
      data: {
        overviews: [buildAppOverview({ app })],
        readiness: buildReadiness(app, readinessOverrides),
      },
    },
  );

  return { ...view, app };
}

function buildGapChecks(kind: ReadinessCheck['kind'], gap: ReadinessGap): ReadinessCheck[] {
  return [{ kind, status: 'gap', gap }];
}

describe('My App', () => {
  test.each<[string, Partial<EligibilityEstimate>, RegExp]>([
    [
      'restart the 14 days',
      { outlook: 'at_risk' },
      /one dropout restarts the 14 days\. An estimate/,
    ],
    [
      'move the date',
      { spareTesterCount: 1, eligibleAfterDropoutAt: '2099-01-27T12:00:00Z' },
      /^One dropout could move that to 27 January 2099\. An estimate/,
    ],
    [
      'keep the date',
      { spareTesterCount: 3, eligibleAfterDropoutAt: ELIGIBLE_AT },
      /^One dropout wouldn’t move that date\. An estimate/,
    ],
    [
      'keep the date, without mentioning a flagged tester that spares cover',
      { spareTesterCount: 2, flaggedTesterCount: 1, eligibleAfterDropoutAt: ELIGIBLE_AT },
      /^One dropout wouldn’t move that date\. An estimate/,
    ],
  ])('shows the estimated date, and that a dropout would %s', async (_, overrides, expected) => {
    const estimate = buildEstimate({ outlook: 'on_track', eligibleAt: ELIGIBLE_AT, ...overrides });

    await renderOwnApp('my-app', { estimate });

    expect(await screen.findByText(/on about 24 January 2099/)).toBeOnTheScreen();
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('says that the estimate counts a flagged tester', async () => {
    const estimate = buildEstimate({
      outlook: 'at_risk',
      eligibleAt: ELIGIBLE_AT,
      flaggedTesterCount: 1,
    });

    await renderOwnApp('my-app', { estimate });

    expect(await screen.findByText(/The date counts 1 flagged tester/)).toBeOnTheScreen();
  });

  test('names the flagged testers as the risk while a spare tester is left', async () => {
    const estimate = buildEstimate({
      outlook: 'at_risk',
      eligibleAt: ELIGIBLE_AT,
      eligibleAfterDropoutAt: ELIGIBLE_AT,
      spareTesterCount: 1,
      flaggedTesterCount: 1,
    });

    await renderOwnApp('my-app', { estimate });

    expect(await screen.findByText(/unless the flagged ones return/)).toBeOnTheScreen();
  });

  test('calls the date after a rejection an estimate', async () => {
    const estimate = buildEstimate({ outlook: 'rejected', eligibleAt: ELIGIBLE_AT });

    await renderOwnApp('my-app', { status: 'completed', estimate });

    expect(await screen.findByText(/at the earliest\. An estimate/)).toBeOnTheScreen();
  });

  test('does not ask for Google’s answer before the date to apply', async () => {
    const estimate = buildEstimate({ outlook: 'at_risk', eligibleAt: ELIGIBLE_AT });

    await renderOwnApp('my-app', { status: 'completed', estimate });

    expect(await screen.findByRole('button', { name: 'See readiness' })).toBeOnTheScreen();
    expect(screen.queryByText('Record Google’s answer')).toBeNull();
  });

  test('says why a completed app cannot apply yet', async () => {
    const estimate = buildEstimate({ outlook: 'on_track', eligibleAt: ELIGIBLE_AT });

    await renderOwnApp('my-app', { status: 'completed', estimate });

    expect(await screen.findByText(/Google counts each tester’s own 14/)).toBeOnTheScreen();
  });

  test('leads to the application drafts once the date is reached', async () => {
    const estimate = buildEstimate({ outlook: 'reached', eligibleAt: ELIGIBLE_AT });
    const { app, pressButton, getPathname } = await renderOwnApp('my-app', {
      status: 'completed',
      estimate,
    });

    await pressButton('Application drafts');

    expect(getPathname()).toBe(`/my-apps/${app.id}/application`);
  });

  test('lists no checks after an approval', async () => {
    await renderOwnApp('my-app', { status: 'completed' }, { outcome: 'approved' });

    expect(await screen.findByText(/testers have been thanked/)).toBeOnTheScreen();
    expect(screen.queryByText(/in place/)).toBeNull();
  });

  test('suggests publishing an update', async () => {
    const checks = buildGapChecks('updates', 'update_due');

    await renderOwnApp('my-app', {}, { checks, facts: { openReportCount: 3 } });

    expect(await screen.findByText(/Publish an update: 3 reports are open/)).toBeOnTheScreen();
  });

  test('leads to Play Console for an update when no report is open', async () => {
    const checks = buildGapChecks('updates', 'update_due');

    await renderOwnApp('my-app', {}, { checks, facts: { openReportCount: 0 } });

    expect(await screen.findByRole('button', { name: 'Open Play Console' })).toBeOnTheScreen();
  });

  test('asks whether a fix went to the closed track', async () => {
    const checks = buildGapChecks('updates', 'fix_not_delivered');
    const facts = { undeliveredVersionCode: 12, latestVersionCode: 9 };
    const { phone, pressButton } = await renderOwnApp('my-app', {}, { checks, facts });
    await screen.findByText(/version 12, but testers still have 9\. Did it go to the closed track/);

    await pressButton('Open Play Console');

    expect(phone.getState().openedUrls).toEqual(['https://play.google.com/console']);
  });

  test('says to keep recruiting when the console counts fewer testers', async () => {
    const checks = buildGapChecks('testers', 'console_count_low');
    const consoleCount = { testerCount: 9, ownTesterCount: 12, recordedAt: ELIGIBLE_AT };

    await renderOwnApp('my-app', {}, { checks, consoleCount });

    expect(
      await screen.findByText(/shows 9 of your 12 testers.*Keep recruiting/),
    ).toBeOnTheScreen();
  });

  test('names the features that nobody has tried, as typed', async () => {
    const checks = buildGapChecks('features', 'untried_features');
    const facts = { untriedFeatures: ['<b>Export</b>', '{{count}}', '$t(x)', 'Sync'] };

    await renderOwnApp('my-app', {}, { checks, facts });

    expect(
      await screen.findByText('Nobody has tried: <b>Export</b>, {{count}}, $t(x) and 1 more'),
    ).toBeOnTheScreen();
  });
});

describe('the readiness screen', () => {
  test('leads from a gap to its next action', async () => {
    const checks = buildGapChecks('features', 'no_test_plan');
    const { app, getPathname, pressButton } = await renderOwnApp('readiness', {}, { checks });

    await pressButton('Open the test plan');

    expect(getPathname()).toBe(`/my-apps/${app.id}/test-plan`);
  });

  test('has a row of days for each tester', async () => {
    await renderOwnApp(
      'readiness',
      {},
      {
        checks: [{ kind: 'engagement', status: 'pending' }],
        testers: [
          {
            assignmentId: 'a',
            displayName: 'Mara',
            days: ['counted', 'missed', 'counted'],
            countedDayCount: 2,
          },
        ],
      },
    );

    expect(await screen.findByText('Mara')).toBeOnTheScreen();
    expect(screen.getByLabelText('2 days counted, 1 missed')).toBeOnTheScreen();
  });

  test('does not promise approval when every check is met', async () => {
    await renderOwnApp('readiness', {}, { checks: [{ kind: 'testers', status: 'met' }] });

    expect(await screen.findByText(/Nobody can promise approval/)).toBeOnTheScreen();
  });

  test('records the count from Play Console', async () => {
    const { user, pressButton } = await renderOwnApp('readiness', {});
    await pressButton(/Count in Play Console/);

    await user.paste(screen.getByLabelText('Testers opted in'), ' 9 ');
    await pressButton('Save');

    expect(await screen.findByText(/9 there, 12 here/)).toBeOnTheScreen();
  });

  test('refuses a console count that is not a whole number', async () => {
    const { user, pressButton } = await renderOwnApp('readiness', {});
    await pressButton(/Count in Play Console/);

    await user.paste(screen.getByLabelText('Testers opted in'), '9.5');
    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/whole number/);
  });

  test('records a rejection after a confirmation', async () => {
    const { pressButton } = await renderOwnApp('readiness', { status: 'completed' });

    await pressButton('Rejected');
    await pressButton('Record rejection');

    expect(await screen.findByText(/^Rejected on/)).toBeOnTheScreen();
  });

  test('records the answer to the previous round during a new one', async () => {
    const { pressButton, server } = await renderOwnApp(
      'readiness',
      { status: 'recruiting' },
      { round: 2, isPreviousOutcomePending: true },
    );

    await pressButton('Rejected');
    await pressButton('Record rejection');

    expect(server.getRequestBodies('PUT /apps/{id}/outcome')).toEqual([{ outcome: 'rejected' }]);
  });

  test('explains why a new round was refused', async () => {
    const { server, pressButton } = await renderOwnApp('readiness', { status: 'completed' });
    server.refuse('POST /apps/{id}/rounds', 409, 'live_app_limit_reached');

    await pressButton('Start a new round');
    await pressButton('Start round');

    expect(await screen.findByText(/You already have 5 apps/)).toBeOnTheScreen();
  });

  test('offers a retry when it cannot load', async () => {
    await renderApp('/my-apps/unknown/readiness');

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});
