import NetInfo from '@react-native-community/netinfo';
import { getInstallReferrerAsync } from 'expo-application';
import * as Clipboard from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import { Share } from 'react-native';

import type { Config } from '@/config/parse-config';
import { i18n } from '@/shared/i18n';

import type { Services } from '../services';
import { getDeviceInfo } from './device-info';
import { fileStorage } from './file-storage';
import { createGoogleSignIn } from './google-sign-in';
import { imagePicker } from './image-picker';
import { installedCheck } from './installed-check';
import { createPushService } from './push-service';
import { createTransport } from './transport';

const TOKEN_KEY = 'auth-session';

const HAPTIC_EFFECTS = {
  selection: Haptics.AndroidHaptics.Clock_Tick,
  success: Haptics.AndroidHaptics.Confirm,
  error: Haptics.AndroidHaptics.Reject,
};

/** The services of a release build. It has no `billing`: docs/release.md describes that adapter. */
export function createAndroidServices({ apiUrl, googleClientId }: Config): Services {
  return {
    ...createTransport(apiUrl),
    network: {
      // `isConnected` is null while unknown. Failed requests reveal a network without internet.
      subscribe: (listener) =>
        NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
    },
    clock: { now: () => new Date() },
    installedCheck,
    push: createPushService(i18n.t('appName')),
    googleSignIn: googleClientId ? createGoogleSignIn(googleClientId) : undefined,
    tokenStorage: {
      read: () => SecureStore.getItemAsync(TOKEN_KEY),
      write: (value) => SecureStore.setItemAsync(TOKEN_KEY, value),
      clear: () => SecureStore.deleteItemAsync(TOKEN_KEY),
    },
    fileStorage,
    imagePicker,
    share: async (message) => void (await Share.share({ message })),
    openUrl: async (url) => void (await Linking.openURL(url)),
    openSettings: () => Linking.openSettings(),
    clipboard: {
      read: () => Clipboard.getStringAsync(),
      write: async (text) => void (await Clipboard.setStringAsync(text)),
    },
    haptics: {
      // This follows the system's touch feedback setting. It rejects an effect that Android lacks.
      play: (feedback) =>
        void Haptics.performAndroidHapticsAsync(HAPTIC_EFFECTS[feedback]).catch(() => {}),
    },
    getDeviceInfo,
    // This rejects on a phone without the Play Store.
    getInstallReferrer: () =>
      getInstallReferrerAsync().then(
        (referrer) => referrer || null,
        () => null,
      ),
  };
}
