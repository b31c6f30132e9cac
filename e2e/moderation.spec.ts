import { randomUUID } from 'node:crypto';

import { expect, signUpOwner, test } from './support';
import {
  confirmAction,
  createReportedTest,
  reportMissingApp,
  signUpModerator,
} from './support/moderation';
import { confirmGroupAndSubmit, fillBasics, showNextStep } from './support/registration-form';

test('a reported message leads to a suspension, whose notice gives the reason', async ({
  server,
  openApp,
}) => {
  const { owner, tester, assignment } = await createReportedTest(server);
  const moderator = await signUpModerator(server);
  await tester.api.sendMessage(assignment.id, { id: randomUUID(), text: 'I sell reviews.' });
  const testerApp = await openApp(tester);
  const { page: ownerPage } = await openApp(owner, {
    route: `/assignments/${assignment.id}/thread`,
  });
  await ownerPage.getByRole('button', { name: 'Report message' }).click();
  await ownerPage.getByRole('radio', { name: 'Spam or scam' }).click();
  await ownerPage.getByRole('button', { name: 'Send to moderators' }).click();
  await ownerPage.getByText('A moderator will look at it.').waitFor();

  const { page } = await openApp(moderator, { route: '/admin' });
  await page.getByRole('button', { name: 'Message from Omar' }).click();
  await page.getByRole('button', { name: 'Suspend member' }).click();
  await confirmAction(page, 'Spam or selling reviews', 'Suspend');
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByText('No open cases')).toBeVisible();
  await expect(testerApp.page.getByText('Spam or selling reviews')).toBeVisible();
});

test('dismissing a flag makes the test active again', async ({ server, openApp }) => {
  const { tester, assignment } = await createReportedTest(server);
  await reportMissingApp(server, tester, assignment.id);
  const { page } = await openApp(await signUpModerator(server), { route: '/admin' });

  await page.getByRole('tab', { name: 'Flags · 1' }).click();
  await page.getByRole('button', { name: 'Dismiss: Omar' }).click();
  await confirmAction(page, 'The owner agreed', 'Dismiss');

  await expect(page.getByText('No flags')).toBeVisible();
  expect((await tester.api.getAssignment(assignment.id)).state).toBe('active');
});

test('an upheld dispute closes the report on the owner’s screen', async ({ server, openApp }) => {
  const { owner, report } = await createReportedTest(server);
  const moderator = await signUpModerator(server);
  const { page: ownerPage } = await openApp(owner, { route: `/reports/${report.id}` });
  await ownerPage.getByRole('button', { name: 'More actions' }).click();
  await ownerPage.getByRole('button', { name: 'Dispute this report' }).click();
  await ownerPage.getByRole('textbox', { name: 'Why is it invalid?' }).fill('It is empty.');
  await ownerPage.getByRole('button', { name: 'Send to moderators' }).click();
  await ownerPage.getByText('Dispute sent.').waitFor();

  const { page } = await openApp(moderator, { route: '/admin' });
  await page.getByRole('button', { name: 'Disputed report' }).click();
  await page.getByRole('button', { name: 'Uphold' }).click();
  await confirmAction(page, 'Empty or meaningless report', 'Uphold dispute');

  await expect(ownerPage.getByText(/moderator found .* invalid/)).toBeVisible();
});

test('a taken package id can be reported without losing the form', async ({ server, openApp }) => {
  const { app } = await signUpOwner(server, 'Kenji', 'Tide Notes');
  const moderator = await signUpModerator(server);
  const { page } = await openApp(await server.signUp('Sam'), { route: '/register' });
  await fillBasics(page, 'My Tide', app.packageId);
  await showNextStep(page, 'Details');
  await showNextStep(page, 'Tester group');
  await confirmGroupAndSubmit(page);

  await page.getByRole('button', { name: 'Report this package id' }).click();
  await page.getByRole('button', { name: 'Send to moderators' }).click();

  await expect(page.getByRole('textbox', { name: 'App name' })).toHaveValue('My Tide');
  const { items } = await moderator.api.listModerationCases();
  expect(items).toMatchObject([{ subjectId: app.id, category: 'package_id_claim' }]);
});

test('blocking removes a member’s app from Discovery until they are unblocked', async ({
  server,
  openApp,
}) => {
  await signUpOwner(server, 'Omar', 'Dice Tower');
  const { page, restart } = await openApp(await server.signUp('Sam'));
  await page.getByRole('button', { name: 'Dice Tower' }).click();

  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Block Omar' }).click();
  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await expect(page.getByText('No apps need testers yet')).toBeVisible();

  await restart('/settings/blocked');
  await page.getByRole('button', { name: 'Unblock Omar' }).click();
  await page.getByText('Omar is unblocked.').waitFor();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Dice Tower' })).toBeVisible();
});
