import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import { AndroidConfig } from 'expo/config-plugins';
import { parse as parsePlist } from 'plist';

import { runCommand, withProjectCopy } from './projectCopy';

/** The app's own manifest. Gradle later merges in those of its libraries, such as CAMERA. */
const ANDROID_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'READ_EXTERNAL_STORAGE',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];
const IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationAlwaysUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
/** expo-dev-client adds this key, and removes it again from a release build. */
const DEVELOPMENT_USAGE_KEY = 'NSLocalNetworkUsageDescription';

type Expectation = [description: string, actual: unknown, expected: unknown];

interface InfoPlist extends Record<string, unknown> {
  UIBackgroundModes: string[];
  UISupportedInterfaceOrientations: string[];
  NSAppTransportSecurity: object;
}

export function findNativeProjectProblems(): Promise<string[]> {
  return withProjectCopy(async (directory) => {
    await runCommand(directory, 'npx', ['expo', 'prebuild', '--no-install']);
    const expectations = [
      ...(await getAndroidExpectations(directory)),
      ...(await getIosExpectations(directory)),
    ];
    return expectations
      .filter(([, actual, expected]) => !isDeepStrictEqual(actual, expected))
      .map(
        ([description, actual, expected]) =>
          `${description}: expected ${JSON.stringify(expected)}, found ${JSON.stringify(actual)}.`,
      );
  });
}

async function getAndroidExpectations(directory: string): Promise<Expectation[]> {
  const { Manifest, Paths } = AndroidConfig;
  const manifest = await Manifest.readAndroidManifestAsync(
    await Paths.getAndroidManifestAsync(directory),
  );
  const application = Manifest.getMainApplicationOrThrow(manifest).$;
  const activity = Manifest.getMainActivityOrThrow(manifest).$;
  const permissions = (manifest.manifest['uses-permission'] ?? [])
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  return [
    ['Android permissions', permissions.sort(), ANDROID_PERMISSIONS],
    ['Android allowBackup', application['android:allowBackup'], 'false'],
    ['Android usesCleartextTraffic', application['android:usesCleartextTraffic'], 'false'],
    ['Android screenOrientation', activity['android:screenOrientation'], 'unspecified'],
    ['Android windowSoftInputMode', activity['android:windowSoftInputMode'], 'adjustResize'],
  ];
}

async function getIosExpectations(directory: string): Promise<Expectation[]> {
  const readIosFile = (filePath: string) => readFile(path.join(directory, 'ios', filePath), 'utf8');
  const infoPlist = parsePlist(await readIosFile('Runcard/Info.plist')) as InfoPlist;
  const appDelegate = await readIosFile('Runcard/AppDelegate.swift');
  const xcodeProject = await readIosFile('Runcard.xcodeproj/project.pbxproj');
  const usageKeys = Object.keys(infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== DEVELOPMENT_USAGE_KEY,
  );
  const defaultedUsageKeys = usageKeys.filter((key) => !String(infoPlist[key]).includes('Runcard'));

  return [
    // expo-task-manager's plugin always adds "fetch".
    ['iOS background modes', infoPlist.UIBackgroundModes.sort(), ['audio', 'fetch', 'location']],
    ['iOS usage strings', usageKeys.sort(), IOS_USAGE_KEYS],
    ["iOS usage strings with a library's default text", defaultedUsageKeys, []],
    [
      'iOS transport security',
      infoPlist.NSAppTransportSecurity,
      { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    ],
    ['iOS orientation count', infoPlist.UISupportedInterfaceOrientations.length, 4],
    ['iOS backup exclusion', appDelegate.includes('isExcludedFromBackup = true'), true],
    ['iPad support', xcodeProject.includes('TARGETED_DEVICE_FAMILY = "1,2"'), true],
  ];
}
