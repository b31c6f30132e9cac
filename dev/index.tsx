// Fast Refresh in the browser needs this import to come first.
import '@expo/metro-runtime';

import { backgroundSteps } from '@/background-steps';
import { registerApp } from '@/root';
import { runBackgroundWork } from '@/shared/runtime';
import { createTransport } from '@/shared/services/android/transport';

import { createFakePhone, createFakeServices, DEFAULT_PHONE_STATE } from './fakes';
import { persistPhone } from './fakes/persist-phone';
import { DevPanel } from './panel/dev-panel';

const DEFAULT_API_URL = 'http://127.0.0.1:8080';

const launchOptions = globalThis.dozenLaunchOptions;
const apiUrl = launchOptions?.apiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? DEFAULT_API_URL;

const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
const phone = createFakePhone({
  deviceInfo: { ...DEFAULT_PHONE_STATE.deviceInfo, timeZone },
  ...launchOptions?.phone,
});
const phoneRestored = persistPhone(phone);
const services = createFakeServices(phone, createTransport(apiUrl));

// The app reads its token before anything else, so waiting here restores the phone in time.
const tokenStorage = {
  ...services.tokenStorage,
  read: () => phoneRestored.then(services.tokenStorage.read),
};

const runtime = registerApp({ ...services, tokenStorage }, DevPanel);

globalThis.dozenDev = {
  phone,
  runBackgroundTask: () => runBackgroundWork(runtime, backgroundSteps),
  hasPendingRequests: () => runtime.queryClient.isFetching() + runtime.queryClient.isMutating() > 0,
};
