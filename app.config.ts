import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest } from 'expo/config-plugins';

const APPLICATION_ID = 'app.caposaldo.field';
const ACCENT_COLOR = '#0066D6';
const RELEASE_VARIABLES = [
  'EXPO_PUBLIC_API_URL',
  'EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID',
  'EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID',
];

const { ios: permissionTexts } = require('./assets/locales/en.json');
const isDevelopmentBuild = process.env.APP_VARIANT === 'development';

const config: ExpoConfig = {
  name: 'Caposaldo',
  slug: 'caposaldo',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  // Google redirects to <application id>:/oauthredirect after sign-in.
  scheme: APPLICATION_ID,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icons/icon.png',
  locales: { en: './assets/locales/en.json', it: './assets/locales/it.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: isDevelopmentBuild },
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    // A restored outbox would be sent a second time, from another device.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-icon.png',
      monochromeImage: './assets/icons/adaptive-icon.png',
      backgroundColor: ACCENT_COLOR,
    },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW', 'android.permission.READ_EXTERNAL_STORAGE'],
  },
  plugins: [
    ['expo-dev-client', { addGeneratedScheme: isDevelopmentBuild }],
    [
      'expo-image-picker',
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'it'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionTexts.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/icons/splash.png', imageWidth: 160, backgroundColor: ACCENT_COLOR }],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY }],
  ],
};

function requireVariables(names: string[]): void {
  const missingNames = names.filter((name) => !process.env[name]);
  if (missingNames.length > 0) throw new Error(`${missingNames.join(', ')} must be set; see docs/phone-builds.md`);
}

if (process.env.APP_VARIANT === 'release') requireVariables(RELEASE_VARIABLES);

// Without the key, Android crashes when a map opens. The check runs only when the Android project is generated.
export default withAndroidManifest(config, (manifestConfig) => {
  requireVariables(['GOOGLE_MAPS_ANDROID_API_KEY']);
  return manifestConfig;
});
