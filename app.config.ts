import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.dozen.android';
const LIGHT_BACKGROUND = '#FAF7F2';
const DARK_BACKGROUND = '#0B0D10';
const PRIMARY_COLOR = '#7A1F2B';

/** The server also serves the invite pages and assetlinks.json, so its host is the App Links host. */
function getIntentFilters(apiUrl: string | undefined) {
  if (!apiUrl?.startsWith('https://')) return [];
  return [
    {
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host: new URL(apiUrl).hostname, pathPrefix: '/invite/' }],
    },
  ];
}

const config: ExpoConfig = {
  name: 'Dozen',
  slug: 'dozen',
  version: '1.0.0',
  platforms: ['android'],
  // Google redirects an Android OAuth client to the scheme that equals the application id.
  scheme: ['dozen', APPLICATION_ID],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    // A restored backup would copy one phone's offline queue and installation token to another.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: PRIMARY_COLOR,
    },
    intentFilters: getIntentFilters(process.env.EXPO_PUBLIC_API_URL),
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    // Otherwise `dozen://_sitemap` would list every route, also in a release.
    ['expo-router', { sitemap: false }],
    'expo-background-task',
    'expo-font',
    'expo-localization',
    ['expo-secure-store', { configureAndroidBackup: false }],
    ['expo-image-picker', { cameraPermission: false, microphonePermission: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: PRIMARY_COLOR }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/splash-icon-dark.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
  ],
};

export default config;
