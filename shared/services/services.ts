import type { AxiosAdapter } from 'axios';

import type { Billing } from './billing';
import type { FileStorage, ImagePicker } from './images';
import type { InstalledCheck } from './installed-check';
import type { PushService } from './push-service';

export type GoogleSignInResult =
  { status: 'signedIn'; idToken: string } | { status: 'cancelled' } | { status: 'failed' };

export interface GoogleSignIn {
  signIn(): Promise<GoogleSignInResult>;
}

/** Holds one secret string in encrypted storage. */
export interface TokenStorage {
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  clear(): Promise<void>;
}

export interface DeviceInfo {
  model: string;
  /** As people know it, such as "14". */
  androidVersion: string;
  androidApiLevel: number;
  /** An IANA name. */
  timeZone: string;
  /** An ISO 3166-1 alpha-2 code. */
  country: string | undefined;
}

export interface Network {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

/** The part of the standard WebSocket that the app uses. */
export interface LiveSocket {
  onopen: (() => void) | null;
  onmessage: ((event: { data: string }) => void) | null;
  /** Also called after an error and when the connection never opened. */
  onclose: ((event: { code: number }) => void) | null;
  send(data: string): void;
  close(): void;
}

/** Everything that the app needs from outside JavaScript. Each entry point supplies its own. */
export interface Services {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  httpAdapter: AxiosAdapter;
  createWebSocket(url: string): LiveSocket;
  network: Network;
  /** The phone's clock, which may be wrong. Screens and timestamps use `useServerClock`. */
  clock: { now(): Date };

  installedCheck: InstalledCheck;
  push: PushService;
  /** Absent in a build without a store adapter. */
  billing?: Billing;
  /** Absent in a build without a Google client id. */
  googleSignIn?: GoogleSignIn;

  tokenStorage: TokenStorage;
  fileStorage: FileStorage;
  imagePicker: ImagePicker;

  /** Opens the system share sheet. */
  share(message: string): Promise<void>;
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  /** Opens Dozen's page in the system settings, where permissions are granted. */
  openSettings(): Promise<void>;
  clipboard: { read(): Promise<string>; write(text: string): Promise<void> };
  haptics: { play(feedback: 'selection' | 'success' | 'error'): void };
  getDeviceInfo(): DeviceInfo;
  /** The `referrer` parameter of the Play link that installed Dozen, or null. Never rejects. */
  getInstallReferrer(): Promise<string | null>;
}
