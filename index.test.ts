// Loads the real entry module, adapters and services over fakes of the native modules. A new module
// registry stands for a new process; the registered task, SQLite and the keychain outlive it.
import { randomUUID } from 'node:crypto';

import type { AxiosResponse, InternalAxiosRequestConfig } from 'axios';

import type { Block, SyncRecord, Vehicle } from '@/api/types';
import {
  createFakeLocationSystem,
  createNativeLocation,
  type FakeLocationSystem,
} from '@/dev/nativeFakes/fakeLocationSystem';
import { createFakeSecureStore } from '@/dev/nativeFakes/fakeSecureStore';
import { createFakeSqlite } from '@/dev/nativeFakes/fakeSqlite';
import type { Services } from '@/services/services';

const START_MS = Date.parse('2027-01-11T14:00:00Z');
const SPEED_MPS = 10;
const LON = -106.6;
const getLat = (distanceM: number) => 51.1 + distanceM / 111_195;

const VEHICLE = { id: 'vehicle', typeId: 'bus', status: 'in_service' } as Vehicle;
const BLOCK = { id: '12A', serviceDate: '2027-01-11' } as Block;
const TRIP = {
  id: 'trip',
  patternId: 'pattern',
  headsign: 'North',
  route: { shortName: '12' },
  shape: [0, 1200].map((distanceM) => [getLat(distanceM), LON]),
  stopTimes: [0, 400, 1200].map((distanceM, index) => {
    const instant = new Date(START_MS + (distanceM / SPEED_MPS) * 1000).toISOString();
    const position = { lat: getLat(distanceM), lon: LON };
    const times = { arrival: instant, departure: instant };
    return { stopId: `stop-${index + 1}`, seq: index + 1, name: 'Stop', ...position, ...times };
  }),
};
const SESSION = {
  accessToken: 'access',
  refreshToken: 'refresh',
  mustSetPassword: false,
  user: { id: 'driver', agencyId: 'agency', role: 'driver' },
  agency: { units: 'metric', fareTypes: [] },
};

// Each process loads every service again, and the first one also transpiles them.
jest.setTimeout(120_000);

let locationSystem: FakeLocationSystem;
let secureStore: ReturnType<typeof createFakeSecureStore>;
let sqlite: Awaited<ReturnType<typeof createFakeSqlite>>;
let server: ReturnType<typeof createRecordingServer>;

function createRecordingServer() {
  const samples: { recordedAt: string; tripRunId: string | null }[] = [];
  const records: SyncRecord[] = [];
  const state = { isReachable: true };

  function getResponseBody({ url, data }: InternalAxiosRequestConfig): unknown {
    const body = data && JSON.parse(data);
    switch (state.isReachable && url) {
      case '/auth/login':
        return SESSION;
      case '/trips':
        return [TRIP];
      case '/positions':
        samples.push(...body.samples);
        return { shiftClosedAt: null, rejected: [] };
      case '/sync':
        records.push(...body.records);
        return {
          results: body.records.map(() => ({ status: 'accepted', reason: null })),
          state: { outOfServiceVehicleIds: [], shiftClosedAt: null, alerts: [], messageCursor: 0 },
        };
      default:
        throw new Error('Network Error');
    }
  }

  const httpAdapter = async (request: InternalAxiosRequestConfig) =>
    ({ status: 200, headers: {}, data: getResponseBody(request) }) as AxiosResponse;
  return { state, samples, records, httpAdapter };
}

/** Ends the previous process and runs index.ts in a new one. No component is ever rendered. */
function startProcess(appState: 'active' | 'background'): Services {
  jest.clearAllTimers();
  jest.resetModules();
  locationSystem.endProcess();
  locationSystem.state.isInForeground = appState === 'active';
  secureStore.state.isDeviceLocked = appState === 'background';

  jest.doMock('expo-location', () => ({
    ...jest.requireActual('expo-location'),
    ...locationSystem.locationModule,
  }));
  jest.doMock('expo-task-manager', () => locationSystem.taskManagerModule);
  jest.doMock('expo-secure-store', () => secureStore.module);
  jest.doMock('expo-sqlite', () => sqlite.module);
  jest.doMock('expo-crypto', () => ({ randomUUID }));
  jest.doMock('expo-constants', () => ({ expoConfig: { extra: { serverUrl: 'https://test' } } }));
  jest.doMock('expo-audio', () => ({ async setAudioModeAsync() {} }));
  jest.doMock('expo-speech', () => ({ async getAvailableVoicesAsync() {}, speak() {}, stop() {} }));
  jest.doMock('@rnmapbox/maps', () => ({}));
  jest.doMock('@/app/AppRoot', () => ({}));
  const { AppState, NativeModules } = jest.requireActual('react-native');
  AppState.currentState = appState;
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ isConnected: true });
  jest.requireActual('axios').defaults.adapter = server.httpAdapter;

  const registerApp = jest.fn(jest.requireActual('@/app/registerApp').registerApp);
  jest.doMock('@/app/registerApp', () => ({ registerApp }));
  jest.requireActual('./index');
  return registerApp.mock.results[0]!.value;
}

/** Does what the screens do, in a process that the driver has opened. */
async function startTripInOpenApp() {
  const services = startProcess('active');
  await services.waitUntilSettled();
  await services.session.signIn({ employeeId: '40218', password: 'password' });
  await services.waitUntilSettled();
  const driverServices = services.store.getState().driverServices!;
  const { shift, schedule, inspections, trip } = driverServices;
  await shift.startShift(VEHICLE, BLOCK);
  await schedule.completeDownload();
  await inspections.submitInspection('pre', { odometer: '1', energyPct: '86', answers: {} }, []);
  await trip.startTrip(TRIP.id);
  await jest.advanceTimersByTimeAsync(0);
  return driverServices;
}

/** Delivers one fix a second, the first of them as soon as the entry module has returned. */
async function driveNorth(durationS: number) {
  for (let count = 0; count < durationS; count += 1) {
    const latitude = getLat(((Date.now() - START_MS) / 1000) * SPEED_MPS);
    const coords = { latitude, longitude: LON, speed: SPEED_MPS, heading: 0 };
    await locationSystem.deliverLocations([createNativeLocation(Date.now(), coords)]);
    // Android runs no timers between tasks, so only the clock advances.
    jest.setSystemTime(Date.now() + 1000);
  }
}

beforeEach(async () => {
  jest.useRealTimers();
  sqlite = await createFakeSqlite();
  secureStore = createFakeSecureStore();
  locationSystem = createFakeLocationSystem('android');
  server = createRecordingServer();
  jest.useFakeTimers({ now: START_MS });
  global.WebSocket = jest.fn(() => ({ close() {} })) as unknown as typeof WebSocket;
});

describe('acceptance check 9: shift active, app killed', () => {
  test('new position samples keep arriving at the server for a minute', async () => {
    const { trip } = await startTripInOpenApp();
    const tripRunId = trip.store.getState().run!.id;

    startProcess('background');
    await driveNorth(61);

    const expectedSamples = Array.from({ length: 13 }, (_, index) => ({
      tripRunId,
      recordedAt: new Date(START_MS + index * 5000).toISOString(),
    }));
    expect(server.samples).toMatchObject(expectedSamples);
  });

  test('a stop that the bus passes is recorded and uploaded', async () => {
    await startTripInOpenApp();

    startProcess('background');
    await driveNorth(60);

    const stopEvent = server.records.findLast(({ type }) => type === 'stop_event');
    expect(stopEvent?.data).toMatchObject({
      stopId: 'stop-2',
      arrivedAt: expect.any(String),
      departedAt: expect.any(String),
    });
  });

  test('samples stored while offline are uploaded by a later process', async () => {
    await startTripInOpenApp();
    server.state.isReachable = false;
    startProcess('background');
    await driveNorth(30);
    expect(server.samples).toHaveLength(0);

    server.state.isReachable = true;
    startProcess('background');
    await driveNorth(31);

    expect(server.samples).toHaveLength(13);
  });

  test('with no shift, the task collects nothing and unregisters', async () => {
    const { shift, trip } = await startTripInOpenApp();
    const [registration] = locationSystem.registrations;
    await trip.endTrip();
    await shift.closeShift();
    await jest.advanceTimersByTimeAsync(0);
    // As if the process had died between ending the shift and stopping updates.
    locationSystem.registrations.set(...registration!);

    const services = startProcess('background');
    await driveNorth(1);

    const { location } = services.store.getState().driverServices!;
    expect(location.store.getState().fix).toBeNull();
    expect(server.samples).toEqual([]);
    expect(locationSystem.registrations.size).toBe(0);
  });
});
