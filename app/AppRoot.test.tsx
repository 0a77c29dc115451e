// Renders the whole app on React Native's own components and the real services.
import 'react-native-gesture-handler/jestSetup';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, Keyboard } from 'react-native';

import type { Platform } from '@/context/platform';
import { createFakeDevice, type FakeDevice } from '@/dev/fakes/fakeDevice';
import { DEPARTURE_MS, startTrip, TRANSPORT } from '@/dev/fakes/tripRunFixture';
import type { Services } from '@/services/services';
import { SECOND_MS } from '@/utils/time';

import { AppRoot } from './AppRoot';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
// The first render loads much of React Native.
jest.setTimeout(120_000);

let device: FakeDevice;
let wakeLockCount = 0;

const PLATFORM = {
  MapCanvas: null,
  haptics: { playTick() {}, playSuccess() {}, playWarning() {} },
  screenWakeLock: {
    acquire() {
      wakeLockCount += 1;
      return () => (wakeLockCount -= 1);
    },
  },
} as unknown as Platform;

function advanceTimers(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderApp(services: Services) {
  render(<AppRoot services={services} platform={PLATFORM} />);
  await advanceTimers(100);
}

async function renderRunningTrip() {
  const { services, driverServices } = await startTrip(device);
  await renderApp(services);
  return driverServices;
}

async function pressButton(name: string | RegExp) {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
  await advanceTimers(100);
}

function setWindowSize(width: number, height: number) {
  Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } });
}

function emitKeyboardEvent(eventName: 'keyboardDidShow' | 'keyboardDidHide') {
  return act(async () => void DeviceEventEmitter.emit(eventName, {}));
}

beforeEach(async () => {
  jest.useFakeTimers({
    now: DEPARTURE_MS,
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  setWindowSize(390, 844);
  device = await createFakeDevice(TRANSPORT);
});

afterEach(() => {
  device.killApp();
  jest.useRealTimers();
});

describe('when storage cannot be read at start-up', () => {
  beforeEach(async () => {
    await startTrip(device);
    device.disk.state.isKeychainLocked = true;
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    await renderApp(await device.startApp());
  });

  afterEach(() => jest.mocked(console.warn).mockRestore());

  test('the app says so', () => {
    expect(screen.getByText('Can’t open this device’s storage')).toBeOnTheScreen();
  });

  test('the app returns to the trip once storage can be read', async () => {
    device.disk.state.isKeychainLocked = false;
    await advanceTimers(3 * SECOND_MS);

    expect(screen.getByRole('button', { name: 'Board +1' })).toBeOnTheScreen();
  });
});

test('the trip list says when all trips are done', async () => {
  const { trip } = await renderRunningTrip();
  const lastStopIndex = trip.store.getState().tracker!.stopVisits.length - 1;
  await act(() => trip.arriveAtStop(lastStopIndex));

  await act(() => trip.endTrip());
  await advanceTimers(100);

  expect(screen.getByText('All trips done')).toBeOnTheScreen();
});

test('the screen stays on in the trip list while a trip is running', async () => {
  await renderRunningTrip();

  await pressButton('Trip list and settings');

  expect(wakeLockCount).toBe(1);
});

test('the screen may sleep once the trip has ended', async () => {
  const { trip } = await renderRunningTrip();

  await act(() => trip.endTrip());

  expect(wakeLockCount).toBe(0);
});

test('a shift that dispatch closes during a trip returns to Start shift', async () => {
  const { shift } = await renderRunningTrip();
  await pressButton('Fare');

  await act(() => shift.closeShift());

  expect(screen.getByRole('heading', { name: 'Start shift' })).toBeOnTheScreen();
});

test('an open sheet does not cover the thread that a toast opens', async () => {
  const { scope } = await renderRunningTrip();
  await pressButton('Fare');
  expect(screen.getByText('Each tap adds one fare.')).toBeOnTheScreen();
  act(() => scope.notices.publishNotice({ type: 'message', body: 'Detour ahead' }));

  await pressButton(/Detour ahead/);

  expect(screen.queryByText('Each tap adds one fare.')).toBeNull();
});

test('the message field grows when the return key starts a new line', async () => {
  await renderRunningTrip();
  await pressButton('Messages');

  fireEvent.changeText(screen.getByLabelText('Message dispatch'), 'Detour\nElm');

  expect(screen.getByLabelText('Message dispatch')).toHaveProp('numberOfLines', 2);
});

describe('on the incident form', () => {
  test('a double tap on Delete goes back one screen only', async () => {
    await renderRunningTrip();
    await pressButton('Incident');
    fireEvent.changeText(screen.getByLabelText('Description'), 'A cyclist fell');
    await advanceTimers(SECOND_MS);
    await pressButton('Delete draft');

    fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
    await pressButton('Delete');

    expect(screen.getByRole('button', { name: 'Board +1' })).toBeOnTheScreen();
  });

  test("Android's keyboard does not take the whole screen, which would cover SOS", async () => {
    await renderRunningTrip();
    await pressButton('Incident');

    expect(screen.getByLabelText('Description')).toHaveProp('disableFullscreenUI', true);
  });

  test('the keyboard takes the place of the footer on a phone in landscape', async () => {
    setWindowSize(844, 390);
    await renderRunningTrip();
    await pressButton('Incident');

    await emitKeyboardEvent('keyboardDidShow');
    expect(screen.queryByText('Submit report')).toBeNull();

    await emitKeyboardEvent('keyboardDidHide');
    expect(screen.getByText('Submit report')).toBeOnTheScreen();
  });

  test('the keyboard closes when the bus moves off', async () => {
    await renderRunningTrip();
    await pressButton('Incident');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    const position = { lat: 51.1, lon: -106.6, accuracyM: 5, bearing: 0 };

    await act(() =>
      device.deliverFixes([{ ...position, timestampMs: device.getNowMs(), speedMps: 5 }]),
    );
    await advanceTimers(SECOND_MS);

    expect(dismissKeyboard).toHaveBeenCalled();
  });
});
