export interface NoticePayload {
  /** Showing or scheduling a notice replaces the earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** The route that a tap opens. */
  href: string;
}

/** `denied` means that only the system settings can grant the permission. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** Notifications without a push vendor: the app learns of them from the server and shows them. */
export interface PushService {
  /** Asks for permission. Resolves to this installation's token, or to null when denied. */
  register(): Promise<string | null>;
  /** Reads the permission without asking for it. */
  getPermission(): Promise<NotificationPermission>;
  /** Reports notices that arrive in the foreground. Returns the unsubscribe function. */
  onReceive(handler: (payload: NoticePayload) => void): () => void;
  /** Reports each tap once, also the one that started the app. Returns the unsubscribe function. */
  onTap(handler: (payload: NoticePayload) => void): () => void;
  showNow(payload: NoticePayload): Promise<void>;
  /** `at` is on the phone's clock: convert a server time with `ServerClock.toDeviceTime`. */
  scheduleLocal(at: Date, payload: NoticePayload): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  cancelLocal(id: string): Promise<void>;
  /** Cancels every scheduled notice and dismisses those that are showing. */
  clearAll(): Promise<void>;
}
