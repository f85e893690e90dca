import type { ExpoConfig } from 'expo/config';

const settings = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? '',
  bugsnagKey: process.env.EXPO_PUBLIC_BUGSNAG_KEY,
  pushProjectId: process.env.EXPO_PUBLIC_PUSH_PROJECT_ID,
};

export type BuildSettings = typeof settings;

if (!/^https?:\/\/\S+$/.test(settings.apiUrl)) {
  throw new Error('Set EXPO_PUBLIC_API_URL to the address of your Dancecard server, such as https://api.example.com.');
}

const appId = 'app.dancecard.mobile';
// Expo reads this file on its own, so it can't import the theme.
const brand = '#274b46';

const config: ExpoConfig = {
  name: 'Dancecard',
  slug: 'dancecard',
  scheme: 'dancecard',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: appId, supportsTablet: true, config: { usesNonExemptEncryption: false } },
  android: {
    package: appId,
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: brand },
    // Libraries ask for these, but the system's own file picker and calendar form need none of them.
    blockedPermissions: [
      'android.permission.READ_CALENDAR',
      'android.permission.WRITE_CALENDAR',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 180, backgroundColor: brand }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: brand, defaultChannel: 'default' }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-calendar',
      {
        calendarPermission: 'Dancecard adds a confirmed event to your calendar when you ask it to.',
        // Never asked for, but expo-calendar stops the app at launch if the text is missing.
        remindersPermission: 'Dancecard only adds events to your calendar, and never reads your reminders.',
      },
    ],
    '@react-native-community/datetimepicker',
  ],
  experiments: { typedRoutes: true },
  extra: settings,
};

export default config;
