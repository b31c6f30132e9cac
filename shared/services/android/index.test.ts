import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { getInstallReferrerAsync } from 'expo-application';
import { getStringAsync } from 'expo-clipboard';
import { performAndroidHapticsAsync } from 'expo-haptics';
import { openURL } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { setItemAsync } from 'expo-secure-store';
import { Share } from 'react-native';

import { createAndroidServices } from '.';

jest.mock('@/modules/installed-check', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ addEventListener: jest.fn() }));
// Jest has no XMLHttpRequest.
jest.mock('./transport', () => ({ createTransport: () => ({}) }));
jest.mock('expo-application');
jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));
jest.mock('expo-haptics');
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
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

test('shares a message as text, because Android ignores a `url`', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await createServices().share('Test my app');

  expect(share).toHaveBeenCalledWith({ message: 'Test my app' });
});

test('rejects a URL that no app handles', async () => {
  jest.mocked(openURL).mockRejectedValue(new Error('No Activity found to handle Intent'));

  await expect(createServices().openUrl('mailto:support@dozen.test')).rejects.toThrow();
});

test('reads the clipboard as text', async () => {
  jest.mocked(getStringAsync).mockResolvedValue('Copied');

  expect(await createServices().clipboard.read()).toBe('Copied');
});

test("plays a success as Android's confirmation effect", () => {
  jest.mocked(performAndroidHapticsAsync).mockResolvedValue();

  createServices().haptics.play('success');

  expect(performAndroidHapticsAsync).toHaveBeenCalledWith('confirm');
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
