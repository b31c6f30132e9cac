import { randomUUID } from 'expo-crypto';
import * as Notifications from 'expo-notifications';
import { z } from 'zod';

import { readStoredValue, writeStoredValue } from '@/shared/storage';

import type { NoticePayload, NotificationPermission, PushService } from '../push-service';

const CHANNEL_ID = 'default';
const INSTALLATION_TOKEN_KEY = 'installation-token';

/**
 * From Android 13, `status` is `denied` before the first request too, and also when the permission
 * is granted but notifications are switched off. Only the first case can be asked about.
 */
function toPermission(
  response: Notifications.NotificationPermissionsStatus,
): NotificationPermission {
  if (response.status === 'granted') return 'granted';
  return response.canAskAgain && !response.granted ? 'undetermined' : 'denied';
}

function toPayload({ request }: Notifications.Notification): NoticePayload {
  const { title, body, data } = request.content;
  return {
    id: request.identifier,
    title: title ?? '',
    body: body ?? '',
    href: typeof data?.href === 'string' ? data.href : '/',
  };
}

async function getPermission(): Promise<NotificationPermission> {
  return toPermission(await Notifications.getPermissionsAsync());
}

/** A request pauses the activity even when it shows no dialog, which looks like leaving the app. */
async function requestMissingPermission(): Promise<NotificationPermission> {
  const permission = await getPermission();
  if (permission === 'granted') return permission;
  return toPermission(await Notifications.requestPermissionsAsync());
}

async function getInstallationToken(): Promise<string> {
  const storedToken = await readStoredValue(INSTALLATION_TOKEN_KEY, z.string());
  if (storedToken) return storedToken;
  const token = randomUUID();
  await writeStoredValue(INSTALLATION_TOKEN_KEY, token);
  return token;
}

/** `channelName` is what the system settings show for Dozen's notifications. */
export function createPushService(channelName: string): PushService {
  // Without a handler, nothing shows while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  function createChannel() {
    return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }

  async function scheduleNotice(
    { id, title, body, href }: NoticePayload,
    trigger: Notifications.NotificationTriggerInput,
  ) {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { href } },
      trigger,
    });
  }

  return {
    async register() {
      // Android 13 shows no permission prompt until a channel exists.
      await createChannel();
      const permission = await requestMissingPermission();
      return permission === 'granted' ? getInstallationToken() : null;
    },

    getPermission,

    onReceive(handler) {
      const subscription = Notifications.addNotificationReceivedListener((notification) =>
        handler(toPayload(notification)),
      );
      return () => subscription.remove();
    },

    onTap(handler) {
      function deliverTap(response: Notifications.NotificationResponse | null) {
        if (!response) return;
        // The library keeps the last tap, and the next subscriber would receive it again.
        Notifications.clearLastNotificationResponse();
        handler(toPayload(response.notification));
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(deliverTap);
      deliverTap(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },

    showNow: (payload) => scheduleNotice(payload, { channelId: CHANNEL_ID }),

    scheduleLocal: (at, payload) =>
      scheduleNotice(payload, {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: CHANNEL_ID,
      }),

    async listScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },

    cancelLocal: (id) => Notifications.cancelScheduledNotificationAsync(id),

    async clearAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
  };
}
