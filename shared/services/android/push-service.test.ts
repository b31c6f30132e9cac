import * as Notifications from 'expo-notifications';

import { createPushService } from './push-service';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));

const library = jest.mocked(Notifications);
const push = createPushService('Dozen');

const payload = { id: 'flag', title: 'Flagged', body: 'Open Tide Notes', href: '/testing' };
const content = { title: payload.title, body: payload.body, data: { href: payload.href } };
const tap = {
  notification: { request: { identifier: payload.id, content } },
} as unknown as Notifications.NotificationResponse;

function buildPermission(status: string, granted: boolean, canAskAgain: boolean) {
  return { status, granted, canAskAgain } as Notifications.NotificationPermissionsStatus;
}

beforeEach(() => {
  jest.clearAllMocks();
  library.getPermissionsAsync.mockResolvedValue(buildPermission('denied', false, true));
  library.requestPermissionsAsync.mockResolvedValue(buildPermission('granted', true, true));
});

test.each([
  ['never asked', buildPermission('denied', false, true), 'undetermined'],
  ['refused for good', buildPermission('denied', false, false), 'denied'],
  ['granted but switched off', buildPermission('denied', true, true), 'denied'],
  ['granted', buildPermission('granted', true, true), 'granted'],
])('reads a permission that is %s', async (_description, response, expected) => {
  library.getPermissionsAsync.mockResolvedValue(response);

  expect(await push.getPermission()).toBe(expected);
});

test('creates the channel before it asks for permission', async () => {
  await push.register();

  expect(library.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    library.requestPermissionsAsync.mock.invocationCallOrder[0]!,
  );
});

test('does not request a permission that is granted', async () => {
  library.getPermissionsAsync.mockResolvedValue(buildPermission('granted', true, true));

  expect(await push.register()).toEqual(expect.any(String));
  expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('returns the same installation token after a restart', async () => {
  const token = await push.register();

  expect(token).toEqual(expect.any(String));
  expect(await createPushService('Dozen').register()).toBe(token);
});

test('returns no token when permission is denied', async () => {
  library.requestPermissionsAsync.mockResolvedValue(buildPermission('denied', false, true));

  expect(await push.register()).toBeNull();
});

test('schedules a notice under its id, on the channel', async () => {
  const date = new Date('2027-01-11T18:00:00Z');

  await push.scheduleLocal(date, payload);

  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: payload.id,
    content,
    trigger: { type: 'date', date, channelId: 'default' },
  });
});

test('shows a notice at once, on the channel', async () => {
  await push.showNow(payload);

  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: payload.id,
    content,
    trigger: { channelId: 'default' },
  });
});

test('clears both the scheduled and the showing notices', async () => {
  await push.clearAll();

  expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(library.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('reports the tap that started the app once', () => {
  library.getLastNotificationResponse.mockReturnValue(tap);
  library.clearLastNotificationResponse.mockImplementation(() => {
    library.getLastNotificationResponse.mockReturnValue(null);
  });
  const handler = jest.fn();

  push.onTap(handler);
  push.onTap(handler);

  expect(handler.mock.calls).toEqual([[payload]]);
});

test('reports a tap while the app runs', () => {
  library.getLastNotificationResponse.mockReturnValue(null);
  const handler = jest.fn();
  push.onTap(handler);

  library.addNotificationResponseReceivedListener.mock.calls[0]?.[0](tap);

  expect(handler.mock.calls).toEqual([[payload]]);
});
