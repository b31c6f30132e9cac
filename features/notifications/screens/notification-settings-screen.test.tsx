import { screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '@/dev/testing';

const ROUTE = '/settings/notifications';

function findSwitch(name: string) {
  return screen.findByRole('switch', { name });
}

test('saves each category that is switched off', async () => {
  const { user, server } = await renderApp(ROUTE);

  await user.press(await findSwitch('Handshakes'));
  await user.press(await findSwitch('Drafts'));

  await waitFor(() =>
    expect(server.data.notificationSettings.disabledCategories).toEqual(['handshakes', 'drafts']),
  );
});

test('moves a switch back and explains when saving fails', async () => {
  const { user, setOffline } = await renderApp(ROUTE);
  await findSwitch('Handshakes');
  await setOffline(true);

  await user.press(await findSwitch('Handshakes'));

  expect(await screen.findByText(/connection/)).toBeOnTheScreen();
  expect(await findSwitch('Handshakes')).toBeChecked();
});

test.each([
  [true, 1],
  [false, 0],
])('with isModerator %s, shows %d moderation switch', async (isModerator, expectedCount) => {
  await renderApp(ROUTE, { member: { isModerator } });
  await findSwitch('Handshakes');

  expect(screen.queryAllByRole('switch', { name: 'Moderation' })).toHaveLength(expectedCount);
});

test('leads to the system settings when the permission is denied', async () => {
  const { user, phone } = await renderApp(ROUTE, { phone: { notificationPermission: 'denied' } });

  await user.press(await screen.findByRole('button', { name: 'Open system settings' }));

  expect(phone.getState().settingsOpenCount).toBe(1);
});

test('asks for the permission when Android still can', async () => {
  const { user, phone } = await renderApp(ROUTE, {
    phone: { notificationPermission: 'undetermined' },
  });

  await user.press(await screen.findByRole('button', { name: 'Turn on notifications' }));

  await waitFor(() => expect(screen.queryByText('Notifications are off')).toBeNull());
  expect(phone.getState().notificationPermission).toBe('granted');
});
