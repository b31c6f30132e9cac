import type { Page } from '@playwright/test';

import {
  expect,
  getButton,
  logSession,
  pressButton,
  test,
  type AppDriver,
  type TestServer,
} from './support';
import { createActiveTest, fileReport, getGalleryScreenshots } from './support/report-scenarios';

const TITLE = 'Crash when saving a note';

async function getServerDay(server: TestServer) {
  return (await server.getNow()).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Goes offline on the open form, and files a bug with two screenshots. */
async function fileBugOffline({ page, setOffline, setPhone }: AppDriver) {
  await page.getByLabel('Title').waitFor();
  await setOffline(true);
  await setPhone({ pickedImages: getGalleryScreenshots(2) });
  await page.getByLabel('Title').fill(TITLE);
  await page.getByLabel('Steps').fill('Write a note, then tap Save.');
  await pressButton(page, 'Add screenshots');
  await getButton(page, 'Remove screenshot 2').waitFor();
  await pressButton(page, 'Send report');
  await expect(page).toHaveURL(/\/testing$/);
}

async function expectLoadedScreenshots(page: Page, count: number) {
  const images = getButton(page, /^View screenshot/).locator('img');
  await expect(images).toHaveCount(count);
  for (const image of await images.all()) {
    await expect(image).not.toHaveJSProperty('naturalWidth', 0);
  }
}

test('acceptance 10: a bug filed offline reaches the owner with both screenshots', async ({
  server,
  openApp,
}) => {
  const { owner, tester } = await createActiveTest(server);
  await server.advanceClock({ days: 1 });
  const testerApp = await openApp(tester, { route: '/testing' });
  await pressButton(testerApp.page, /^Report bug/);
  await fileBugOffline(testerApp);
  expect((await owner.api.listAppBugReports(owner.app.id)).items).toEqual([]);
  const { page } = await openApp(owner, { route: '/my-app' });

  await testerApp.setOffline(false);

  await pressButton(page, /1 new\s*of 1 report/);
  await page.getByText(TITLE).click();
  await expectLoadedScreenshots(page, 2);
});

test('a queued report survives a restart and a lost response, and keeps its day', async ({
  server,
  openApp,
}) => {
  const { owner, tester, assignment } = await createActiveTest(server);
  const app = await openApp(tester, { route: `/assignments/${assignment.id}/report` });
  const originalDay = await getServerDay(server);
  await fileBugOffline(app);
  await app.restart('/reports');
  await expect(app.page.getByText('Waiting to send')).toBeVisible();
  await server.advanceClock({ days: 1 });

  const uploadStatuses: number[] = [];
  await app.page.route(`${server.url}/bugs`, async (route) => {
    if (route.request().method() !== 'POST') return route.fallback();
    const response = await route.fetch();
    uploadStatuses.push(response.status());
    return uploadStatuses.length === 1 ? route.abort() : route.fulfill({ response });
  });
  await app.setOffline(false);

  await expect.poll(() => uploadStatuses, { timeout: 60_000 }).toEqual([201, 201]);
  await expect(app.page.getByText('Waiting to send')).toBeHidden();
  expect((await owner.api.listAppBugReports(owner.app.id)).items).toMatchObject([
    { title: TITLE, day: originalDay, imageUrls: [expect.any(String), expect.any(String)] },
  ]);
});

test('a fix is retested and verified once the reporter has its version', async ({
  server,
  openApp,
}) => {
  const { owner, tester, assignment } = await createActiveTest(server);
  const report = await fileReport(server, tester, { assignmentId: assignment.id, title: TITLE });
  const ownerPage = (await openApp(owner, { route: `/reports/${report.id}` })).page;
  await pressButton(ownerPage, 'Mark fixed');
  await ownerPage.getByLabel('Version code').fill('12');
  await pressButton(ownerPage, 'Save fix');
  await expect(ownerPage.getByText(/Idris doesn’t have this version yet/)).toBeVisible();

  await logSession(server, tester, assignment.id, { versionCode: 12 });
  const testerPage = (await openApp(tester, { route: '/reports' })).page;
  await testerPage.getByText('Please retest').click();
  await pressButton(testerPage, 'It’s fixed');

  await expect(ownerPage.getByText('Idris confirmed that it works.')).toBeVisible();
});

test('troubleshooting ends in a report that pauses the assignment', async ({ server, openApp }) => {
  const { tester, assignment } = await createActiveTest(server);
  const { page } = await openApp(tester, { route: `/assignments/${assignment.id}/troubleshoot` });

  await pressButton(page, 'Leave any internal test');
  await pressButton(page, 'Tell the developer');
  await pressButton(page, 'Send report');

  await expect
    .poll(async () => (await tester.api.getAssignment(assignment.id)).isPaused)
    .toBe(true);
});

test('a message appears in the open thread of its recipient', async ({ server, openApp }) => {
  const { owner, tester, assignment } = await createActiveTest(server);
  const route = `/assignments/${assignment.id}/thread`;
  const testerPage = (await openApp(tester, { route })).page;
  await expect(testerPage.getByText('No messages yet')).toBeVisible();
  const ownerPage = (await openApp(owner, { route })).page;

  await ownerPage.getByLabel('Message', { exact: true }).fill('Does sync work for you?');
  await pressButton(ownerPage, 'Send');

  await expect(testerPage.getByText('Does sync work for you?')).toBeVisible();
});
