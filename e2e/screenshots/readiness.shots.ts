import type { Page } from '@playwright/test';

import { captureScreen, findAssignment, logSession, signUpOwner, test } from '../support';
import { captureRequestStates } from '../support/capture-request-states';
import { LONGEST_APP_NAME } from '../support/long-names';
import { findEndedAssignmentId, signInSeededOwner } from '../support/readiness-scenarios';

test.use({ isSeeded: true });

/** Captures the screen with the last element that has `text` scrolled to `block`. */
async function captureAtText(
  page: Page,
  name: string,
  text: string,
  block: ScrollLogicalPosition = 'center',
) {
  await page
    .getByText(text)
    .last()
    .evaluate((element, position) => element.scrollIntoView({ block: position }), block);
  await captureScreen(page, name);
}

test('an app on track', async ({ server, openApp }) => {
  const owner = await signInSeededOwner(server, 'sam@example.com');
  const { page } = await openApp(owner, { route: '/my-app' });
  await page.getByText('On track.').waitFor();
  await captureScreen(page, 'readiness-on-track-my-app');
  await captureAtText(page, 'readiness-on-track-gaps', 'Nobody has tried');

  await page.getByRole('button', { name: 'See readiness' }).click();
  await page.getByText('Testers with 14 days').waitFor();
  await captureScreen(page, 'readiness-on-track');
  await captureAtText(page, 'readiness-on-track-checks', 'Feedback received');

  await page.getByRole('button', { name: 'Application drafts' }).click();
  await page.getByText('How did you recruit testers?').waitFor();
  await captureScreen(page, 'readiness-drafts');
  await captureAtText(page, 'readiness-drafts-changes', 'What did you change');
  await captureScreen(page, 'readiness-drafts-end', { scrollsToEnd: true });

  await page.getByRole('button', { name: 'Edit: How did you recruit testers?' }).click();
  await captureScreen(page, 'readiness-draft-edit');
});

test('the test plan, releases and requirements', async ({ server, openApp }) => {
  const owner = await signInSeededOwner(server, 'sam@example.com');
  const { page, restart } = await openApp(owner);
  for (const [screen, text] of [
    ['requirements', 'Minimum Android version'],
    ['releases', 'Version 2'],
    ['test-plan', 'Set a reminder'],
  ] as const) {
    await restart(`/my-apps/${owner.app.id}/${screen}`);
    await page.getByText(text).waitFor();
    await captureScreen(page, `readiness-${screen}`);
  }
  await page.getByRole('button', { name: 'Add a feature' }).click();
  await page.getByLabel('What should testers try?').waitFor();
  await captureScreen(page, 'readiness-add-feature');
  await page.keyboard.press('Escape');

  await captureScreen(page, 'readiness-test-plan-notes', { scrollsToEnd: true });
  await page.getByRole('button', { name: 'Actions for Set a reminder' }).click();
  await captureScreen(page, 'readiness-feature-menu');

  await restart(`/my-apps/${owner.app.id}/requirements`);
  await page.getByRole('button', { name: /^Minimum Android version/ }).click();
  await captureScreen(page, 'readiness-android-version');
});

test('an app at risk', async ({ server, openApp }) => {
  const owner = await signInSeededOwner(server, 'idris@example.com');
  await owner.api.recordConsoleCount(owner.app.id, { testerCount: 10 });
  const { page, restart } = await openApp(owner, { route: '/my-app' });
  await page.getByText('At risk.').waitFor();
  await captureScreen(page, 'readiness-at-risk-my-app');

  await restart(`/my-apps/${owner.app.id}/readiness`);
  await page.getByText('Testers with 14 days').waitFor();
  await captureScreen(page, 'readiness-at-risk');

  await page.getByRole('button', { name: /^Count in Play Console/ }).click();
  await captureScreen(page, 'readiness-console-count');
});

test('a rejected app, and the offer of its new round', async ({ server, openApp }) => {
  const owner = await signInSeededOwner(server, 'noor@example.com');
  const { page } = await openApp(owner, { route: '/my-app' });
  await page.getByText('Plan a new round').waitFor();
  await captureScreen(page, 'readiness-rejected-my-app');

  await page.getByRole('button', { name: 'Plan a new round' }).click();
  await page.getByText('Rejected on').waitFor();
  await captureScreen(page, 'readiness-rejected');
  await captureAtText(page, 'readiness-rejected-engagement', 'active most days', 'start');

  await owner.api.startRound(owner.app.id);
  const tester = await signInSeededOwner(server, 'lena@example.com');
  const route = `/assignments/${await findEndedAssignmentId(tester, owner)}`;
  const { page: testerPage, restart } = await openApp(tester, { route });
  await testerPage.getByText('Join the new round?').waitFor();
  await captureScreen(testerPage, 'readiness-new-round-offer');

  await restart('/testing');
  await captureAtText(testerPage, 'testing-new-round', 'Join the new round?');
});

test('a tester’s suggestion, update prompt and tick', async ({ server, openApp }) => {
  const tester = await signInSeededOwner(server, 'sam@example.com');
  const owner = await signInSeededOwner(server, 'mara@example.com');
  const otherTester = await signInSeededOwner(server, 'wen@example.com');
  const { id } = await findAssignment(otherTester, owner.app);
  await logSession(server, otherTester, id, { versionCode: 2 });
  await owner.api.saveReleaseNotes(owner.app.id, 2, { notes: 'Smoother elevation charts' });
  const { page, returnToForeground, setOffline, restart } = await openApp(tester, {
    route: '/testing',
  });
  await captureAtText(page, 'readiness-try-today', 'Record a walk');

  const openButton = page.getByRole('button', { name: 'Open app: Trail Log' });
  await openButton.click();
  await openButton.waitFor({ state: 'hidden' });
  await returnToForeground();
  await page.getByRole('checkbox', { name: /^I tried/ }).waitFor();
  await captureScreen(page, 'readiness-tick');

  await setOffline(true);
  await page.getByRole('button', { name: 'Add a note' }).click();
  await page.getByRole('textbox').fill('The distance jumps when I walk under a bridge.');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByText('Note saved').waitFor();
  await restart('/queue');
  await page.getByText(/^Tried:/).waitFor();
  await captureScreen(page, 'queue-tick');
});

test('request states of a new app with the longest name', async ({ server, openApp }) => {
  const owner = await signUpOwner(server, 'Rosa Lindqvist', LONGEST_APP_NAME);
  const appRoute = `/my-apps/${owner.app.id}`;

  await captureRequestStates(server, await openApp(owner), [
    ['readiness', `${appRoute}/readiness`, 'Testers with 14 days'],
    ['readiness-drafts', `${appRoute}/application`, 'How did you recruit testers?'],
    ['readiness-requirements', `${appRoute}/requirements`, 'Minimum Android version'],
    ['readiness-test-plan', `${appRoute}/test-plan`, 'Give testers something to try'],
    ['readiness-releases', `${appRoute}/releases`, 'No versions seen yet'],
  ]);
});
