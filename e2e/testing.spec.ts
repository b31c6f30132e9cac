import {
  completeHandshake,
  expect,
  findAssignment,
  pressButton,
  signUpOwner,
  startTesting,
  test,
  type TestServer,
} from './support';
import { addActiveTesters, logMissingSession, signUpPartners } from './support/testing-scenarios';

async function setUpActiveTest(server: TestServer) {
  const owner = await signUpOwner(server, 'Priya', 'Tide Notes');
  const tester = await signUpOwner(server, 'Sam', 'Fern Budget');
  return { owner, tester, assignment: await startTesting(server, tester, owner) };
}

test('acceptance 7: a removed app is flagged when Testing opens, and the owner sees the flag', async ({
  server,
  openApp,
}) => {
  const { owner, tester } = await setUpActiveTest(server);
  await server.advanceClock({ hours: 1 });
  const testerApp = await openApp(tester);

  await testerApp.removeApp(owner.app.packageId);
  await testerApp.page.getByRole('tab', { name: /Testing/ }).click();

  await expect(testerApp.page.getByText('Flagged', { exact: true })).toBeVisible();
  await expect(testerApp.page.getByText(/Reinstall and open it .* your 1 credit/)).toBeVisible();
  const { page: ownerPage } = await openApp(owner, { route: '/my-app' });
  await expect(ownerPage.getByRole('button', { name: /Sam.*Flagged/ })).toContainText(
    /Removed your app\. Dropped in 2[34] h/,
  );
});

test('acceptance 8: a flag left for 24 h drops the tester, reverses the credits and offers a replacement', async ({
  server,
  openApp,
}) => {
  const { owner, tester, assignment } = await setUpActiveTest(server);
  await signUpOwner(server, 'Mara', 'Trail Log');
  await logMissingSession(server, tester, assignment.id);
  expect((await tester.api.getMe()).credits).toBe(1);

  await server.advanceClock({ hours: 24 });

  const { page: testerPage } = await openApp(tester, { route: '/testing' });
  await expect(testerPage.getByRole('button', { name: '0 credits' })).toBeVisible();
  await pressButton(testerPage, /Tide Notes.*Dropped/);
  await expect(testerPage.getByText(/You lost 1 credit\./)).toBeVisible();
  const { page: ownerPage } = await openApp(owner, { route: '/my-app' });
  await expect(ownerPage.getByText('Replacing Sam')).toBeVisible();
  await expect(ownerPage.getByText(/Asking Mara\./)).toBeVisible();
});

test('acceptance 9: the 12th active tester starts the test on day 1 of 14', async ({
  server,
  openApp,
}) => {
  const owner = await signUpOwner(server, 'Priya', 'Tide Notes');
  await addActiveTesters(server, owner, 11);
  const { page } = await openApp(owner, { route: '/my-app' });
  await expect(page.getByText('Recruiting')).toBeVisible();

  await startTesting(server, await signUpOwner(server, 'Sam', 'Fern Budget'), owner);

  await expect(page.getByRole('heading', { name: 'Day 1 of 14' })).toBeVisible();
  await expect(page.getByText('Recruiting')).toBeHidden();
  await expect(page.getByText('That’s a dozen!')).toBeVisible();
  expect((await owner.api.getApp(owner.app.id)).status).toBe('testing');
});

test('the setup steps make an assignment active', async ({ server, openApp }) => {
  const owner = await signUpOwner(server, 'Priya', 'Tide Notes');
  const tester = await signUpOwner(server, 'Sam', 'Fern Budget');
  await completeHandshake(tester, owner);
  const app = await openApp(tester, {
    route: '/testing',
    phone: { defaultInstallStatus: { status: 'missing' } },
  });
  const { page } = app;

  await pressButton(page, /Set up this test/);
  await pressButton(page, 'Open the group');
  await pressButton(page, 'I joined the group');
  await pressButton(page, /^Opt-in link$/);
  await pressButton(page, 'Install from Play');
  await app.installApp(owner.app.packageId);
  await app.returnToForeground();
  await pressButton(page, 'I opted in');
  await pressButton(page, /^Open app$/);
  await pressButton(page, 'Go to Testing');

  await expect(page.getByText('Day 1/14 · +1 credit')).toBeVisible();
  expect((await findAssignment(tester, owner.app)).state).toBe('active');
});

test('a Session that is queued offline keeps its day', async ({ server, openApp }) => {
  const { owner, tester } = await setUpActiveTest(server);
  await server.advanceClock({ days: 1 });
  const { page, setOffline } = await openApp(tester, { route: '/testing' });
  await page.getByText('Due today').waitFor();
  await setOffline(true);
  await pressButton(page, /Open app/);
  await expect(page.getByText('1 of 1 app opened today')).toBeVisible();

  await server.advanceClock({ days: 1 });
  await setOffline(false);

  await expect(page.getByRole('button', { name: '2 credits' })).toBeVisible();
  await expect(page.getByText('Due today')).toBeVisible();
  const { days } = await findAssignment(tester, owner.app);
  expect(days.slice(0, 3)).toEqual(['counted', 'counted', 'today']);
});

test('the next app due is in view on return from an app', async ({ server, openApp }) => {
  const tester = await signUpOwner(server, 'Sam', 'Fern Budget');
  for (const owner of await signUpPartners(server, 6)) await startTesting(server, tester, owner);
  await server.advanceClock({ days: 1 });
  const { page, returnToForeground } = await openApp(tester, { route: '/testing' });
  const { items } = await tester.api.listAssignments({ scope: 'open' });
  const getOpenButton = (index: number) =>
    page.getByRole('button', { name: `Open app: ${items[index]?.app.name}` });
  await getOpenButton(3).click();
  await page.getByText('1 of 6 apps opened today').waitFor();
  await page.mouse.wheel(0, 600);
  await expect(getOpenButton(0)).not.toBeInViewport();

  await returnToForeground();

  await expect(getOpenButton(0)).toBeInViewport();
});

test('stopping a test takes the credits that the dialog names', async ({ server, openApp }) => {
  const { tester, assignment } = await setUpActiveTest(server);
  const { page } = await openApp(tester, { route: `/assignments/${assignment.id}` });

  await pressButton(page, 'Stop testing');
  await expect(page.getByText(/You lose the 1 credit you earned/)).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Stop testing' }).click();

  await expect(page.getByText('You stopped testing. You lost 1 credit.')).toBeVisible();
  expect((await tester.api.getMe()).credits).toBe(0);
});
