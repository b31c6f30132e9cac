import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildAssignment,
  buildBugReport,
  buildMemberSummary,
  buildMessage,
  getTimeInHours,
  MEMBER_ID,
  renderApp,
} from '@/dev/testing';
import type { Assignment, BugReport, Message } from '@/shared/api';

const ownersAssignment = buildAssignment({
  owner: buildMemberSummary({ id: MEMBER_ID }),
  tester: buildMemberSummary({ displayName: 'Idris' }),
});
const reportersAssignment = buildAssignment();

async function openReport(assignment: Assignment, report: BugReport, messages: Message[] = []) {
  const app = await renderApp(`/reports/${report.id}`, {
    data: { assignments: [assignment], reports: [report], messages },
  });
  await screen.findByRole('heading', { name: report.title });
  return {
    ...app,

    getStatusChanges: () => app.server.getRequestBodies('PUT /bugs/{id}/status'),
  };
}

function buildOpenReport(overrides?: Partial<BugReport>) {
  return buildBugReport(ownersAssignment, { allowedStatuses: ['fixed', 'closed'], ...overrides });
}

function buildFixedReport(isInstalledByReporter: boolean) {
  return buildBugReport(reportersAssignment, {
    status: 'fixed',
    allowedStatuses: ['verified', 'open'],
    fix: { versionCode: 12, fixedAt: getTimeInHours(-1), isInstalledByReporter },
  });
}

test('marks an unread report as read', async () => {
  const { server } = await openReport(ownersAssignment, buildOpenReport({ isUnread: true }));

  await waitFor(() => expect(server.getRequests('POST /bugs/{id}/read')).toHaveLength(1));
});

test('marks a report as fixed in a version, with a note', async () => {
  const { pressButton, getStatusChanges } = await openReport(ownersAssignment, buildOpenReport());
  await pressButton('Mark fixed');
  fireEvent.changeText(screen.getByLabelText('Version code'), ' 12 ');
  fireEvent.changeText(screen.getByLabelText('What changed'), 'Handles empty notes.');

  await pressButton('Save fix');

  expect(await screen.findByText('Fixed in version 12')).toBeOnTheScreen();
  expect(getStatusChanges()).toEqual([
    { status: 'fixed', fixedVersionCode: 12, fixNote: 'Handles empty notes.' },
  ]);
});

test('asks before discarding a typed fix', async () => {
  const { pressButton, pressDialogButton } = await openReport(ownersAssignment, buildOpenReport());
  await pressButton('Mark fixed');
  fireEvent.changeText(screen.getByLabelText('What changed'), 'Handles empty notes.');

  await pressDialogButton('Close');
  await pressDialogButton('Keep editing');

  expect(screen.getByDisplayValue('Handles empty notes.')).toBeOnTheScreen();
});

test('explains that a version name is not a version code', async () => {
  const { pressButton, getStatusChanges } = await openReport(ownersAssignment, buildOpenReport());
  await pressButton('Mark fixed');
  fireEvent.changeText(screen.getByLabelText('Version code'), '1.2.0');

  await pressButton('Save fix');

  expect(await screen.findByText(/a whole number such as 12/)).toBeOnTheScreen();
  expect(getStatusChanges()).toEqual([]);
});

test('explains a refused status change', async () => {
  const { pressButton, server } = await openReport(ownersAssignment, buildOpenReport());
  server.refuse('PUT /bugs/{id}/status', 409, 'report_status_not_allowed');

  await pressButton('Close report');

  expect(await screen.findByText(/has changed in the meantime/)).toBeOnTheScreen();
});

test.each([
  ['It’s fixed', 'verified'],
  ['Still happens', 'open'],
])('answers a retest with "%s"', async (label, status) => {
  const { pressButton, getStatusChanges } = await openReport(
    reportersAssignment,
    buildFixedReport(true),
  );

  await pressButton(label);

  expect(getStatusChanges()).toEqual([{ status }]);
});

test('leads a reporter without the fixed version to Play', async () => {
  const { pressButton, phone } = await openReport(reportersAssignment, buildFixedReport(false));

  await pressButton('Update on Play');

  expect(phone.getState().openedUrls).toEqual([reportersAssignment.storeUrl]);
});

test('steps through the screenshots in the viewer', async () => {
  const image = { url: '/image', thumbnailUrl: '/thumbnail', width: 1080, height: 2400 };
  const { pressButton } = await openReport(
    ownersAssignment,
    buildOpenReport({ images: [image, image] }),
  );

  await pressButton('View screenshot 1');
  await pressButton('Next screenshot');

  expect(screen.getByRole('heading', { name: 'Screenshot 2 of 2' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next screenshot' })).toBeDisabled();
});

test('shows only the messages that refer to the report', async () => {
  const report = buildOpenReport();

  await openReport(ownersAssignment, report, [
    buildMessage(ownersAssignment, { text: 'It happens every time.', report }),
    buildMessage(ownersAssignment, { text: 'Unrelated' }),
  ]);

  expect(await screen.findByText('It happens every time.')).toBeOnTheScreen();
  expect(screen.queryByText('Unrelated')).toBeNull();
});

test('sends a reply that refers to the report', async () => {
  const report = buildOpenReport();
  const { pressButton, server } = await openReport(ownersAssignment, report);
  await pressButton('Message Idris');
  fireEvent.changeText(await screen.findByLabelText('Message'), 'Thanks!');

  await pressButton('Send');

  expect(server.getRequests('POST /assignments/{id}/messages')[0]?.body).toMatchObject({
    text: 'Thanks!',
    reportId: report.id,
  });
});

test('stops showing a report once it is removed', async () => {
  const report = buildOpenReport();
  const { server } = await openReport(ownersAssignment, report);
  server.refuse('GET /bugs/{id}', 404, 'not_found');

  await act(async () => server.publish('reports'));

  expect(await screen.findByText('This report is gone')).toBeOnTheScreen();
  expect(screen.queryByText(report.title)).toBeNull();
});
