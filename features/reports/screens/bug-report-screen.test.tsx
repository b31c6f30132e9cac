import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { advanceTime, buildAssignment, renderApp, type TestOptions } from '@/dev/testing';
import type { BugReportSubmission } from '@/shared/api';
import { ASSIGNMENT_LISTS_KEY } from '@/shared/queries';

const assignment = buildAssignment({ versionCode: 7 });
const FORM_ROUTE = `/assignments/${assignment.id}/report`;

async function openForm(options?: TestOptions, query = '') {
  const app = await renderApp(FORM_ROUTE + query, {
    data: { assignments: [assignment] },
    ...options,
  });
  await screen.findByLabelText('Title');
  return {
    ...app,

    getSubmissions: () => app.server.getRequestBodies<BugReportSubmission>('POST /bugs'),
  };
}

function enterTitle(title = 'Crash when saving') {
  fireEvent.changeText(screen.getByLabelText('Title'), title);
}

function getScreenshots() {
  return screen.queryAllByRole('button', { name: /View screenshot/ });
}

test('sends the report with its screenshots and device facts', async () => {
  const { pressButton, getSubmissions } = await openForm();
  enterTitle(' Crash when saving ');
  fireEvent.changeText(screen.getByLabelText('Steps'), 'Tap Save.');
  await pressButton('Add screenshots');

  await pressButton('Send report');

  await waitFor(() => expect(getSubmissions()).toHaveLength(1));
  expect(getSubmissions()[0]).toMatchObject({
    assignmentId: assignment.id,
    type: 'bug',
    title: 'Crash when saving',
    steps: 'Tap Save.',
    timeZone: 'UTC',
    deviceModel: 'Pixel 8',
    androidVersion: '14',
    versionCode: '1',
    images: { length: 3 },
  });
});

test('returns to Testing after submitting', async () => {
  const { pressButton, getPathname } = await openForm();
  enterTitle();

  await pressButton('Send report');

  await waitFor(() => expect(getPathname()).toBe('/testing'));
});

test('sends one report after a double tap', async () => {
  const { getSubmissions } = await openForm();
  enterTitle();
  const button = screen.getByRole('button', { name: 'Send report' });

  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime(100);

  expect(getSubmissions()).toHaveLength(1);
});

test('shows the version of the last Session without consent to installed checks', async () => {
  await openForm({ member: { installCheckConsent: false } });

  expect(screen.getByText('Pixel 8 · Android 14 · App version 7')).toBeOnTheScreen();
});

test('preselects the type that the link names', async () => {
  await openForm(undefined, '?type=session_failed');

  expect(screen.getByRole('radio', { name: 'Session won’t start' })).toBeChecked();
});

test.each([
  ['   ', 'Give your report a short title.'],
  ['🌊'.repeat(81), 'This is too long. Shorten it a little.'],
])('refuses the title %j at its field', async (title, message) => {
  const { pressButton, getSubmissions } = await openForm();
  enterTitle(title);

  await pressButton('Send report');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(getSubmissions()).toEqual([]);
});

test('offers no fourth screenshot', async () => {
  const { pressButton } = await openForm();

  await pressButton('Add screenshots');

  expect(getScreenshots()).toHaveLength(3);
  expect(screen.queryByRole('button', { name: 'Add screenshots' })).toBeNull();
});

test('says how many picked screenshots exceeded the limit', async () => {
  const images = Array.from({ length: 5 }, (_, index) => ({
    uri: `file:///${index}.jpg`,
    mimeType: 'image/jpeg',
  }));

  await openForm({ phone: { pendingPickResult: { status: 'picked', images } } });

  expect(await screen.findByText(/the last 2 you picked weren’t added/)).toBeOnTheScreen();
});

test('cannot be sent while picked screenshots are being converted', async () => {
  const imagePicker = {
    pick: () => new Promise<never>(() => {}),
    getPendingResult: async () => null,
  };
  const { pressButton } = await openForm({ services: { imagePicker } });

  await pressButton('Add screenshots');

  expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
});

test('deletes the copy of a removed screenshot', async () => {
  const { pressButton, phone } = await openForm();
  await pressButton('Add screenshots');

  await pressButton('Remove screenshot 2');

  expect(getScreenshots()).toHaveLength(2);
  expect(phone.getState().persistedUris).toHaveLength(2);
});

test('leads to the system settings when photo access is denied', async () => {
  const { pressButton, phone } = await openForm({ phone: { pickOutcome: 'denied' } });

  await pressButton('Add screenshots');
  await pressButton('Open Settings');

  expect(phone.getState().settingsOpenCount).toBe(1);
});

test('sends the text when photo access is denied', async () => {
  const { pressButton, getSubmissions } = await openForm({ phone: { pickOutcome: 'denied' } });
  enterTitle();
  await pressButton('Add screenshots');

  await pressButton('Send report');

  await waitFor(() => expect(getSubmissions()).toHaveLength(1));
});

test('recovers screenshots that were picked while Android killed the app', async () => {
  const images = [{ uri: 'data:image/png;base64,AA==', mimeType: 'image/png' }];

  await openForm({ phone: { pendingPickResult: { status: 'picked', images } } });

  await waitFor(() => expect(getScreenshots()).toHaveLength(1));
});

test('restores the unsent form after a restart', async () => {
  const { pressButton, user, restart } = await openForm();
  await user.press(screen.getByRole('radio', { name: 'Feedback' }));
  enterTitle('Half a thought ');
  await pressButton('Add screenshots');

  await restart(FORM_ROUTE);

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Half a thought ');
  expect(screen.getByRole('radio', { name: 'Feedback' })).toBeChecked();
  expect(getScreenshots()).toHaveLength(3);
});

test('leaves neither draft nor files after the report is sent', async () => {
  const { pressButton, phone, restart } = await openForm();
  enterTitle();
  await pressButton('Add screenshots');
  await pressButton('Send report');

  await restart(FORM_ROUTE);

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
  expect(phone.getState().persistedUris).toEqual([]);
});

test('discards the draft after a confirmation', async () => {
  const { pressButton, pressDialogButton, restart } = await openForm();
  enterTitle();

  await pressButton('Discard report');
  await pressDialogButton('Discard report');

  await restart(FORM_ROUTE);
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
});

test('opens offline from a cached list of assignments', async () => {
  const { getRuntime, setOffline } = await renderApp('/reports');
  const list = { pages: [{ items: [assignment], nextCursor: null }], pageParams: [null] };
  getRuntime().queryClient.setQueryData([...ASSIGNMENT_LISTS_KEY, 'open'], list);
  await setOffline(true);

  await act(async () => router.push(FORM_ROUTE));

  expect(await screen.findByLabelText('Title')).toBeOnTheScreen();
});

test('lists a report that was filed offline as waiting, until it is sent', async () => {
  const { pressButton, setOffline } = await openForm();
  await setOffline(true);
  enterTitle();
  await pressButton('Send report');
  await act(async () => router.push('/reports'));
  expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();

  await setOffline(false);

  expect(await screen.findByText('Open')).toBeOnTheScreen();
  expect(screen.queryByText('Waiting to send')).toBeNull();
});

async function openRefusedReport() {
  const app = await openForm();
  const restoreRoute = app.server.refuse('POST /bugs', 400, 'invalid_request', {
    errors: [{ field: 'images[1]', code: 'image_corrupt' }],
  });
  enterTitle();
  await app.pressButton('Add screenshots');
  await app.pressButton('Send report');
  await act(async () => router.push('/reports'));
  await screen.findByRole('button', { name: 'Edit report' });
  restoreRoute();
  return app;
}

test('names the screenshot that the server refused', async () => {
  await openRefusedReport();

  expect(screen.getByText(/Screenshot 2 is damaged/)).toBeOnTheScreen();
});

test('resends an edited refused report with its text, images and time', async () => {
  const { pressButton, getSubmissions } = await openRefusedReport();

  await pressButton('Edit report');
  await pressButton('Remove screenshot 2');
  await pressButton('Send report');

  await waitFor(() => expect(getSubmissions()).toHaveLength(2));
  const [refused, corrected] = getSubmissions();
  expect(corrected).toMatchObject({
    title: 'Crash when saving',
    createdAt: refused?.createdAt,
    images: { length: 2 },
  });
});
