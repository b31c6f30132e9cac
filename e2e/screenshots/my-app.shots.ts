import { randomUUID } from 'node:crypto';

import {
  captureScreen,
  completeHandshake,
  logSession,
  signUpOwner,
  startTesting,
  test,
  type TestServer,
} from '../support';
import { captureRequestStates } from '../support/capture-request-states';
import { LONGEST_APP_NAME } from '../support/long-names';
import { createLongNameTest } from '../support/report-scenarios';
import { addActiveTesters, logMissingSession } from '../support/testing-scenarios';

const DAY_COUNT = 5;
const COMPLETED_DAY_COUNT = 14;
const BOOST_COST = 10;

test('a first and a second app', async ({ server, openApp }) => {
  const member = await server.signUp('Sam Rivera');
  const { page, restart } = await openApp(member, { route: '/my-app' });
  await page.getByText('Get 12 testers for your app').waitFor();
  await captureScreen(page, 'my-app-empty');

  const registration = { name: 'Tide Notes', packageId: 'com.example.tide', groupConfirmed: true };
  await member.api.createApp(registration);
  const app = await member.api.createApp({
    ...registration,
    name: LONGEST_APP_NAME,
    packageId: 'org.example.neighbourhood.tool_library',
  });
  await completeHandshake(await signUpOwner(server, 'Mara', 'Trail Log'), { ...member, app });
  await restart('/my-app');
  await page.getByText('1 waiting to install').waitFor();
  await captureScreen(page, 'my-app-recruiting');

  await page.getByText('Find partners').scrollIntoViewIfNeeded();
  await captureScreen(page, 'my-app-recruiting-partners');
  await captureScreen(page, 'my-app-recruiting-end', { scrollsToEnd: true });

  await page.getByRole('tab', { name: 'Tide Notes' }).click();
  await page.getByRole('button', { name: 'See all' }).click();
  await page.getByText('No testers right now').waitFor();
  await captureScreen(page, 'my-app-testers-empty');
});

test('a test from its first day to a dropout', async ({ server, openApp }) => {
  const owner = await signUpOwner(server, 'Sam Rivera', 'Tide Notes');
  await owner.api.updateApp(owner.app.id, {
    completedSetupSteps: ['release_published', 'opt_in_link_checked', 'countries_set'],
  });
  const testers = await addActiveTesters(server, owner, 16);
  const { page, restart } = await openApp(owner, { route: '/my-app' });
  await page.getByText('That’s a dozen!').waitFor();
  await captureScreen(page, 'my-app-celebration');

  for (let day = 2; day <= DAY_COUNT; day++) {
    await server.advanceClock({ days: 1 });
    const openers = testers.filter((_, index) => (index + day) % DAY_COUNT !== 0);
    await Promise.all(openers.map((tester) => logSession(server, tester, tester.assignmentId)));
  }
  for (const tester of testers.slice(0, 1)) {
    await logMissingSession(server, tester, tester.assignmentId);
  }
  await restart('/my-app');
  await page.getByText('Flagged', { exact: true }).waitFor();
  await captureScreen(page, 'my-app');

  await page.getByRole('button', { name: 'See all' }).click();
  await page.getByRole('tab', { name: 'Current' }).waitFor();
  await captureScreen(page, 'my-app-testers');

  await page.getByRole('button', { name: /Idris/ }).click();
  await page.getByText('Joined by').waitFor();
  await captureScreen(page, 'my-app-tester');

  await signUpOwner(server, 'Priya', 'Plant Clock');
  for (const tester of testers.slice(1, 5)) await tester.api.leaveAssignment(tester.assignmentId);
  await restart('/my-app');
  await page.getByText('Below 12 testers').waitFor();
  await captureScreen(page, 'my-app-below-twelve');

  await page.getByText('Find partners').scrollIntoViewIfNeeded();
  await captureScreen(page, 'my-app-replacements');

  const stopButtons = page.getByRole('button', { name: /^Stop looking for/ });
  await stopButtons.first().click();
  await captureScreen(page, 'my-app-replacement-stop');
});

async function signUpOwnerOfCompletedApp(server: TestServer) {
  const owner = await signUpOwner(server, 'Sam Rivera', 'Tide Notes');
  const testers = await addActiveTesters(server, owner, 12);
  for (let day = 1; day < COMPLETED_DAY_COUNT; day++) {
    await server.advanceClock({ days: 1 });
    await Promise.all(testers.map((tester) => logSession(server, tester, tester.assignmentId)));
  }
  await server.advanceClock({ days: 1, hours: 1 });
  return owner;
}

test('a completed app', async ({ server, openApp }) => {
  const owner = await signUpOwnerOfCompletedApp(server);

  const { page, restart } = await openApp(owner, { route: '/my-app' });
  await page.getByText('Day 14 of 14').waitFor();
  await captureScreen(page, 'my-app-completed');

  await captureScreen(page, 'my-app-completed-end', { scrollsToEnd: true });

  await page.getByRole('button', { name: 'See all' }).click();
  await page.getByRole('tab', { name: 'Current' }).waitFor();
  await captureScreen(page, 'my-app-completed-testers');

  await restart(`/my-apps/${owner.app.id}/readiness`);
  await page.getByText('Has Google answered?').waitFor();
  await captureScreen(page, 'readiness-outcome');
  await page.getByRole('button', { name: 'Approved' }).click();
  await captureScreen(page, 'readiness-outcome-confirm');
  await page.getByRole('button', { name: 'Record approval' }).click();
  await page.getByText('Approved on').waitFor();
  await captureScreen(page, 'readiness-approved');
});

test('a new round before Google has answered', async ({ server, openApp }) => {
  const owner = await signUpOwnerOfCompletedApp(server);
  await owner.api.startRound(owner.app.id);

  const { page } = await openApp(owner, { route: `/my-apps/${owner.app.id}/readiness` });
  await page.getByText('Google’s answer to round 1').waitFor();
  await captureScreen(page, 'readiness-previous-outcome', { scrollsToEnd: true });
});

test('a boosted app', async ({ server, openApp }) => {
  const owner = await signUpOwner(server, 'Sam Rivera', 'Tide Notes');
  const { id } = await startTesting(server, owner, await signUpOwner(server, 'Mara', 'Trail Log'));
  for (let credits = 1; credits < BOOST_COST; credits++) {
    await server.advanceClock({ days: 1 });
    await logSession(server, owner, id);
  }
  await owner.api.boostApp(owner.app.id, { id: randomUUID() });

  const { page } = await openApp(owner, { route: '/my-app' });
  await page.getByText(/^Boosted/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'my-app-boosted');
});

test('request states of My App, with the longest names', async ({ server, openApp }) => {
  const { owner, tester, assignment } = await createLongNameTest(server);
  await logMissingSession(server, tester, assignment.id);

  await captureRequestStates(server, await openApp(owner), [
    ['my-app', '/my-app', 'Day 0 of 14'],
    ['my-app-testers', `/my-apps/${owner.app.id}/testers`, 'Removed your app'],
    ['my-app-tester', `/assignments/${assignment.id}`, 'Joined by'],
  ]);
});
