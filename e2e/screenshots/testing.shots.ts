import {
  captureScreen,
  completeHandshake,
  findAssignment,
  logSession,
  signUpOwner,
  startTesting,
  test,
  type TestServer,
} from '../support';
import { captureRequestStates } from '../support/capture-request-states';
import { LONGEST_APP_NAME } from '../support/long-names';
import { createLongNameTest, fileReport } from '../support/report-scenarios';
import { logMissingSession } from '../support/testing-scenarios';

const MISSED_DAY = 4;
const LAST_DAY = 9;
const COMMITMENT_DAY_COUNT = 21;

/** A tester on day 9 of four tests: one flagged, one due, one done and one stopped. */
async function setUpNinthDay(server: TestServer) {
  const tester = await signUpOwner(server, 'Sam Rivera', 'Tide Notes');
  const startTest = async (ownerName: string, appName: string) =>
    startTesting(server, tester, await signUpOwner(server, ownerName, appName));
  const flagged = await startTest('Idris', 'Pantry Pal');
  const due = await startTest('Mara', 'Trail Log');
  const done = await startTest('Wen', 'Chord Drill');
  const stopped = await startTest('Tom', 'Split Bill');
  await tester.api.leaveAssignment(stopped.id);

  for (let day = 2; day < LAST_DAY; day++) {
    await server.advanceClock({ days: 1 });
    const assignments = day === MISSED_DAY ? [flagged, done] : [flagged, due, done];
    for (const { id } of assignments) await logSession(server, tester, id);
  }
  await server.advanceClock({ days: 1 });
  await logSession(server, tester, done.id);
  await logMissingSession(server, tester, flagged.id);
  await server.advanceClock({ hours: 2 });
  return { tester, flagged, due, stopped };
}

test('a day of testing', async ({ server, openApp }) => {
  const { tester, flagged, due, stopped } = await setUpNinthDay(server);
  const phone = { packages: { [flagged.app.packageId]: { status: 'missing' as const } } };
  const app = await openApp(tester, { route: '/testing', phone });
  const { page } = app;
  await page.getByText('Due today').waitFor();
  await captureScreen(page, 'testing');

  await page.getByRole('button', { name: /Chord Drill/ }).click();
  await captureScreen(page, 'testing-done-expanded', { scrollsToEnd: true });

  await app.setOffline(true);
  await page.getByRole('button', { name: 'Open app: Trail Log' }).click();
  await page.getByText(/not sent yet/).waitFor();
  await app.returnToForeground();
  await captureScreen(page, 'testing-offline-return');
  await app.setOffline(false);

  await app.restart(`/assignments/${due.id}`);
  await page.getByText('Days counted').waitFor();
  await captureScreen(page, 'assignment');
  await captureScreen(page, 'assignment-end', { scrollsToEnd: true });
  await page.getByRole('button', { name: 'Stop testing' }).click();
  await captureScreen(page, 'assignment-stop');

  await app.restart(`/assignments/${stopped.id}`);
  await page.getByText(/Ended on/).waitFor();
  await captureScreen(page, 'assignment-ended');
});

test('from nothing to a first test', async ({ server, openApp }) => {
  const tester = await signUpOwner(server, 'Sam Rivera', 'Tide Notes');
  const app = await openApp(tester, {
    route: '/testing',
    phone: { defaultInstallStatus: { status: 'missing' } },
  });
  const { page } = app;
  await page.getByText('Nothing to test yet').waitFor();
  await captureScreen(page, 'testing-empty');

  const owner = await signUpOwner(server, 'Mara', LONGEST_APP_NAME);
  await completeHandshake(tester, owner);
  await page.getByText('To set up').waitFor();
  await captureScreen(page, 'testing-long-name');

  await page.getByRole('button', { name: /Set up this test/ }).click();
  await page.getByText('I joined the group').waitFor();
  await captureScreen(page, 'setup');

  const { id } = await findAssignment(tester, owner.app);
  await tester.api.confirmOptIn(id);
  await logSession(server, tester, id, { installerPackageName: 'org.fdroid.fdroid' });
  await app.installApp(owner.app.packageId);
  await page.getByText('Go to Testing').waitFor();
  await captureScreen(page, 'setup-finished');

  await page.getByText('Go to Testing').click();
  await page.getByText('All done for today').waitFor();
  await captureScreen(page, 'testing-all-done');
});

test('a paused test', async ({ server, openApp }) => {
  const tester = await signUpOwner(server, 'Sam Rivera', 'Tide Notes');
  const { id } = await startTesting(server, tester, await signUpOwner(server, 'Mara', 'Trail Log'));
  await server.advanceClock({ days: 1 });
  await fileReport(server, tester, {
    assignmentId: id,
    type: 'session_failed',
    title: 'It closes at the splash screen',
  });
  await server.advanceClock({ days: 2 });

  const { page } = await openApp(tester, { route: '/testing' });
  await page.getByText(/your deadlines are paused/).waitFor();
  await captureScreen(page, 'testing-paused');
});

test('a commitment that is met', async ({ server, openApp }) => {
  const tester = await signUpOwner(server, 'Sam Rivera', 'Tide Notes');
  const { id } = await startTesting(server, tester, await signUpOwner(server, 'Mara', 'Trail Log'));
  for (let day = 1; day < COMMITMENT_DAY_COUNT; day++) {
    await server.advanceClock({ days: 1 });
    await logSession(server, tester, id);
  }
  await server.advanceClock({ days: 1, hours: 1 });

  const { page } = await openApp(tester, { route: '/testing' });
  await page.getByText(/You’ve done your part/).waitFor();
  await captureScreen(page, 'testing-commitment-met');

  await page.getByRole('button', { name: 'Finish', exact: true }).click();
  await page.getByRole('button', { name: 'Finish testing' }).click();
  await page.getByText('Past tests').waitFor();
  await captureScreen(page, 'testing-past-only');

  await page.getByRole('button', { name: /Trail Log/ }).click();
  await page.getByText(/Completed on/).waitFor();
  await captureScreen(page, 'assignment-completed');
});

test('an external-only member', async ({ server, openApp }) => {
  const owner = await signUpOwner(server, 'Mara', 'Trail Log');
  const tester = await server.signUp('Noor Haddad');
  const { token } = await owner.api.createInvite(owner.app.id);
  const { id } = await tester.api.acceptInvite(token);
  await tester.api.confirmOptIn(id);
  await logSession(server, tester, id);
  await server.advanceClock({ days: 1 });

  const { page, restart } = await openApp(tester);
  await page.getByText('Due today').waitFor();
  await captureScreen(page, 'testing-external-only');

  await restart(`/assignments/${id}`);
  await page.getByText('Day counted').waitFor();
  await captureScreen(page, 'assignment-external-only');
});

test('request states of Testing, with the longest names', async ({ server, openApp }) => {
  const { tester, assignment } = await createLongNameTest(server);
  const paidOwner = await signUpOwner(server, 'Wen', `${LONGEST_APP_NAME.slice(0, -1)}2`);
  await paidOwner.api.replaceAppRequirements(paidOwner.app.id, {
    countries: [],
    price: '2.99 USD',
    accessNotes: 'Sign in as demo@example.com with the password “receipts”.',
  });
  await completeHandshake(tester, paidOwner);
  const pending = await findAssignment(tester, paidOwner.app);
  await server.advanceClock({ days: 2 });

  await captureRequestStates(server, await openApp(tester), [
    ['testing', '/testing', 'You missed yesterday'],
    ['assignment', `/assignments/${assignment.id}`, 'You missed yesterday'],
    ['setup', `/assignments/${pending.id}/setup`, 'Notes from the developer'],
    ['troubleshoot', `/assignments/${pending.id}/troubleshoot`, 'Use the right account'],
  ]);
});
