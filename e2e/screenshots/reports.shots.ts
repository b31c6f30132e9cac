import { randomUUID } from 'node:crypto';

import { captureScreen, logSession, pressButton, test, type TestServer } from '../support';
import { captureRequestStates } from '../support/capture-request-states';
import {
  createActiveTest,
  createLongNameTest,
  fileReport,
  getGalleryScreenshots,
} from '../support/report-scenarios';

const CRASH_TITLE = 'Crash when saving a note with a photo';
const LONGEST_TITLE =
  'Scanning a crumpled receipt twice in a row adds its total to the wrong household';
const CRASH_STEPS =
  '1. Start a new note\n2. Attach a photo\n3. Tap Save\n\nThe app closes and the note is gone.';

/** One report of each type, of which one is fixed and one has a conversation. */
async function createReports(server: TestServer) {
  const { owner, tester, assignment } = await createActiveTest(server);
  const assignmentId = assignment.id;
  const startFailure = await fileReport(server, tester, {
    assignmentId,
    type: 'session_failed',
    title: 'Play says “App not available”',
  });
  await owner.api.changeBugReportStatus(startFailure.id, { status: 'closed' });
  const fixed = await fileReport(server, tester, {
    assignmentId,
    type: 'feedback',
    title: 'Tide times are hard to read in sunlight',
    steps: 'Light grey on white disappears outdoors. A darker colour would help.',
  });
  await owner.api.changeBugReportStatus(fixed.id, {
    status: 'fixed',
    fixedVersionCode: 12,
    fixNote: 'Tide times now use the main text colour.',
  });
  await logSession(server, tester, assignmentId, { versionCode: 12 });
  const crashFields = { assignmentId, title: CRASH_TITLE, steps: CRASH_STEPS, versionCode: 12 };
  const crash = await fileReport(server, tester, crashFields, 3);

  for (const [sender, text, reportId] of [
    [owner, 'Thanks for testing! Tell me if anything is unclear.', undefined],
    [tester, 'Will do. The charts look great.', undefined],
    [owner, 'Does it also happen with a small photo?', crash.id],
    [tester, 'No, only with photos straight from the camera.', crash.id],
  ] as const) {
    await sender.api.sendMessage(assignmentId, { id: randomUUID(), text, reportId });
  }
  return { owner, tester, assignmentId, crash, fixed };
}

test('filing a report', async ({ server, openApp }) => {
  const { owner, tester, assignment } = await createActiveTest(server);
  const app = await openApp(tester, {
    route: `/assignments/${assignment.id}/report`,
    phone: { pickOutcome: 'denied' },
  });
  const { page } = app;
  await page.getByLabel('Title').waitFor();
  await captureScreen(page, 'report-form-empty');

  await pressButton(page, 'Add screenshots');
  await pressButton(page, 'Send report');
  await captureScreen(page, 'report-form-errors');

  const pickedImages = getGalleryScreenshots(2);
  await app.setPhone({ pickOutcome: 'picked', pickedImages, isPickerBusy: true });
  await page.getByLabel('Title').fill(CRASH_TITLE);
  await page.getByLabel('Steps').fill(CRASH_STEPS);
  await pressButton(page, 'Add screenshots');
  await captureScreen(page, 'report-form-converting', { scrollsToEnd: true });

  await app.setPhone({ isPickerBusy: false });
  await page.getByRole('button', { name: 'View screenshot 2' }).waitFor();
  await captureScreen(page, 'report-form');

  await pressButton(page, 'Add screenshots');
  await page.getByText('A report holds 3 screenshots').waitFor();
  await captureScreen(page, 'report-form-too-many', { scrollsToEnd: true });

  await pressButton(page, 'Discard report');
  await captureScreen(page, 'report-form-discard');

  await app.restart(`/assignments/${assignment.id}/troubleshoot`);
  await pressButton(page, 'Still not available');
  await captureScreen(page, 'troubleshoot');

  await app.restart('/reports');
  await page.getByText('No reports yet').waitFor();
  await captureScreen(page, 'own-reports-empty');

  await app.restart(`/assignments/${assignment.id}/thread`);
  await page.getByText('No messages yet').waitFor();
  await captureScreen(page, 'thread-empty');

  await app.restart(`/reports/${randomUUID()}`);
  await page.getByText('This report is gone').waitFor();
  await captureScreen(page, 'report-gone');

  const { page: ownerPage } = await openApp(owner, { route: `/my-apps/${owner.app.id}/reports` });
  await ownerPage.getByText('No reports yet').waitFor();
  await captureScreen(ownerPage, 'app-reports-empty');
});

test('the tester’s reports', async ({ server, openApp }) => {
  const { tester, assignmentId, fixed } = await createReports(server);
  const formRoute = `/assignments/${assignmentId}/report`;
  const damagedImage = { uri: 'data:image/png;base64,iVBORw0KGgo=', mimeType: 'image/png' };
  const app = await openApp(tester, { route: formRoute, phone: { pickedImages: [damagedImage] } });
  const { page } = app;
  await page.getByLabel('Title').fill('Widget shows yesterday’s tide');
  await pressButton(page, 'Add screenshots');
  await pressButton(page, 'Send report');
  await app.waitUntilStored('image_corrupt');

  await app.restart('/reports');
  await app.waitUntilStored(CRASH_TITLE);
  await app.restart(formRoute);
  await page.getByLabel('Title').fill('Search ignores accents');
  await app.setOffline(true);
  await pressButton(page, 'Send report');
  await page.waitForURL('/testing');
  await app.restart('/reports');
  await page.getByText('Waiting to send').waitFor();
  await captureScreen(page, 'own-reports');

  await app.restart('/queue');
  await pressButton(page, 'Discard');
  await captureScreen(page, 'queue-discard');

  await app.setOffline(false);
  await app.restart(`/reports/${fixed.id}`);
  await page.getByText('Fixed in version 12').waitFor();
  await captureScreen(page, 'report-retest');
});

test('the owner’s reports', async ({ server, openApp }) => {
  const { owner } = await createReports(server);
  const { page } = await openApp(owner, { route: `/my-apps/${owner.app.id}/reports` });
  await page.getByText(CRASH_TITLE).waitFor();
  await captureScreen(page, 'app-reports');

  await page.getByRole('checkbox', { name: 'Verified' }).click();
  await page.getByText('No reports match').waitFor();
  await captureScreen(page, 'app-reports-no-match');
  await pressButton(page, 'Show all reports');

  await page.getByText(CRASH_TITLE).click();
  await page.getByRole('button', { name: 'View screenshot 1' }).locator('img').waitFor();
  await captureScreen(page, 'report');

  await pressButton(page, 'View screenshot 2');
  await page.getByRole('dialog').locator('img').waitFor();
  await captureScreen(page, 'report-image');
  await pressButton(page, 'Zoom in');
  await captureScreen(page, 'report-image-zoomed');
  await page.keyboard.press('Escape');

  await pressButton(page, 'Mark fixed');
  await page.getByLabel('Version code').fill('13');
  await captureScreen(page, 'report-fix');
  await page.keyboard.press('Escape');
  await pressButton(page, 'Discard');

  await captureScreen(page, 'report-messages', { scrollsToEnd: true });

  await pressButton(page, 'Message Idris');
  await page.getByText('The charts look great.').waitFor();
  await captureScreen(page, 'thread');
});

test('request states of reports, with the longest names', async ({ server, openApp }) => {
  const { owner, tester, assignment } = await createLongNameTest(server);
  const assignmentId = assignment.id;
  const fields = { assignmentId, title: LONGEST_TITLE, steps: CRASH_STEPS };
  const { id: reportId } = await fileReport(server, tester, fields, 1);
  const text = 'Does it also happen with a flat receipt?';
  await owner.api.sendMessage(assignmentId, { id: randomUUID(), text, reportId });

  await captureRequestStates(server, await openApp(tester), [
    ['report-form', `/assignments/${assignmentId}/report`, 'Send report'],
    ['own-reports', '/reports', LONGEST_TITLE],
    ['thread', `/assignments/${assignmentId}/thread`, text],
  ]);
  await captureRequestStates(server, await openApp(owner), [
    ['app-reports', `/my-apps/${owner.app.id}/reports`, LONGEST_TITLE],
    ['report', `/reports/${reportId}`, text],
  ]);
});
