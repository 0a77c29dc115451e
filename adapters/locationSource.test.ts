import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState, PermissionsAndroid, Platform } from 'react-native';

import {
  createFakeLocationSystem,
  createNativeLocation,
} from '@/dev/nativeFakes/fakeLocationSystem';
import type { Fix } from '@/services/tracking/fix';

import { createLocationSource } from './locationSource';

jest.mock('expo-location', () => ({ ...jest.requireActual('expo-location'), __esModule: true }));
jest.mock('expo-task-manager', () => ({ __esModule: true }));

function createSubject(platform: 'android' | 'ios') {
  const system = createFakeLocationSystem(platform);
  Object.assign(Location, system.locationModule);
  Object.assign(TaskManager, system.taskManagerModule);
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
  AppState.currentState = 'active';

  const source = createLocationSource();
  const fixes: Fix[] = [];
  source.setFixHandler(async (batch) => void fixes.push(...batch));
  return { system, source, fixes };
}

afterEach(() => jest.restoreAllMocks());

describe.each(['android', 'ios'] as const)('on %s', (platform) => {
  test.each([
    ['always', 'always', ['foreground', 'background']],
    ['foreground', 'foreground', ['foreground', 'background']],
    ['approximate', 'approximate', ['foreground']],
    ['none', 'denied', ['foreground']],
  ] as const)('allowing %s gives %s access', async (answer, expectedAccess, expectedPrompts) => {
    const { system, source } = createSubject(platform);
    Object.assign(system.state, { grant: 'none', promptAnswer: answer });

    expect(await source.requestAccess()).toBe(expectedAccess);
    expect(system.state.prompts).toEqual(expectedPrompts);
  });

  test('tells switched-off location services from a refusal', async () => {
    const { system, source } = createSubject(platform);
    system.state.hasServicesEnabled = false;

    expect(await source.getAccess()).toBe('services_off');
  });

  test('reads a revoked permission without prompting', async () => {
    const { system, source } = createSubject(platform);
    await source.startUpdates();
    system.state.grant = 'none';

    expect(await source.getAccess()).toBe('denied');
    expect(system.state.prompts).toEqual([]);
  });

  test('delivers fixes with foreground-only permission', async () => {
    const { system, source, fixes } = createSubject(platform);
    system.state.grant = 'foreground';
    await source.startUpdates();

    await system.deliverLocations([createNativeLocation(1000)]);

    expect(fixes).toEqual([
      { timestampMs: 1000, lat: 51.1, lon: -106.6, accuracyM: 5, speedMps: 8, bearing: 90 },
    ]);
  });

  test('overlapping stops unregister once, without an error', async () => {
    const { system, source } = createSubject(platform);

    await Promise.all([source.startUpdates(), source.stopUpdates(), source.stopUpdates()]);

    expect(system.registrations.size).toBe(0);
  });

  test('reports a start without permission', async () => {
    const { system, source } = createSubject(platform);
    system.state.grant = 'none';

    await expect(source.startUpdates()).rejects.toThrow('UNAUTHORIZED');
  });
});

test('asks for 1 Hz updates that neither pause nor end with the activity', async () => {
  const { system, source } = createSubject('ios');
  await source.startUpdates();

  expect([...system.registrations.values()]).toMatchObject([
    {
      accuracy: Location.Accuracy.BestForNavigation,
      timeInterval: 1000,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: { killServiceOnDestroy: false },
    },
  ]);
});

test('refusing the Android notification permission leaves location access whole', async () => {
  const { source } = createSubject('android');

  expect(await source.requestAccess()).toBe('always');
  expect(PermissionsAndroid.request).toHaveBeenCalledWith('android.permission.POST_NOTIFICATIONS');
});

test('a start in the Android background keeps the earlier registration', async () => {
  const { system, source } = createSubject('android');
  await source.startUpdates();
  system.state.isInForeground = false;

  await expect(source.startUpdates()).rejects.toThrow('START_NOT_ALLOWED');

  expect(system.registrations.size).toBe(1);
});

test.each([
  ['negative values on iOS', { speed: -1, heading: -1 }, { speedMps: null, bearing: null }],
  ['a heading of 0 at rest', { speed: 0, heading: 0 }, { speedMps: 0, bearing: null }],
  ['a heading of 0 in motion', { speed: 8, heading: 0 }, { speedMps: 8, bearing: 0 }],
])('normalizes %s', async (_description, coords, expectedFix) => {
  const { system, source, fixes } = createSubject('ios');
  await source.startUpdates();

  await system.deliverLocations([createNativeLocation(1000.6, coords)]);

  expect(fixes).toMatchObject([{ timestampMs: 1001, ...expectedFix }]);
});

test('drops a fix that iOS marks as invalid', async () => {
  const { system, source, fixes } = createSubject('ios');
  await source.startUpdates();

  await system.deliverLocations([createNativeLocation(1000, { accuracy: -1 })]);

  expect(fixes).toEqual([]);
});

test('keeps delivering after iOS reports a loss of signal', async () => {
  const { system, source, fixes } = createSubject('ios');
  await source.startUpdates();

  await system.deliverSignalLoss();
  await system.deliverLocations([createNativeLocation(2000)]);

  expect(fixes).toHaveLength(1);
});

test.each([
  ['background', false],
  ['active', true],
] as const)('with the app %s and an upload stalled, task finished: %s', async (state, expected) => {
  const { system, source } = createSubject('android');
  source.setFixHandler(() => new Promise(() => {}));
  await source.startUpdates();
  AppState.currentState = state;

  let hasFinished = false;
  void system.deliverLocations([createNativeLocation(1000)]).then(() => (hasFinished = true));
  await new Promise(setImmediate);

  expect(hasFinished).toBe(expected);
});
