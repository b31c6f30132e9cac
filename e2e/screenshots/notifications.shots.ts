import { captureOffline, captureScreen, signUpOwner, startTesting, test } from '../support';
import { LONGEST_APP_NAME, LONGEST_MEMBER_NAME } from '../support/long-names';
import { proposeHandshake } from '../support/proposals';

test('inbox', async ({ server, openApp }) => {
  const member = await signUpOwner(server, 'Sam', 'Tide Notes');
  const { page, setOffline } = await openApp(member, { route: '/inbox' });
  await page.getByText('Nothing here yet').waitFor();
  await captureScreen(page, 'inbox-empty');

  await startTesting(server, await signUpOwner(server, 'Idris', 'Pantry Pal'), member);
  await startTesting(server, member, await signUpOwner(server, 'Mara', 'Trail Log'));
  await server.advanceClock({ days: 2 });
  await member.api.markNotificationsRead({});
  await server.advanceClock({ hours: 17 });
  await proposeHandshake(await signUpOwner(server, LONGEST_MEMBER_NAME, LONGEST_APP_NAME), member);
  await page.getByText(`${LONGEST_MEMBER_NAME} offers`).waitFor();
  await captureScreen(page, 'inbox');

  await page.getByRole('button', { name: 'Mark all as read' }).click();
  await page.getByText('All marked as read.').waitFor();
  await setOffline(true);
  await captureScreen(page, 'inbox-read-offline');
});

test('permission and settings', async ({ server, openApp }) => {
  const member = await signUpOwner(server, 'Sam', 'Tide Notes');
  const app = await openApp(member, {
    route: '/handshakes',
    phone: { notificationPermission: 'undetermined', permissionAnswer: 'denied' },
  });
  const { page, restart, setPhone, returnToForeground } = app;
  await page.getByText('Don’t miss an offer').waitFor();
  await captureScreen(page, 'notification-permission');

  await page.getByRole('button', { name: 'Turn on notifications' }).click();
  await page.getByText('Notifications are off.').waitFor();
  await restart('/settings/notifications');
  await page.getByRole('button', { name: 'Open system settings' }).waitFor();
  await captureScreen(page, 'notification-settings-denied');

  await setPhone({ notificationPermission: 'granted' });
  await returnToForeground();
  await page.getByRole('switch', { name: 'Drafts' }).click();
  await captureScreen(page, 'notification-settings');
  await captureScreen(page, 'notification-settings-end', { scrollsToEnd: true });
  await captureOffline(app, 'notification-settings');

  await page.getByRole('button', { name: /Reminder time/ }).click();
  await captureScreen(page, 'notification-reminder-time');
});
