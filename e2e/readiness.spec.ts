import { PLAY_INSTALLER } from '@/dev/fakes/phone-state';

import { expect, logSession, pressButton, signUpOwner, test } from './support';
import { createActiveTest } from './support/report-scenarios';
import { addActiveTesters } from './support/testing-scenarios';

const REPORT_TITLE = 'Crash when saving a note';
const REJECTION_DELAY_MS = 14 * 24 * 3_600_000;

test('a report goes through its fix, a new version and the retest into a draft', async ({
  server,
  openApp,
}) => {
  const { owner, tester, assignment } = await createActiveTest(server);
  const testerApp = await openApp(tester, { route: `/assignments/${assignment.id}/report` });
  await testerApp.page.getByLabel('Title').fill(REPORT_TITLE);
  await testerApp.page.getByLabel('Steps').fill('Write a note, then tap Save.');
  await pressButton(testerApp.page, 'Send report');

  const ownerApp = await openApp(owner, { route: `/my-apps/${owner.app.id}/readiness` });
  await pressButton(ownerApp.page, 'Go through the reports');
  await ownerApp.page.getByText(REPORT_TITLE).click();
  await pressButton(ownerApp.page, 'Mark fixed');
  await ownerApp.page.getByLabel('Version code').fill('12');
  await pressButton(ownerApp.page, 'Save fix');
  await expect(ownerApp.page.getByText(/doesn’t have this version yet/)).toBeVisible();
  await ownerApp.restart(`/my-apps/${owner.app.id}/application`);
  await expect(ownerApp.page.getByText(/No fix has reached testers/)).toBeVisible();

  await server.advanceClock({ days: 1 });
  await testerApp.installApp(owner.app.packageId, {
    status: 'installed',
    versionCode: 12,
    installerPackageName: PLAY_INSTALLER,
  });
  await testerApp.restart('/testing');
  await pressButton(testerApp.page, /^Open app/);
  await pressButton(testerApp.page, 'Retest');
  await pressButton(testerApp.page, 'It’s fixed');

  const expectedDraft = `I shipped 1 update to testers. I fixed 1 reported issue, and testers verified 1 in a retest. Fixed: “${REPORT_TITLE}”.`;
  await expect(ownerApp.page.getByText(expectedDraft)).toBeVisible();
  await pressButton(ownerApp.page, 'Copy: What did you change because of the test?');
  await expect.poll(async () => (await ownerApp.getPhone()).clipboardText).toBe(expectedDraft);
});

test('a feature of the test plan is suggested, and its tick and note reach the owner', async ({
  server,
  openApp,
}) => {
  const { owner, tester } = await createActiveTest(server);
  await server.advanceClock({ days: 1 });
  const { page: ownerPage } = await openApp(owner, { route: `/my-apps/${owner.app.id}/test-plan` });
  await pressButton(ownerPage, 'Add a feature');
  await ownerPage.getByLabel('What should testers try?').fill('Search your notes');
  await pressButton(ownerPage, 'Save');

  const { page, returnToForeground } = await openApp(tester, { route: '/testing' });
  await expect(page.getByText('Try today: Search your notes')).toBeVisible();
  await pressButton(page, /^Open app/);
  await expect(page.getByText('Try today:')).toBeHidden();
  await returnToForeground();
  await pressButton(page, 'Add a note');
  await page.getByRole('textbox', { name: 'Search your notes' }).fill('It skips checklists.');
  await pressButton(page, 'Save');

  await expect(ownerPage.getByText('Tried by 1 tester')).toBeVisible();
  await expect(ownerPage.getByText('It skips checklists.')).toBeVisible();
});

test('a rejection leads to a new round that keeps testers and answers', async ({
  server,
  openApp,
}) => {
  const owner = await signUpOwner(server, 'Sam', 'Tide Notes');
  const testers = await addActiveTesters(server, owner, 12);
  for (let day = 0; day < 14; day += 2) {
    await server.advanceClock({ days: 2 });
    await Promise.all(testers.map((tester) => logSession(server, tester, tester.assignmentId)));
  }
  await owner.api.saveApplicationAnswer(owner.app.id, 'audience', { answer: 'Weekend sailors.' });
  const returningTester = testers[0]!;
  const { page: testerPage } = await openApp(returningTester, {
    route: `/assignments/${returningTester.assignmentId}`,
  });
  await expect(testerPage.getByRole('heading', { name: 'Please stay opted in' })).toBeVisible();

  const { page } = await openApp(owner, { route: '/my-app' });
  await pressButton(page, 'Record Google’s answer');
  const rejectedAt = await server.getNow();
  await pressButton(page, 'Rejected');
  await pressButton(page, 'Record rejection');
  await expect(page.getByText(/^Rejected on/)).toBeVisible();
  await pressButton(page, 'Start a new round');
  await pressButton(page, 'Start round');
  await expect(page.getByText('Tide Notes · Round 2')).toBeVisible();

  await pressButton(testerPage, 'Join the new round');
  await expect(testerPage).toHaveURL(/\/setup$/);
  for (const tester of testers) {
    const { id } = await tester.api.acceptNewRound(tester.assignmentId);
    await tester.api.confirmOptIn(id);
    await logSession(server, tester, id);
  }
  const { eligibleAt = '' } = await owner.api.getApp(owner.app.id);
  expect(Date.parse(eligibleAt)).toBeGreaterThanOrEqual(rejectedAt.getTime() + REJECTION_DELAY_MS);

  await pressButton(page, 'Application drafts');
  await expect(page.getByText('Weekend sailors.')).toBeVisible();
  await expect(page.getByText('What did you do differently this time?')).toBeVisible();
  await page.getByText('Round 1', { exact: true }).click();
  await expect(page.getByText(/12 testers took part for at least 14 days/).first()).toBeVisible();
});
