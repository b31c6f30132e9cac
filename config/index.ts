import { parseConfig } from './parse-config';

/** The build's settings. Expo inlines only variables that are spelled out as `process.env.NAME`. */
export const config = parseConfig({
  EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL,
  EXPO_PUBLIC_GOOGLE_CLIENT_ID: process.env.EXPO_PUBLIC_GOOGLE_CLIENT_ID,
});
