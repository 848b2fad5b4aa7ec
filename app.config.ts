import type { ExpoConfig } from 'expo/config';
import { withDangerousMod } from 'expo/config-plugins';

import { version } from './package.json';

const APP_IDENTIFIER = process.env.APP_IDENTIFIER ?? 'app.hereabouts';
const EAS_BUILD_PROFILE = process.env.EAS_BUILD_PROFILE;
const EAS_PROJECT_ID = process.env.EAS_PROJECT_ID;
const EXPO_PUBLIC_API_URL = process.env.EXPO_PUBLIC_API_URL;
const GOOGLE_MAPS_ANDROID_API_KEY = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
const GOOGLE_MAPS_IOS_API_KEY = process.env.GOOGLE_MAPS_IOS_API_KEY;
const SENTRY_ORG = process.env.SENTRY_ORG;
const SENTRY_PROJECT = process.env.SENTRY_PROJECT;

const LIGHT_BACKGROUND = '#F5F3F0';
const DARK_BACKGROUND = '#12191C';

const config: ExpoConfig = {
  name: 'Hereabouts',
  slug: 'hereabouts',
  scheme: 'hereabouts',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    config: { usesNonExemptEncryption: false },
    // Plain HTTP is allowed only on the local network, where the development server runs.
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_IDENTIFIER,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#6CC5DF' },
    // The query cache holds the positions that were searched.
    allowBackup: false,
    // The system's pickers need no storage permission, and its haptics no VIBRATE.
    blockedPermissions: [
      'android.permission.VIBRATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 180,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/splash-icon.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Hereabouts uses your location to show what’s on near you and how far it is to walk.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-calendar',
      {
        calendarPermission:
          'Hereabouts adds the events you choose to your calendar, and checks they aren’t there already.',
        remindersPermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Editors choose a photo for a venue or an event.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_API_KEY,
        iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_API_KEY,
      },
    ],
  ],
  extra: {
    hasIosMapsKey: Boolean(GOOGLE_MAPS_IOS_API_KEY),
    eas: EAS_PROJECT_ID && { projectId: EAS_PROJECT_ID },
  },
};

// The plugin uploads source maps, and fails a build that has no Sentry project to upload to.
if (SENTRY_ORG && SENTRY_PROJECT) {
  const options = { organization: SENTRY_ORG, project: SENTRY_PROJECT };
  config.plugins?.push(['@sentry/react-native/expo', options]);
}

function checkBuildSettings(platform: 'android' | 'ios') {
  const isRelease = EAS_BUILD_PROFILE !== undefined && EAS_BUILD_PROFILE !== 'development';
  if (platform === 'android' && !GOOGLE_MAPS_ANDROID_API_KEY) {
    throw new Error('GOOGLE_MAPS_ANDROID_API_KEY is not set; the Android map crashes without it');
  }
  if (platform === 'ios' && isRelease && !GOOGLE_MAPS_IOS_API_KEY) {
    throw new Error('GOOGLE_MAPS_IOS_API_KEY is not set; a release build needs it');
  }
  if (isRelease && !EXPO_PUBLIC_API_URL?.startsWith('https://')) {
    throw new Error('EXPO_PUBLIC_API_URL must be an https:// URL in a release build');
  }
}

/** Runs the check when a native project is generated, so `expo start` and `export` need no keys. */
function withBuildCheck(baseConfig: ExpoConfig, platform: 'android' | 'ios'): ExpoConfig {
  return withDangerousMod(baseConfig, [
    platform,
    (modConfig) => {
      checkBuildSettings(platform);
      return modConfig;
    },
  ]);
}

export default withBuildCheck(withBuildCheck(config, 'android'), 'ios');
