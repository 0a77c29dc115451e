import type { LocationObject, LocationTaskOptions } from 'expo-location';

import { createCodedError } from './codedError';

type Grant = 'none' | 'approximate' | 'foreground' | 'always';
type TaskEvent = { data: { locations: LocationObject[] } | null; error: { code: number } | null };

export type FakeLocationSystem = ReturnType<typeof createFakeLocationSystem>;

/**
 * The operating system's side of expo-location and expo-task-manager, written from their Kotlin and
 * Swift sources. Registrations outlive a JavaScript process; task definitions do not.
 */
export function createFakeLocationSystem(platform: 'android' | 'ios') {
  const definedTasks = new Map<string, (event: TaskEvent) => Promise<void>>();
  const registrations = new Map<string, LocationTaskOptions>();
  const state = {
    hasServicesEnabled: true,
    isInForeground: true,
    grant: 'always' as Grant,
    /** The most that the driver allows when prompted. */
    promptAnswer: 'always' as Grant,
    prompts: [] as ('foreground' | 'background')[],
  };

  async function getForegroundPermissionsAsync() {
    const isApproximate = state.grant === 'approximate';
    if (platform === 'android') {
      const accuracy = isApproximate ? 'coarse' : 'fine';
      return { granted: state.grant !== 'none', android: { accuracy } };
    }
    // iOS reports every app as denied while Location Services is off.
    const granted = state.hasServicesEnabled && state.grant !== 'none';
    return { granted, ios: { accuracy: isApproximate ? 'reduced' : 'full' } };
  }

  const locationModule = {
    hasServicesEnabledAsync: async () => state.hasServicesEnabled,
    getForegroundPermissionsAsync,
    getBackgroundPermissionsAsync: async () => ({ granted: state.grant === 'always' }),
    async requestForegroundPermissionsAsync() {
      if (state.grant !== 'none') return;
      state.prompts.push('foreground');
      state.grant = state.promptAnswer === 'always' ? 'foreground' : state.promptAnswer;
    },
    async requestBackgroundPermissionsAsync() {
      state.prompts.push('background');
      state.grant = state.promptAnswer;
    },
    async startLocationUpdatesAsync(taskName: string, options: LocationTaskOptions) {
      const needsAlways = platform === 'android' && !options.foregroundService;
      if (state.grant === 'none' || (needsAlways && state.grant !== 'always')) {
        throw createCodedError('ERR_LOCATION_BACKGROUND_UNAUTHORIZED');
      }
      if (platform === 'android' && options.foregroundService && !state.isInForeground) {
        throw createCodedError('ERR_FOREGROUND_SERVICE_START_NOT_ALLOWED');
      }
      registrations.set(taskName, options);
    },
    hasStartedLocationUpdatesAsync: async (taskName: string) => registrations.has(taskName),
    async stopLocationUpdatesAsync(taskName: string) {
      if (!registrations.delete(taskName)) throw createCodedError('E_TASK_NOT_FOUND');
    },
  };

  async function dispatchEvent(event: TaskEvent): Promise<void> {
    for (const taskName of [...registrations.keys()]) {
      const executeTask = definedTasks.get(taskName);
      if (executeTask) await executeTask(event);
      else registrations.delete(taskName);
    }
  }

  return {
    state,
    registrations,
    locationModule,
    taskManagerModule: { defineTask: definedTasks.set.bind(definedTasks) },
    /** Resolves when the task has finished. */
    deliverLocations: (locations: LocationObject[]) =>
      dispatchEvent({ data: { locations }, error: null }),
    deliverSignalLoss: () => dispatchEvent({ data: null, error: { code: 0 } }),
    endProcess: () => definedTasks.clear(),
  };
}

export function createNativeLocation(
  timestamp: number,
  coords: Partial<LocationObject['coords']> = {},
): LocationObject {
  return {
    timestamp,
    coords: {
      latitude: 51.1,
      longitude: -106.6,
      accuracy: 5,
      speed: 8,
      heading: 90,
      altitude: null,
      altitudeAccuracy: null,
      ...coords,
    },
  };
}
