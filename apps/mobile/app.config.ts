import type { ExpoConfig } from 'expo/config';

const APP_ID = process.env.APP_ID ?? 'com.example.streetball';
const ACCENT_COLOR = '#FF6B1F';
const SHARED_PATHS = ['/runs/', '/courts/', '/tournaments/', '/teams/', '/matches/', '/players/'];
// Expo's template and the manifests of libraries declare these for features that the app does not use.
const UNUSED_ANDROID_PERMISSIONS = [
  'ACCESS_WIFI_STATE', // expo-network: the IP address
  'READ_EXTERNAL_STORAGE', // expo-file-system: shared storage
  'WRITE_EXTERNAL_STORAGE',
  'RECEIVE_BOOT_COMPLETED', // expo-notifications: scheduled notifications
  'SYSTEM_ALERT_WINDOW', // the template: development overlays
  'USE_BIOMETRIC', // expo-secure-store: requireAuthentication
  'USE_FINGERPRINT',
];

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const mapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
const linkHost = apiUrl?.startsWith('https://') ? new URL(apiUrl).host : undefined;

if (process.env.EAS_BUILD_PROFILE === 'production' && !linkHost) {
  throw new Error(`EXPO_PUBLIC_API_URL must be an https URL in a production build, received ${apiUrl}`);
}

const config: ExpoConfig = {
  name: 'Streetball',
  slug: 'streetball',
  version: '1.0.0',
  scheme: 'streetball',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    // The cache holds messages and the profile, which must not outlive sign-out in a cloud backup.
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    adaptiveIcon: { foregroundImage: './assets/icon-foreground.png', backgroundColor: ACCENT_COLOR },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: SHARED_PATHS.map((pathPrefix) => ({ scheme: 'https', host: linkHost, pathPrefix })),
          },
        ]
      : [],
  },
  plugins: [
    // The sitemap is a developer screen that a link could open in a release build.
    ['expo-router', { sitemap: false }],
    'expo-localization',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-splash-screen', { image: './assets/icon-foreground.png', imageWidth: 240, backgroundColor: ACCENT_COLOR }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: ACCENT_COLOR }],
    ['react-native-maps', { androidGoogleMapsApiKey: mapsApiKey }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Streetball shows the courts and runs near you, and lets you check in at a court.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
  ],
  extra: { hasAndroidMapsKey: Boolean(mapsApiKey), eas: { projectId: process.env.EAS_PROJECT_ID } },
};

export default config;
