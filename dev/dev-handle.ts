import type { PhoneState, PhoneStore } from './fakes/phone-state';

/** Set by the browser tests before the page loads. */
export interface LaunchOptions {
  apiUrl: string;
  /** Applies to the first start. After a restart the phone keeps its stored state. */
  phone: Partial<PhoneState>;
}

/** How the browser tests, and a developer in the console, control the running dev entry. */
export interface DevHandle {
  phone: PhoneStore;
  runBackgroundTask(): Promise<boolean>;
  hasPendingRequests(): boolean;
}

declare global {
  var dozenLaunchOptions: LaunchOptions | undefined;
  var dozenDev: DevHandle;
}
