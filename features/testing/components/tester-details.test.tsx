import { screen } from '@testing-library/react-native';

import { buildAssignment, getTimeInHours, renderApp } from '@/dev/testing';
import type { Assignment } from '@/shared/api';

async function renderEndedAssignment(overrides: Partial<Assignment>) {
  const assignment = buildAssignment({ endedAt: getTimeInHours(-1), ...overrides });
  const app = await renderApp(`/assignments/${assignment.id}`, {
    data: { assignments: [assignment] },
  });
  return { ...app, assignment };
}

test('leads a completed tester to Bug Report', async () => {
  const { assignment, getPathname, pressButton } = await renderEndedAssignment({
    state: 'completed',
  });

  await pressButton('Report bug');

  expect(getPathname()).toBe(`/assignments/${assignment.id}/report`);
});

test('offers a dropped tester no Bug Report', async () => {
  await renderEndedAssignment({ state: 'dropped', dropReason: 'left' });

  await screen.findByRole('button', { name: 'My reports' });
  expect(screen.queryByRole('button', { name: 'Report bug' })).toBeNull();
});
