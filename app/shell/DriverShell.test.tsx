import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { Text } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Session, Vehicle } from '@/api/types';
import type { Platform } from '@/context/platform';
import { DriverServicesContext, PlatformContext, ServicesContext } from '@/context/services';
import { createFakeDevice, type FakeDevice, type Transport } from '@/dev/fakes/fakeDevice';

import { DriverShell } from './DriverShell';

const SESSION = {
  mustSetPassword: false,
  user: { id: 'driver', agencyId: 'agency', role: 'driver' },
  agency: { id: 'agency', timezone: 'UTC', units: 'metric' },
} as Session;
const PLATFORM = { haptics: { playTick() {}, playWarning() {}, playSuccess() {} } } as Platform;
const SAFE_AREA = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

/** A server that answers the sign-in and is unreachable afterwards. */
const TRANSPORT: Transport = {
  serverUrl: 'https://runcard.test',
  createWebSocket: () => ({ send() {}, close() {} }) as unknown as WebSocket,
  async httpAdapter(config) {
    if (config.url !== '/auth/login') throw new AxiosError('Network Error');
    return { data: SESSION, status: 200, statusText: 'OK', headers: {}, config };
  },
};

// The first render compiles React Native's lazily loaded modules.
jest.setTimeout(120_000);

let device: FakeDevice;
let isScreenBroken: boolean;

function ShiftScreen() {
  if (isScreenBroken) throw new Error('ShiftScreen failed to render.');
  return <Text>Trip list</Text>;
}

async function renderShift() {
  const services = await device.startApp();
  await services.session.signIn({ employeeId: '4417', password: 'password' });
  await services.waitUntilSettled();
  const driverServices = services.store.getState().driverServices!;
  await driverServices.shift.startShift({ id: 'vehicle' } as Vehicle, null);
  render(
    <SafeAreaProvider initialMetrics={SAFE_AREA}>
      <ServicesContext value={services}>
        <PlatformContext value={PLATFORM}>
          <DriverServicesContext value={driverServices}>
            <DriverShell>
              <ShiftScreen />
            </DriverShell>
          </DriverServicesContext>
        </PlatformContext>
      </ServicesContext>
    </SafeAreaProvider>,
  );
  await screen.findByText('This screen stopped working');
}

describe('after a render error during a shift', () => {
  beforeEach(async () => {
    // React logs the error that the boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    device = await createFakeDevice(TRANSPORT);
    isScreenBroken = true;
    await renderShift();
  });

  afterEach(() => {
    device.killApp();
    jest.restoreAllMocks();
  });

  test('SOS raises an alert from the recovery screen', async () => {
    fireEvent.press(screen.getByRole('button', { name: 'SOS' }));
    fireEvent.press(screen.getByRole('button', { name: 'Send alert' }));

    expect(await screen.findByText('Sending alert…')).toBeOnTheScreen();
  });

  test('positions are still recorded', async () => {
    const fix = {
      timestampMs: device.getNowMs(),
      lat: 51.1,
      lon: -106.6,
      accuracyM: 5,
      speedMps: 0,
      bearing: null,
    };

    await act(() => device.deliverFixes([fix]));

    expect(device.disk.countRows('position_samples')).toBe(1);
  });

  test('Reload screen shows the screen again', () => {
    isScreenBroken = false;

    fireEvent.press(screen.getByRole('button', { name: 'Reload screen' }));

    expect(screen.getByText('Trip list')).toBeOnTheScreen();
  });
});
