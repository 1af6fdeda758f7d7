import type { ConfigContext, ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'ca.sunup.app';
const BRAND_COLOR = '#FFE66C';

const purposeStrings = {
  en: {
    NSCameraUsageDescription: 'Sunup uses the camera to scan the QR code that activates your card.',
    NSFaceIDUsageDescription: 'Sunup uses Face ID to unlock the app without your password.',
    NSLocationWhenInUseUsageDescription: 'Sunup uses your location to list the free ATMs near you.',
  },
  fr: {
    NSCameraUsageDescription:
      'Sunup utilise l’appareil photo pour lire le code QR qui active votre carte.',
    NSFaceIDUsageDescription:
      'Sunup utilise Face ID pour déverrouiller l’appli sans votre mot de passe.',
    NSLocationWhenInUseUsageDescription:
      'Sunup utilise votre position pour afficher les guichets sans frais près de vous.',
  },
};

// Expo's template and the libraries declare these for features that Sunup does not use.
const unusedAndroidPermissions = [
  'ACCESS_NOTIFICATION_POLICY',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'FOREGROUND_SERVICE',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SCHEDULE_EXACT_ALARM',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);

const plugins: ExpoConfig['plugins'] = [
  // A link to the generated sitemap would open it outside the root layout and its lock screen.
  ['expo-router', { sitemap: false }],
  'expo-font',
  'expo-local-authentication',
  'expo-secure-store',
  ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
  ['expo-localization', { supportedLocales: ['en', 'fr'] }],
  [
    'expo-location',
    {
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: false,
    },
  ],
  [
    'expo-splash-screen',
    { image: './assets/images/splash-icon.png', imageWidth: 200, backgroundColor: BRAND_COLOR },
  ],
  [
    'expo-build-properties',
    // notifee's core library is a Maven repository inside its package, relative to android/app.
    { android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] } },
  ],
  './plugins/withHiddenRecentsPreview',
  ['./plugins/withNotificationIcon', { icon: './assets/images/notification-icon.png' }],
];

function getRequiredVariable(name: string): string {
  const value = process.env[name];
  if (!value) throw new Error(`The environment variable ${name} is not set. See .env.example.`);
  return value;
}

/** Adds the native and production settings to app.json, which the dev project root shares. */
export default function createAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const bugsnagApiKey = process.env.BUGSNAG_API_KEY;
  return {
    ...config,
    platforms: ['ios', 'android'],
    experiments: { typedRoutes: true },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: { ...purposeStrings.en },
    },
    android: {
      package: APPLICATION_ID,
      // The offline cache holds the member's balance and transactions.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/images/adaptive-icon.png',
        monochromeImage: './assets/images/adaptive-icon.png',
        backgroundColor: BRAND_COLOR,
      },
      blockedPermissions: unusedAndroidPermissions,
    },
    locales: { en: { ios: purposeStrings.en }, fr: { ios: purposeStrings.fr } },
    plugins,
    extra: {
      ...config.extra,
      firebase: {
        apiKey: getRequiredVariable('FIREBASE_API_KEY'),
        projectId: getRequiredVariable('FIREBASE_PROJECT_ID'),
        appId: getRequiredVariable('FIREBASE_APP_ID'),
      },
      support: {
        email: getRequiredVariable('SUPPORT_EMAIL'),
        phone: getRequiredVariable('SUPPORT_PHONE'),
      },
      ...(bugsnagApiKey && { bugsnag: { apiKey: bugsnagApiKey } }),
    },
  };
}
