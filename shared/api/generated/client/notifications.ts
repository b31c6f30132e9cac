/**
 * Generated from server/openapi.yaml by `npm run generate`. Do not edit.
 */
import type {
  DeviceRegistration,
  ListNotificationsParams,
  NotificationDelivery,
  NotificationPage,
  NotificationSelection,
  NotificationSettings
} from './api.schemas';

import { sendRequest } from '../../http-client';



type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];


  /**
 * @summary The inbox, newest first
 */
export const listNotifications = (
    params?: ListNotificationsParams,
 options?: SecondParameter<typeof sendRequest<NotificationPage>>,) => {
      return sendRequest<NotificationPage>(
      {url: `/notifications`, method: 'GET',
        params
    },
      options);
    }
  /**
 * @summary Mark the given notifications as read, or all without `ids`
 */
export const markNotificationsRead = (
    notificationSelection: NotificationSelection,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/notifications/read`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: notificationSelection
    },
      options);
    }
  /**
 * Returns unread notifications of enabled categories, each at most once per phone.
 * @summary Take the notifications that this phone has yet to show
 */
export const claimNotifications = (

 options?: SecondParameter<typeof sendRequest<NotificationDelivery>>,) => {
      return sendRequest<NotificationDelivery>(
      {url: `/notifications/deliveries`, method: 'POST'
    },
      options);
    }
  /**
 * @summary The notification settings
 */
export const getNotificationSettings = (

 options?: SecondParameter<typeof sendRequest<NotificationSettings>>,) => {
      return sendRequest<NotificationSettings>(
      {url: `/notification-settings`, method: 'GET'
    },
      options);
    }
  /**
 * @summary Replace the notification settings
 */
export const replaceNotificationSettings = (
    notificationSettings: NotificationSettings,
 options?: SecondParameter<typeof sendRequest<NotificationSettings>>,) => {
      return sendRequest<NotificationSettings>(
      {url: `/notification-settings`, method: 'PUT',
      headers: {'Content-Type': 'application/json', },
      data: notificationSettings
    },
      options);
    }
  /**
 * @summary Register this phone for notifications
 */
export const registerDevice = (
    deviceRegistration: DeviceRegistration,
 options?: SecondParameter<typeof sendRequest<void>>,) => {
      return sendRequest<void>(
      {url: `/devices`, method: 'POST',
      headers: {'Content-Type': 'application/json', },
      data: deviceRegistration
    },
      options);
    }
  export type ListNotificationsResult = NonNullable<Awaited<ReturnType<typeof listNotifications>>>
export type MarkNotificationsReadResult = NonNullable<Awaited<ReturnType<typeof markNotificationsRead>>>
export type ClaimNotificationsResult = NonNullable<Awaited<ReturnType<typeof claimNotifications>>>
export type GetNotificationSettingsResult = NonNullable<Awaited<ReturnType<typeof getNotificationSettings>>>
export type ReplaceNotificationSettingsResult = NonNullable<Awaited<ReturnType<typeof replaceNotificationSettings>>>
export type RegisterDeviceResult = NonNullable<Awaited<ReturnType<typeof registerDevice>>>
