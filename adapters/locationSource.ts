import { Mutex } from 'async-mutex';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState, PermissionsAndroid, Platform } from 'react-native';

import { COLORS } from '@/constants/theme';
import type {
  FixHandler,
  LocationAccess,
  LocationSource,
} from '@/services/location/locationSource';
import type { Fix } from '@/services/tracking/fix';

/** The system stores this name with the registration, so it must stay the same across releases. */
const LOCATION_TASK_NAME = 'runcard-shift-location';
const FIRST_ANDROID_VERSION_WITH_NOTIFICATION_PERMISSION = 33;

const UPDATE_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
  activityType: Location.ActivityType.AutomotiveNavigation,
  // By default iOS pauses at a long layover, and resumes only when the app is opened.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  // With a foreground service, Android delivers fixes without the "Always" permission too.
  foregroundService: {
    notificationTitle: 'On shift',
    notificationBody: 'Your vehicle’s position goes to your agency until you end the shift.',
    notificationColor: COLORS.day.primary,
    killServiceOnDestroy: false,
  },
};

/**
 * Defines the location task, so the entry module must call it at module scope: the task manager
 * unregisters a task that is undefined when its first event arrives.
 */
export function createLocationSource(): LocationSource {
  const registrationMutex = new Mutex();
  let handleFixes: FixHandler | undefined;

  TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
    LOCATION_TASK_NAME,
    async ({ data, error }) => {
      // iOS reports each loss of signal as an error, and keeps trying.
      if (error) return;
      const handling = handleFixes?.(data.locations.flatMap(convertToFix));
      // A pending task keeps Android's timers running in the background. In the foreground it
      // only occupies one of a few JobScheduler slots, so a slow upload would delay later fixes.
      if (AppState.currentState === 'active') handling?.catch(console.error);
      else await handling;
    },
  );

  return {
    getAccess,
    requestAccess,
    setFixHandler(handler) {
      handleFixes = handler;
    },
    startUpdates: () => registrationMutex.runExclusive(startUpdates),
    stopUpdates: () => registrationMutex.runExclusive(stopUpdates),
  };
}

async function getAccess(): Promise<LocationAccess> {
  if (!(await Location.hasServicesEnabledAsync())) return 'services_off';
  const { granted, android, ios } = await Location.getForegroundPermissionsAsync();
  if (!granted) return 'denied';
  if (android?.accuracy === 'coarse' || ios?.accuracy === 'reduced') return 'approximate';
  return (await Location.getBackgroundPermissionsAsync()).granted ? 'always' : 'foreground';
}

async function requestAccess(): Promise<LocationAccess> {
  await Location.requestForegroundPermissionsAsync();
  const access = await getAccess();
  if (access !== 'foreground' && access !== 'always') return access;

  // Refusing this only hides the service's notification.
  if (
    Platform.OS === 'android' &&
    Platform.Version >= FIRST_ANDROID_VERSION_WITH_NOTIFICATION_PERMISSION
  ) {
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
  }
  if (access === 'foreground') await Location.requestBackgroundPermissionsAsync();
  return getAccess();
}

/**
 * Registers again even if already registered, which restarts a service that Android has ended.
 * Android rejects this in the background, and an earlier registration then stays in force.
 */
function startUpdates(): Promise<void> {
  return Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, UPDATE_OPTIONS);
}

async function stopUpdates(): Promise<void> {
  // Both systems throw when asked to stop a task that is not registered.
  if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
  }
}

/** iOS marks an unknown value as negative. Android reports an unknown speed or heading as 0. */
function convertToFix({ timestamp, coords }: Location.LocationObject): Fix | [] {
  const { latitude, longitude, accuracy, speed, heading } = coords;
  if (accuracy === null || accuracy < 0) return [];
  const speedMps = speed !== null && speed >= 0 ? speed : null;
  const hasBearing = heading !== null && (heading > 0 || (heading === 0 && Boolean(speedMps)));
  return {
    timestampMs: Math.round(timestamp),
    lat: latitude,
    lon: longitude,
    accuracyM: accuracy,
    speedMps,
    bearing: hasBearing ? heading : null,
  };
}
