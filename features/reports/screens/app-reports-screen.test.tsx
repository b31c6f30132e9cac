import { screen } from '@testing-library/react-native';

import { buildAssignment, buildBugReport, buildMemberSummary, renderApp } from '@/dev/testing';

const assignment = buildAssignment({ tester: buildMemberSummary() });
const ROUTE = `/my-apps/${assignment.appId}/reports`;

async function openList() {
  const reports = [
    buildBugReport(assignment, { title: 'Crash on save', isUnread: true }),
    buildBugReport(assignment, { title: 'Add dark mode', type: 'feedback', status: 'closed' }),
  ];
  const app = await renderApp(ROUTE, { data: { reports, assignments: [assignment] } });
  await screen.findByText('Crash on save');
  return app;
}

test.each([
  ['tab', 'Feedback', 'Add dark mode', 'Crash on save'],
  ['checkbox', 'Closed', 'Add dark mode', 'Crash on save'],
  ['checkbox', 'Unread', 'Crash on save', 'Add dark mode'],
] as const)('filters by the %s %s', async (role, name, shownTitle, hiddenTitle) => {
  const { user } = await openList();

  await user.press(screen.getByRole(role, { name }));

  expect(await screen.findByText(shownTitle)).toBeOnTheScreen();
  expect(screen.queryByText(hiddenTitle)).toBeNull();
});

test('separates the lines of the steps in their preview', async () => {
  const reports = [buildBugReport(assignment, { steps: 'Tap Save\n\nThe app closes' })];

  await renderApp(ROUTE, { data: { reports, assignments: [assignment] } });

  expect(await screen.findByText('Tap Save · The app closes')).toBeOnTheScreen();
});

test('offers to clear filters that match nothing', async () => {
  const { user } = await openList();
  await user.press(screen.getByRole('checkbox', { name: 'Verified' }));

  await user.press(await screen.findByRole('button', { name: 'Show all reports' }));

  expect(await screen.findByText('Crash on save')).toBeOnTheScreen();
});

test('opens a listed report while offline', async () => {
  const { user, setOffline } = await openList();
  await setOffline(true);

  await user.press(screen.getByText('Crash on save'));

  expect(await screen.findByRole('heading', { name: 'Crash on save' })).toBeOnTheScreen();
});

test('shows the next step when there are no reports', async () => {
  await renderApp(ROUTE);

  expect(await screen.findByRole('button', { name: 'See your testers' })).toBeOnTheScreen();
});
