import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildNotification, renderApp } from '@/dev/testing';
import type { Notification, NotificationType } from '@/shared/api';

function renderInbox(notifications: Notification[]) {
  const unreadNotificationCount = notifications.filter(({ isRead }) => !isRead).length;
  return renderApp('/inbox', { member: { unreadNotificationCount }, data: { notifications } });
}

test('labels only the unread notifications as unread', async () => {
  await renderInbox([buildNotification(), buildNotification({ isRead: true })]);

  expect(await screen.findAllByRole('button', { name: /New handshake offer/ })).toHaveLength(2);
  expect(screen.getAllByRole('button', { name: /^Unread/ })).toHaveLength(1);
});

test('opens the screen of a pressed notification', async () => {
  const { user, getPathname } = await renderInbox([buildNotification({ type: 'draft_reminder' })]);

  await user.press(await screen.findByRole('button', { name: /Finish registering/ }));

  expect(getPathname()).toBe('/register');
});

test('marks only the pressed notification as read', async () => {
  const pressed = buildNotification({ type: 'purchase_credited' });
  const { user, server } = await renderInbox([pressed, buildNotification()]);

  await user.press(await screen.findByRole('button', { name: /Purchase confirmed/ }));

  expect(server.data.notifications.map(({ isRead }) => isRead)).toEqual([true, false]);
});

test('marks all as read', async () => {
  const { user } = await renderInbox([buildNotification(), buildNotification()]);

  await user.press(await screen.findByRole('button', { name: 'Mark all as read' }));

  await waitFor(() => expect(screen.queryByText('2 unread')).toBeNull());
  expect(screen.queryByRole('button', { name: /^Unread/ })).toBeNull();
});

test('keeps notifications unread when marking fails', async () => {
  const { user, setOffline } = await renderInbox([buildNotification()]);
  await screen.findByRole('button', { name: /^Unread/ });
  await setOffline(true);

  await user.press(screen.getByRole('button', { name: 'Mark all as read' }));

  expect(await screen.findByText(/connection/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Unread/ })).toBeOnTheScreen();
});

test('loads the next page', async () => {
  const notifications = Array.from({ length: 21 }, () => buildNotification({ actorName: 'Mara' }));
  const { server } = await renderInbox(notifications);

  fireEvent((await screen.findAllByText(/Mara/))[0]!, 'endReached');

  await waitFor(() =>
    expect(server.getRequests('GET /notifications').at(-1)?.query.cursor).toBe('20'),
  );
});

test('omits a type that only a newer server knows', async () => {
  await renderInbox([buildNotification({ type: 'added_later' as NotificationType })]);

  expect(await screen.findByText('Nothing here yet')).toBeOnTheScreen();
});
