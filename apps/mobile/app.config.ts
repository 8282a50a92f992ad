// Expo compiles only this file. The hook lets it import the contract's TypeScript source.
import 'tsx/cjs';
import { APP_LINK_PATHS, APP_LINK_SCHEME } from '@trail-camera/contract/links';
import type { ExpoConfig } from 'expo/config';
import englishTexts from './locales/en.json';

// docs/phone-build.md describes these variables.
const {
  APP_ID = 'example.trailcam.app',
  APPLE_TEAM_ID,
  EAS_PROJECT_ID,
  EXPO_PUBLIC_API_URL,
  GOOGLE_SERVICES_JSON,
} = process.env as Partial<Record<string, string>>;

// Both systems open verified links only for an HTTPS host.
const linkHost = EXPO_PUBLIC_API_URL?.startsWith('https://')
  ? new URL(EXPO_PUBLIC_API_URL).hostname
  : undefined;

/** Claims only the app's own paths, so that pages such as the unsubscribe link stay in the browser. */
const androidLinkPaths = Object.values(APP_LINK_PATHS).map((pattern) =>
  pattern.includes(':') ? { pathPrefix: `/${pattern.split(':')[0]}` } : { path: `/${pattern}` },
);

/** Libraries or the project template declare these, and the app uses none of them. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
];

// `false` leaves out a permission that the plugin would add by default.
const permissionPlugins: ExpoConfig['plugins'] = [
  ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
  ['expo-image-picker', { microphonePermission: false }],
  [
    'expo-location',
    {
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: false,
    },
  ],
  ['expo-media-library', { granularPermissions: [] }],
  ['expo-secure-store', { faceIDPermission: false }],
];

const config: ExpoConfig = {
  name: 'Trail Camera Photo',
  slug: 'trail-camera-photo',
  version: '1.0.0',
  scheme: APP_LINK_SCHEME,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  locales: { en: './locales/en.json', de: './locales/de.json' },
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: APPLE_TEAM_ID,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...englishTexts.ios },
  },
  android: {
    package: APP_ID,
    googleServicesFile: GOOGLE_SERVICES_JSON,
    // The offline cache holds pictures and the coordinates of cameras, which must not reach a cloud backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptiveIcon.png',
      monochromeImage: './assets/icons/adaptiveIcon.png',
      backgroundColor: '#1B3822',
    },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: androidLinkPaths.map((linkPath) => ({ scheme: 'https', host: linkHost, ...linkPath })),
          },
        ]
      : undefined,
  },
  plugins: [
    ...permissionPlugins,
    '@bacons/apple-targets',
    '@maplibre/maplibre-react-native',
    '@react-native-community/datetimepicker',
    ['expo-localization', { supportedLocales: ['en', 'de'] }],
    [
      'expo-notifications',
      { icon: './assets/icons/notificationIcon.png', color: '#2C5A35', defaultChannel: 'picture' },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splashLight.png',
        imageWidth: 180,
        backgroundColor: '#F5F3EB',
        dark: { image: './assets/icons/splashDark.png', backgroundColor: '#0E120F' },
      },
    ],
  ],
  extra: { eas: { projectId: EAS_PROJECT_ID } },
};

export default config;
