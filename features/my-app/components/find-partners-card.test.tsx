import { screen } from '@testing-library/react-native';

import { buildAppOverview, buildOwnApp, renderApp } from '@/dev/testing';

test('names the uncounted testers that the target of 16 includes', async () => {
  const overview = buildAppOverview({
    app: buildOwnApp({ testerCount: 9 }),
    openAssignmentCount: 12,
    pendingOptInCount: 2,
    flaggedCount: 1,
  });

  await renderApp('/my-app', { data: { overviews: [overview] } });

  expect(await screen.findByText('Find 4 more testers')).toBeOnTheScreen();
  expect(screen.getByText(/to 16, counting 3 who are setting up or flagged/)).toBeOnTheScreen();
});

test('states no total for an app without testers', async () => {
  await renderApp('/my-app', { data: { overviews: [buildAppOverview()] } });

  expect(await screen.findByText('Find your first testers')).toBeOnTheScreen();
  expect(screen.queryByText(/That brings you/)).toBeNull();
});
