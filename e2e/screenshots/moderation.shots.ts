import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import {
  captureOffline,
  captureScreen,
  signUpOwner,
  startTesting,
  test,
  type TestServer,
} from '../support';
import { LONGEST_APP_NAME, LONGEST_MEMBER_NAME } from '../support/long-names';
import {
  confirmAction,
  createReportedTest,
  reportMissingApp,
  signUpModerator,
} from '../support/moderation';

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name }).click();
}

/** Three cases, one dropped test, and two flags of Omar. */
async function createModerationQueue(server: TestServer) {
  const { owner, tester, assignment, report } = await createReportedTest(server);
  const otherOwner = await signUpOwner(server, LONGEST_MEMBER_NAME, LONGEST_APP_NAME);
  const otherAssignment = await startTesting(server, tester, otherOwner);
  const dropped = await startTesting(server, otherOwner, owner);
  await reportMissingApp(server, otherOwner, dropped.id);
  const message = await tester.api.sendMessage(assignment.id, {
    id: randomUUID(),
    text: 'I sell 5-star reviews, 50 for $20. Interested?',
  });
  await owner.api.reportAbuse({
    subjectType: 'message',
    subjectId: message.id,
    category: 'spam',
    note: 'He sends this to everyone he tests.',
  });
  await server.advanceClock({ hours: 25 });
  await owner.api.disputeBugReport(report.id, { note: 'There is no bug here.' });
  await owner.api.reportAbuse({
    subjectType: 'app',
    subjectId: otherOwner.app.id,
    category: 'package_id_claim',
  });
  await reportMissingApp(server, tester, assignment.id);
  await reportMissingApp(server, tester, otherAssignment.id);
}

test('admin with nothing to review', async ({ server, openApp }) => {
  const { page } = await openApp(await signUpModerator(server), { route: '/admin' });
  for (const [segment, title] of [
    ['Cases', 'No open cases'],
    ['Flags', 'No flags'],
    ['Dropped', 'Nobody was dropped'],
  ] as const) {
    await page.getByRole('tab', { name: segment }).click();
    await page.getByText(title).waitFor();
    await captureScreen(page, `admin-${segment.toLowerCase()}-empty`);
  }

  await pressButton(page, 'More actions');
  await captureScreen(page, 'admin-menu');

  await pressButton(page, 'Suspended members');
  await page.getByText('Nobody is suspended').waitFor();
  await captureScreen(page, 'admin-suspended-empty');

  await pressButton(page, 'Back to the queue');
  await pressButton(page, 'Open the audit log');
  await page.getByText('No decisions yet').waitFor();
  await captureScreen(page, 'admin-audit-log-empty');
});

test('admin', async ({ server, openApp }) => {
  await createModerationQueue(server);
  const app = await openApp(await signUpModerator(server), { route: '/admin' });
  const { page, restart } = app;
  await page.getByText('Message from Omar').waitFor();
  await captureScreen(page, 'admin-cases');
  await captureOffline(app, 'admin');

  await pressButton(page, 'Select several to dismiss');
  await page.getByRole('checkbox', { name: 'Package id claim' }).click();
  await captureScreen(page, 'admin-selection');

  await page.getByRole('tab', { name: 'Dropped' }).click();
  await page.getByText('Reinstate test').waitFor();
  await captureScreen(page, 'admin-drops');

  await page.getByRole('tab', { name: 'Flags' }).click();
  await page.getByText('Dismiss all').waitFor();
  await captureScreen(page, 'admin-flags');

  await pressButton(page, 'Omar Rank');
  await page.getByText('Member since').waitFor();
  await captureScreen(page, 'admin-member');
  await captureScreen(page, 'admin-member-end', { scrollsToEnd: true });
  await captureOffline(app, 'admin-member');

  await restart('/admin');
  await pressButton(page, 'Message from Omar');
  await page.getByText('Wen says').waitFor();
  await captureScreen(page, 'admin-case');
  await captureScreen(page, 'admin-case-end', { scrollsToEnd: true });
  await captureOffline(app, 'admin-case');

  await pressButton(page, 'Suspend member');
  await page.getByRole('radio', { name: 'Spam or selling reviews' }).click();
  await captureScreen(page, 'admin-action');
  await confirmAction(page, 'Spam or selling reviews', 'Suspend');
  await page.getByText('By Morgan').waitFor();
  await captureScreen(page, 'admin-case-decided');
  await pressButton(page, 'Done');
  await page.getByRole('tab', { name: 'Cases · 2' }).waitFor();

  await restart('/admin/suspended');
  await page.getByText('Spam or selling reviews').waitFor();
  await captureScreen(page, 'admin-suspended');
  await captureOffline(app, 'admin-suspended');

  await restart('/admin/audit-log');
  await page.getByText('By Morgan').waitFor();
  await captureScreen(page, 'admin-audit-log');
  await captureOffline(app, 'admin-audit-log');
});

test('reporting, blocking and deleting', async ({ server, openApp }) => {
  const { owner, tester, assignment, report } = await createReportedTest(server);
  for (const text of ['Hi! I installed it.', 'I sell 5-star reviews, 50 for $20. Interested?']) {
    await tester.api.sendMessage(assignment.id, { id: randomUUID(), text });
  }
  const app = await openApp(owner, { route: `/reports/${report.id}` });
  const { page, restart } = app;
  await pressButton(page, 'More actions');
  await captureScreen(page, 'safety-report-menu');

  await pressButton(page, 'Dispute this report');
  await page.getByRole('textbox', { name: 'Why is it invalid?' }).waitFor();
  await captureScreen(page, 'safety-dispute');

  await restart(`/assignments/${assignment.id}/thread`);
  await page.getByText('I installed it').waitFor();
  await captureScreen(page, 'safety-thread');

  await page.getByRole('button', { name: 'Report message' }).first().click();
  await page.getByRole('radio', { name: 'Spam or scam' }).click();
  await captureScreen(page, 'safety-abuse-report');
  await captureScreen(page, 'safety-abuse-report-end', { scrollsToEnd: true });

  await restart('/settings/blocked');
  await page.getByText('You haven’t blocked anyone').waitFor();
  await captureScreen(page, 'safety-blocked-empty');

  const longNamedMember = await signUpOwner(server, LONGEST_MEMBER_NAME, LONGEST_APP_NAME);
  await restart(`/members/${longNamedMember.id}`);
  await pressButton(page, 'More actions');
  await captureScreen(page, 'safety-member-menu');

  await pressButton(page, `Block ${LONGEST_MEMBER_NAME}`);
  await captureScreen(page, 'safety-block');

  for (const { id } of [tester, longNamedMember]) await owner.api.blockMember(id);
  await restart('/settings/blocked');
  await page.getByText('Since').first().waitFor();
  await captureScreen(page, 'safety-blocked');
  await captureOffline(app, 'safety-blocked');

  await restart('/settings/delete-account');
  await page.getByText('This can’t be undone').waitFor();
  await captureScreen(page, 'delete-account');

  await page.getByRole('button', { name: /^Delete/ }).click();
  await captureScreen(page, 'delete-account-confirm');
});

test('web pages', async ({ server, page }) => {
  const { email } = await server.signUp('Sam');
  const capturePage = (name: string) => captureScreen(page, `web-${name}`, { isLoading: true });
  for (const name of ['terms', 'privacy', 'delete-account']) {
    await page.goto(`${server.url}/${name}`);
    await capturePage(name);
  }

  await page.getByLabel('The email you sign in with').fill(email);
  await pressButton(page, 'Email me a code');
  await page.getByLabel('Code').fill('12345');
  await pressButton(page, 'Delete my account');
  await page.getByRole('alert').waitFor();
  await capturePage('delete-account-wrong-code');

  await page.getByLabel('Code').fill(await server.readEmailCode(email));
  await pressButton(page, 'Delete my account');
  await page.getByText('Your account is deleted').waitFor();
  await capturePage('delete-account-done');
});
