import * as Device from 'expo-device';
import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';

import type { DeviceInfo } from '../services';

/** A locale's region can also be a numeric area, such as 419 for Latin America. */
const COUNTRY_CODE_PATTERN = /^[A-Z]{2}$/;

/** Read at each call, because the time zone changes when the member travels. */
export function getDeviceInfo(): DeviceInfo {
  const { regionCode } = getLocales()[0];
  return {
    model: [Device.manufacturer, Device.modelName].filter(Boolean).join(' '),
    androidVersion: Device.osVersion ?? '',
    androidApiLevel: Number(Platform.Version),
    timeZone: getCalendars()[0].timeZone ?? 'UTC',
    country: regionCode?.match(COUNTRY_CODE_PATTERN)?.[0],
  };
}
