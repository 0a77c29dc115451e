import type { ExpoConfig } from 'expo/config';
import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

import { version } from './package.json';

const APPLICATION_ID = 'app.runcard.driver';
const DAY_BACKGROUND = '#FFFFFF';
const NIGHT_BACKGROUND = '#0B1413';
const PRIMARY_COLOR = '#007A70';

const LOCATION_USAGE =
  'During a shift, Runcard sends your vehicle’s position to your agency, so that riders see accurate arrival times and dispatch can find you in an emergency.';
const BACKGROUND_LOCATION_USAGE = `${LOCATION_USAGE} “Always” keeps this working while the screen is off. It stops when your shift ends.`;

const serverUrl = process.env.RUNCARD_SERVER_URL || undefined;
const mapboxAccessToken = process.env.RUNCARD_MAPBOX_TOKEN || undefined;
// Expo sets NODE_ENV to "production" when it bundles a release build.
if (process.env.NODE_ENV === 'production' && !serverUrl?.startsWith('https://')) {
  throw new Error('A release build needs RUNCARD_SERVER_URL, starting with https://.');
}
if (mapboxAccessToken && !mapboxAccessToken.startsWith('pk.')) {
  throw new Error(
    'RUNCARD_MAPBOX_TOKEN is embedded in the app, so it must be a public token (pk.).',
  );
}

const config: ExpoConfig = {
  name: 'Runcard',
  slug: 'runcard',
  version,
  platforms: ['android', 'ios'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  primaryColor: PRIMARY_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // Spoken guidance continues while the screen is locked.
    infoPlist: { UIBackgroundModes: ['audio'] },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      backgroundImage: './assets/adaptive-icon-background.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
    },
    permissions: [
      'android.permission.POST_NOTIFICATIONS',
      // The task manager schedules persisted jobs, and crashes on the first fix without this.
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    '@rnmapbox/maps',
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Runcard uses the camera for photos of defects and incidents.',
        photosPermission: 'Runcard attaches the photos that you choose to your reports.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_USAGE,
        locationAlwaysAndWhenInUsePermission: BACKGROUND_LOCATION_USAGE,
        locationAlwaysPermission: BACKGROUND_LOCATION_USAGE,
        // App Store review requires this string because expo-location links Core Motion.
        motionUsagePermission: 'Runcard does not ask for or use motion data.',
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/notification-icon.png',
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: DAY_BACKGROUND,
        dark: { backgroundColor: NIGHT_BACKGROUND },
      },
    ],
  ],
  extra: { serverUrl, mapboxAccessToken },
};

/** iOS has no `allowBackup`: without this, unsent positions and photos would be copied to iCloud. */
const withDocumentsExcludedFromBackup: ConfigPlugin = (baseConfig) =>
  withAppDelegate(baseConfig, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      tag: 'runcard-exclude-documents-from-backup',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '    //',
      newSrc: `    var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(resourceValues)`,
    }).contents;
    return modConfig;
  });

export default withDocumentsExcludedFromBackup(config);
