import { createStore } from 'zustand';

import type { Services } from '@/shared/services';

import { createFakeBilling } from './fake-billing';
import { createFakeFileStorage, createFakeImagePicker } from './fake-images';
import { createFakeInstalledCheck } from './fake-installed-check';
import { createFakeNetwork, type Transport } from './fake-network';
import { createFakePush } from './fake-push';
import { DEFAULT_PHONE_STATE, type PhoneState, type PhoneStore } from './phone-state';

export * from './phone-state';

export function createFakePhone(initialState?: Partial<PhoneState>): PhoneStore {
  return createStore(() => ({ ...DEFAULT_PHONE_STATE, ...initialState }));
}

/** Every service, simulated on `phone`. Requests go to `transport`. */
export function createFakeServices(phone: PhoneStore, transport: Transport): Services {
  return {
    ...createFakeNetwork(phone, transport),
    clock: { now: () => new Date(Date.now() + phone.getState().clockOffsetMs) },
    installedCheck: createFakeInstalledCheck(phone),
    push: createFakePush(phone),
    billing: createFakeBilling(phone),
    googleSignIn: {
      async signIn() {
        const { googleEmail } = phone.getState();
        if (googleEmail === null) return { status: 'cancelled' };
        return { status: 'signedIn', idToken: `fake-google:${googleEmail}` };
      },
    },
    tokenStorage: {
      read: async () => phone.getState().storedToken,
      write: async (storedToken) => phone.setState({ storedToken }),
      clear: async () => phone.setState({ storedToken: null }),
    },
    fileStorage: createFakeFileStorage(phone),
    imagePicker: createFakeImagePicker(phone),
    share: async (message) =>
      phone.setState((state) => ({ sharedMessages: [...state.sharedMessages, message] })),
    openUrl: async (url) => phone.setState((state) => ({ openedUrls: [...state.openedUrls, url] })),
    openSettings: async () =>
      phone.setState((state) => ({ settingsOpenCount: state.settingsOpenCount + 1 })),
    clipboard: {
      read: async () => phone.getState().clipboardText,
      write: async (clipboardText) => phone.setState({ clipboardText }),
    },
    haptics: { play() {} },
    getDeviceInfo: () => phone.getState().deviceInfo,
    getInstallReferrer: async () => phone.getState().installReferrer,
  };
}
