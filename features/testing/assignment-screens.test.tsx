import { screen } from '@testing-library/react-native';

import {
  buildAssignment,
  buildFlag,
  buildMemberSummary,
  getTimeInHours,
  renderApp,
  type TestOptions,
} from '@/dev/testing';
import type { Assignment } from '@/shared/api';

async function renderAssignment(
  subpath: string,
  overrides: Partial<Assignment>,
  options?: TestOptions,
) {
  const assignment = buildAssignment(overrides);
  const app = await renderApp(`/assignments/${assignment.id}${subpath}`, {
    ...options,
    data: { assignments: [assignment] },
  });

  return { ...app, assignment };
}

describe('the detail screen', () => {
  const renderDetail = (overrides: Partial<Assignment>) =>
    renderAssignment('', overrides, { member: { credits: 20 } });

  test('has a title that suits owner and tester while the assignment is not loaded', async () => {
    await renderAssignment(
      '',
      {},
      { setUp: (server) => server.refuse('GET /assignments/{id}', 404, 'not_found') },
    );

    expect(await screen.findByRole('heading', { name: 'Test' })).toBeOnTheScreen();
  });

  test('shows the access notes as typed', async () => {
    await renderDetail({ accessNotes: 'Log in as <b>demo</b> {{count}}' });

    expect(await screen.findByText('Log in as <b>demo</b> {{count}}')).toBeOnTheScreen();
  });

  test.each([
    ['penalty', 'Stop testing', /You lose the 2 credits you earned/],
    ['free', 'Stop testing', /Stopping is free/],
    ['completion', 'Finish testing', /the test counts as completed/],
  ] as const)('states the %s outcome before leaving', async (leaveOutcome, label, expectedText) => {
    const { pressButton } = await renderDetail({ leaveOutcome });

    await pressButton(label);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('keeps the test when the dialog is cancelled', async () => {
    const { pressButton, server } = await renderDetail({});

    await pressButton('Stop testing');
    await pressButton('Keep testing');

    expect(server.getRequests('POST /assignments/{id}/leave')).toEqual([]);
  });

  test('shows the ended test after leaving', async () => {
    const { pressButton, pressDialogButton } = await renderDetail({});

    await pressButton('Stop testing');
    await pressDialogButton('Stop testing');

    expect(await screen.findByText(/Ended on/)).toBeOnTheScreen();
    expect(screen.queryByText('Open app')).toBeNull();
  });

  test('explains a refusal to leave', async () => {
    const { pressButton, pressDialogButton, server } = await renderDetail({});
    server.refuse('POST /assignments/{id}/leave', 409, 'assignment_ended');

    await pressButton('Stop testing');
    await pressDialogButton('Stop testing');

    expect(await screen.findByText('This test has already ended.')).toBeOnTheScreen();
  });

  test('omits the totals after a drop with a penalty', async () => {
    await renderDetail({ state: 'dropped', dropReason: 'inactive', isPenalized: true });
    await screen.findByText('Dropped');

    expect(screen.queryByText(/^Days? counted$/)).toBeNull();
  });

  test('explains a drop and why a late Session did not reinstate it', async () => {
    await renderDetail({
      state: 'dropped',
      dropReason: 'inactive',
      isPenalized: true,
      penaltyCredits: 2,
      reinstatementRefusal: 'drop_not_prevented',
    });

    expect(await screen.findByText(/wasn’t opened .* You lost 2 credits/)).toBeOnTheScreen();
    expect(screen.getByText(/too many days were missed/)).toBeOnTheScreen();
  });

  test('shows the owner the flag and no tester action', async () => {
    await renderDetail({ tester: buildMemberSummary(), state: 'flagged', flag: buildFlag() });

    expect(await screen.findByText(/Removed your app\. Dropped in 21 h/)).toBeOnTheScreen();
    expect(screen.queryByText(/Stop testing|Open app/)).toBeNull();
  });

  test('leads the owner from a dropped partner to the test that is now free to leave', async () => {
    const partner = buildMemberSummary();
    const dropped = buildAssignment({ tester: partner, state: 'dropped', dropReason: 'inactive' });
    const ownAssignment = buildAssignment({ owner: partner, leaveOutcome: 'free' });
    const { pressButton, getPathname } = await renderApp(`/assignments/${dropped.id}`, {
      data: { assignments: [dropped, ownAssignment] },
    });

    await pressButton('Go to your test');

    expect(getPathname()).toBe(`/assignments/${ownAssignment.id}`);
  });
});

describe('the setup screen', () => {
  const renderSetup = (options?: TestOptions) =>
    renderAssignment(
      '/setup',
      { state: 'pending_optin', optedIn: false, optInDeadlineAt: getTimeInHours(60) },
      options,
    );

  test('saves that the member joined the group', async () => {
    const { pressButton, server } = await renderSetup({ member: { groupJoined: false } });

    await pressButton('I joined the group');

    expect(await screen.findByRole('button', { name: 'Opt-in link' })).toBeOnTheScreen();
    expect(server.data.member.groupJoined).toBe(true);
  });

  test('starts at the opt-in for a member of the group', async () => {
    const { pressButton, phone, assignment } = await renderSetup();

    await pressButton('Opt-in link');

    expect(phone.getState().openedUrls).toEqual([assignment.optInUrl]);
  });

  test.each([1, 2, 3])('shows the tester email in step %i', async (stepNumber) => {
    const { pressButton } = await renderSetup();

    await pressButton(new RegExp(`^Step ${stepNumber}`));

    expect(screen.getByText(/Use your Google account sam\.tests@gmail\.com/)).toBeOnTheScreen();
  });

  test('finishes after "I opted in" and opening the app', async () => {
    const { pressButton } = await renderSetup();

    await pressButton('Opt-in link');
    await pressButton('I opted in');
    await pressButton('Open app');

    expect(await screen.findByText('You’re testing Tide Notes')).toBeOnTheScreen();
  });

  test('leads from a finished setup to the next one', async () => {
    const finished = buildAssignment();
    const pending = buildAssignment({ state: 'pending_optin', optedIn: false });
    const { pressButton, getPathname } = await renderApp(`/assignments/${finished.id}/setup`, {
      data: { assignments: [finished, pending] },
    });

    await pressButton('Set up the next test');

    expect(getPathname()).toBe(`/assignments/${pending.id}/setup`);
  });

  test('leads to troubleshooting', async () => {
    const { pressButton, getPathname, assignment } = await renderSetup();

    await pressButton(/Can’t install or open it/);

    expect(getPathname()).toBe(`/assignments/${assignment.id}/troubleshoot`);
  });
});
