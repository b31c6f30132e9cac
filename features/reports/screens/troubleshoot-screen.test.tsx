import { screen } from '@testing-library/react-native';

import { buildAssignment, renderApp } from '@/dev/testing';

const assignment = buildAssignment({ state: 'pending_optin' });

function openChecks() {
  return renderApp(`/assignments/${assignment.id}/troubleshoot`, {
    data: { assignments: [assignment] },
  });
}

test('starts with the tester email', async () => {
  await openChecks();

  expect(await screen.findByText('sam.tests@gmail.com')).toBeOnTheScreen();
});

test('opens the opt-in link from a check', async () => {
  const { pressButton, phone } = await openChecks();

  await pressButton('Try the opt-in link');

  expect(phone.getState().openedUrls).toEqual([assignment.optInUrl]);
});

test('ends in a session_failed report that lists only the checks that were tried', async () => {
  const { user } = await openChecks();
  await user.press(await screen.findByRole('button', { name: 'Still not available' }));
  await user.press(screen.getByRole('button', { name: 'Leave any internal test' }));

  await user.press(screen.getByRole('button', { name: 'Tell the developer' }));

  expect(await screen.findByRole('radio', { name: 'Session won’t start' })).toBeChecked();
  expect(screen.getByLabelText('Steps').props.value.split('\n')).toEqual([
    'The opt-in page says “App not available”.',
    '• I use my tester account',
    '• I’m not in the internal test',
    'My country: United States',
  ]);
});
