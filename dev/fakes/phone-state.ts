import type { StoreApi } from 'zustand';

import type {
  DeviceInfo,
  InstallStatus,
  LocalImage,
  NoticePayload,
  NotificationPermission,
  PickResult,
  UnfinishedPurchase,
} from '@/shared/services';

export const PLAY_INSTALLER = 'com.android.vending';

export const INSTALLED_FROM_PLAY: InstallStatus = {
  status: 'installed',
  versionCode: 1,
  installerPackageName: PLAY_INSTALLER,
};

/** `unreachable` and `invalid` are purchases whose receipts the server's fake store so answers. */
export const PURCHASE_OUTCOMES = [
  'purchased',
  'pending',
  'cancelled',
  'failed',
  'unreachable',
  'invalid',
] as const;

export const PICK_OUTCOMES = ['picked', 'cancelled', 'denied', 'failed'] as const;

/** A simulated phone as plain JSON. Tests and the dev panel script it; the fakes record into it. */
export interface PhoneState {
  isOffline: boolean;
  /** How far the phone's clock is ahead of real time. */
  clockOffsetMs: number;
  deviceInfo: DeviceInfo;
  storedToken: string | null;
  installReferrer: string | null;

  /** By package id. Any other package has `defaultInstallStatus`. */
  packages: Record<string, InstallStatus>;
  defaultInstallStatus: InstallStatus;
  unlaunchablePackageIds: string[];
  launchedPackageIds: string[];

  notificationPermission: NotificationPermission;
  /** What the member answers when the permission is `undetermined` and the app asks. */
  permissionAnswer: 'granted' | 'denied';
  shownNotices: NoticePayload[];
  scheduledNotices: (NoticePayload & { at: string })[];
  /** A tap that the app has not handled yet. Set before the start, it is a cold start. */
  pendingTap: NoticePayload | null;

  purchaseOutcome: (typeof PURCHASE_OUTCOMES)[number];
  isStoreUnreachable: boolean;
  unfinishedPurchases: UnfinishedPurchase[];

  /** The account that Google sign-in returns. Null makes the member cancel. */
  googleEmail: string | null;

  pickOutcome: (typeof PICK_OUTCOMES)[number];
  /** What the member picks. Null picks as many sample images as allowed. */
  pickedImages: LocalImage[] | null;
  /** While true, the picker withholds its result, as it does while it converts images. */
  isPickerBusy: boolean;
  pendingPickResult: PickResult | null;
  persistedUris: string[];

  openedUrls: string[];
  sharedMessages: string[];
  settingsOpenCount: number;
  clipboardText: string;

  isDevPanelHidden: boolean;
}

export type PhoneStore = StoreApi<PhoneState>;

export const DEFAULT_PHONE_STATE: PhoneState = {
  isOffline: false,
  clockOffsetMs: 0,
  deviceInfo: {
    model: 'Pixel 8',
    androidVersion: '14',
    androidApiLevel: 34,
    timeZone: 'UTC',
    country: 'US',
  },
  storedToken: null,
  installReferrer: null,
  packages: {},
  defaultInstallStatus: INSTALLED_FROM_PLAY,
  unlaunchablePackageIds: [],
  launchedPackageIds: [],
  notificationPermission: 'undetermined',
  permissionAnswer: 'granted',
  shownNotices: [],
  scheduledNotices: [],
  pendingTap: null,
  purchaseOutcome: 'purchased',
  isStoreUnreachable: false,
  unfinishedPurchases: [],
  googleEmail: 'google.member@gmail.com',
  pickOutcome: 'picked',
  pickedImages: null,
  isPickerBusy: false,
  pendingPickResult: null,
  persistedUris: [],
  openedUrls: [],
  sharedMessages: [],
  settingsOpenCount: 0,
  clipboardText: '',
  isDevPanelHidden: false,
};
