import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { Text } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Block, Guidance, Session, Step, Trip, Vehicle } from '@/api/types';
import type { RootStackParamList } from '@/app/routes';
import { TripRunScreen } from '@/app/screens/trip/TripRunScreen';
import type { MapCanvasProps } from '@/context/mapCanvas';
import type { Platform } from '@/context/platform';
import { DriverServicesContext, PlatformContext, ServicesContext } from '@/context/services';
import { AppThemeProvider } from '@/context/theme';
import { completeDownloads } from '@/services/serverEvents';
import type { Fix } from '@/services/tracking';
import { createPath, getBearingAt, getPointAt, offsetPoint, type LatLon } from '@/utils/geometry';

import { createFakeDevice, type FakeDevice, type Transport } from './fakeDevice';

const ORIGIN: LatLon = [51.1, -106.6];
/** 1 km north, then a right turn and 1 km east. */
const SHAPE = [ORIGIN, offsetPoint(ORIGIN, 0, 1000), offsetPoint(ORIGIN, 1000, 1000)];
const PATH = createPath(SHAPE);
/** One every 400 m, two minutes apart, from 8:00. */
const STOP_NAMES = ['Depot', 'Cathedral', 'Park Square', 'Library', 'Old Green', 'Harbour'];
export const DEPARTURE_MS = Date.parse('2027-01-11T08:00:00Z');
const SPEED_MPS = 10;

const SESSION = {
  accessToken: 'token',
  mustSetPassword: false,
  user: { id: 'driver', agencyId: 'agency', role: 'driver', displayName: 'Dana Reyes' },
  agency: { id: 'agency', timezone: 'UTC', units: 'metric', fareTypes: [] as unknown },
} as Session;
const BLOCK = { id: '12A', name: 'Block 12A', kind: 'vehicle', serviceDate: '2027-01-11' } as Block;

const TRIP: Trip = {
  id: 'trip',
  routeId: '12',
  route: { id: '12', shortName: '12', longName: 'Harbour line', color: '#2F62E8' },
  headsign: 'Harbour',
  serviceDate: BLOCK.serviceDate,
  blockId: BLOCK.id,
  patternId: 'pattern',
  shape: SHAPE,
  stopTimes: STOP_NAMES.map((name, index) => {
    const [lat, lon] = getPointAt(PATH, index * 400);
    const time = new Date(DEPARTURE_MS + index * 120_000).toISOString();
    const stop = { stopId: name, seq: index + 1, name, lat, lon };
    return { ...stop, arrival: time, departure: time, isTimepoint: false };
  }),
};

function createStep(geometryIndex: number, fields: Partial<Step> & Pick<Step, 'maneuver'>): Step {
  const [lat, lon] = SHAPE[geometryIndex]!;
  const unknowns = { roundaboutExit: null, roundaboutTurnDegrees: null, speedLimitKph: null };
  const texts = { instruction: fields.maneuver, spokenText: fields.maneuver, street: null };
  return { ...unknowns, ...texts, geometryIndex, lat, lon, distanceM: 1000, lanes: [], ...fields };
}

const GUIDANCE: Guidance = {
  geometry: SHAPE,
  unmatchedLengthM: 0,
  speedLimits: [{ geometryIndex: 0, speedLimitKph: 30 }],
  steps: [
    createStep(0, { maneuver: 'depart' }),
    createStep(1, {
      maneuver: 'right',
      street: 'Quay Street',
      instruction: 'Turn right onto Quay Street',
      lanes: [
        { directions: ['straight'], isActive: false },
        { directions: ['straight', 'right'], isActive: true },
      ],
    }),
    createStep(2, { maneuver: 'arrive' }),
  ],
};

/** A server that serves the sign-in and one trip, and is otherwise unreachable. */
const RESPONSES: Record<string, unknown> = {
  '/auth/login': SESSION,
  '/trips': [TRIP],
  '/trips/trip/guidance': GUIDANCE,
};
export const TRANSPORT: Transport = {
  serverUrl: 'https://runcard.test',
  createWebSocket: () => ({ send() {}, close() {} }) as unknown as WebSocket,
  async httpAdapter(config) {
    const data = RESPONSES[config.url ?? ''];
    if (!data) throw new AxiosError('Network Error');
    return { data, status: 200, statusText: 'OK', headers: {}, config };
  },
};

const SAFE_AREA = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};
const Stack = createNativeStackNavigator<RootStackParamList>();

export async function startTrip(device: FakeDevice) {
  const services = await device.startApp();
  await services.session.signIn({ employeeId: '4417', password: 'password' });
  await services.waitUntilSettled();
  const driverServices = services.store.getState().driverServices!;
  await driverServices.shift.startShift({ id: 'vehicle' } as Vehicle, BLOCK);
  await completeDownloads(driverServices);
  const inspection = { odometer: '1000', energyPct: '80', answers: {} };
  await driverServices.inspections.submitInspection('pre', inspection, []);
  const result = await driverServices.trip.startTrip(TRIP.id);
  if (result !== 'started') throw new Error(`startTrip returned ${result}.`);
  return { services, driverServices };
}

export type TripRunFixture = Awaited<ReturnType<typeof renderTripRun>>;

/** Renders Trip run on the real services, with a map canvas that records its props. Needs fake timers. */
export async function renderTripRun(platformOverrides: Partial<Platform> = {}) {
  const device = await createFakeDevice(TRANSPORT);
  const { services, driverServices } = await startTrip(device);
  const canvasRenders: MapCanvasProps[] = [];
  let distanceAlongM = 0;

  const platform = {
    MapCanvas: (props) => (canvasRenders.push(props), null),
    haptics: { playTick() {}, playSuccess() {}, playWarning() {} },
    ...platformOverrides,
  } as Platform;

  render(
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={SAFE_AREA}>
        <ServicesContext value={services}>
          <PlatformContext value={platform}>
            <DriverServicesContext value={driverServices}>
              <AppThemeProvider themeMode="day" textSize="standard">
                <NavigationContainer>
                  <Stack.Navigator initialRouteName="TripRun">
                    <Stack.Screen name="Tabs">{() => <Text>Trip list</Text>}</Stack.Screen>
                    <Stack.Screen name="TripRun" component={TripRunScreen} />
                  </Stack.Navigator>
                </NavigationContainer>
              </AppThemeProvider>
            </DriverServicesContext>
          </PlatformContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>,
  );
  const layout = { x: 0, y: 0, width: 390, height: 500 };
  await act(async () =>
    fireEvent(screen.getByTestId('trip-map'), 'layout', { nativeEvent: { layout } }),
  );

  /** Delivers one fix, a second after the last, at the bus's position unless `fields` differ. */
  async function deliverFix(fields: Partial<Fix> = {}) {
    device.state.clockOffsetMs += 1000;
    const [lat, lon] = getPointAt(PATH, distanceAlongM);
    const bearing = getBearingAt(PATH, distanceAlongM);
    const fix = { timestampMs: device.getNowMs(), lat, lon, bearing, accuracyM: 5 };
    await driverServices.location.recordFixes([{ ...fix, speedMps: SPEED_MPS, ...fields }]);
  }

  return {
    canvasRenders,
    getCanvasProps: () => canvasRenders.at(-1)!,
    deliverFix: (fields: Partial<Fix>) => act(() => deliverFix(fields)),
    stopApp: device.killApp,

    /** Drives along the trip until `targetM` from its start. */
    driveTo: (targetM: number) =>
      act(async () => {
        if (distanceAlongM === 0) await deliverFix();
        while (distanceAlongM < targetM) {
          distanceAlongM += SPEED_MPS;
          await deliverFix();
        }
      }),
  };
}
