import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { getInstallReferrerAsync } from 'expo-application';
import { getCalendars, getLocales } from 'expo-localization';
import { setItemAsync } from 'expo-secure-store';

import { createAndroidServices } from '.';

jest.mock('@/modules/installed-check', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ addEventListener: jest.fn() }));
// Jest has no XMLHttpRequest.
jest.mock('./transport', () => ({ createTransport: () => ({}) }));
jest.mock('expo-application');
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageTag: 'en-US' }]),
  getCalendars: jest.fn(() => [{}]),
}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-secure-store');

function createServices(googleClientId?: string) {
  return createAndroidServices({ apiUrl: 'https://dozen.test', googleClientId });
}

test('offers Google sign-in only with a client id', () => {
  expect(createServices().googleSignIn).toBeUndefined();
  expect(createServices('client-id').googleSignIn).toBeDefined();
});

test('keeps the token in the secure store', async () => {
  await createServices().tokenStorage.write('secret');

  expect(setItemAsync).toHaveBeenCalledWith('auth-session', 'secret');
});

test.each([
  [null, true],
  [true, true],
  [false, false],
])('reports isConnected %s as connected: %s', (isConnected, expected) => {
  const listener = jest.fn();
  createServices().network.subscribe(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected } as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expected);
});

test('has no install referrer on a phone without the Play Store', async () => {
  jest.mocked(getInstallReferrerAsync).mockRejectedValue(new Error('API not available'));

  expect(await createServices().getInstallReferrer()).toBeNull();
});

test("reads the phone's current time zone", () => {
  const services = createServices();
  jest.mocked(getCalendars).mockReturnValue([{ ...getCalendars()[0], timeZone: 'Asia/Kathmandu' }]);

  expect(services.getDeviceInfo().timeZone).toBe('Asia/Kathmandu');
});

test.each([
  ['FR', 'FR'],
  ['419', undefined],
  [null, undefined],
])('reads region %s as country %s', (regionCode, expected) => {
  jest.mocked(getLocales).mockReturnValue([{ ...getLocales()[0], regionCode }]);

  expect(createServices().getDeviceInfo().country).toBe(expected);
});
