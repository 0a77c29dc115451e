import 'react-native-gesture-handler/jestSetup';

import { act, fireEvent, screen } from '@testing-library/react-native';

import { UNDO_WINDOW_MS } from '@/constants/timing';
import { DEPARTURE_MS, renderTripRun, type TripRunFixture } from '@/dev/fakes/tripRunFixture';

import { AUTO_RECENTER_DELAY_MS } from './map/useCameraMode';

// The first render loads much of React Native.
jest.setTimeout(30_000);

let fixture: TripRunFixture;

function pressButton(name: string | RegExp) {
  return act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

function advanceTimers(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Returns a function that counts the views under `testID` that have rendered since this call. */
function trackRenders(testID: string): () => number {
  // React gives a view a new props object each time that its component renders.
  const getProps = () =>
    screen
      .getByTestId(testID)
      .findAll(() => true)
      .map((view) => view.props);
  const initialProps = new Set(getProps());
  return () => getProps().filter((props) => !initialProps.has(props)).length;
}

beforeEach(() => {
  jest.useFakeTimers({
    now: DEPARTURE_MS,
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
});

afterEach(() => {
  fixture.stopApp();
  jest.useRealTimers();
});

describe('rendering', () => {
  beforeEach(async () => {
    fixture = await renderTripRun();
    await fixture.driveTo(600);
    await pressButton('Stop list');
    await advanceTimers(500);
  });

  test('a Board tap does not render the map', async () => {
    const countRenders = trackRenders('trip-map');

    await pressButton('Board +1');

    expect(screen.getByLabelText('1 on board')).toBeOnTheScreen();
    expect(countRenders()).toBe(0);
  });

  test('a Board tap does not render the stop list', async () => {
    const countRenders = trackRenders('stop-list');

    await pressButton('Board +1');

    expect(screen.getByLabelText('1 on board')).toBeOnTheScreen();
    expect(countRenders()).toBe(0);
  });

  test('a fix renders only the row of the current stop', async () => {
    const renderCounters = [1, 2, 3, 4, 5, 6].map((number) => trackRenders(`stop-${number}`));

    await fixture.driveTo(610);

    const hasRendered = renderCounters.map((countRenders) => countRenders() > 0);
    expect(hasRendered).toEqual([false, false, true, false, false, false]);
  });

  test('a departure leaves the rows of other stops alone', async () => {
    const renderCounters = [1, 2, 5, 6].map((number) => trackRenders(`stop-${number}`));

    await fixture.driveTo(900);

    expect(screen.getByTestId('stop-3')).toHaveTextContent(/8:01 – 8:01/);
    expect(renderCounters.map((countRenders) => countRenders())).toEqual([0, 0, 0, 0]);
  });

  test('a fix sends the map only the section of the route around the bus', async () => {
    const previousSources = fixture.getCanvasProps().sources;

    await fixture.driveTo(610);

    const { sources } = fixture.getCanvasProps();
    const changedIds = Object.keys(sources).filter((id) => sources[id] !== previousSources[id]);
    expect(changedIds).toEqual(['nearRoute']);
  });
});

describe('turn banner', () => {
  beforeEach(async () => {
    fixture = await renderTripRun();
  });

  test('says that it waits for GPS before the first fix', () => {
    expect(screen.getByText('Waiting for GPS')).toBeOnTheScreen();
  });

  test('gives the distance to the next turn', async () => {
    await fixture.driveTo(880);

    expect(screen.getByLabelText('In 120 m: Turn right onto Quay Street')).toBeOnTheScreen();
  });

  test('names the lane to take near the turn', async () => {
    await fixture.driveTo(880);

    expect(screen.getByLabelText(/^Use lane 2 of 2/)).toBeOnTheScreen();
  });

  test('warns of a fix that is less accurate than 50 m', async () => {
    await fixture.driveTo(100);

    await fixture.deliverFix({ accuracyM: 80 });

    expect(screen.getByText('Weak GPS signal')).toBeOnTheScreen();
  });

  test('warns when fixes stop', async () => {
    await fixture.driveTo(100);

    await advanceTimers(12_000);

    expect(screen.getByText('GPS signal lost')).toBeOnTheScreen();
  });
});

describe('map', () => {
  function panMap() {
    act(() => fixture.getCanvasProps().onCameraMove({ zoom: 16, isGesture: true }));
  }

  beforeEach(async () => {
    fixture = await renderTripRun();
    await fixture.driveTo(100);
  });

  test('shows a speed above the limit as such', () => {
    expect(screen.getByLabelText('Speed 36 km/h, over limit 30')).toBeOnTheScreen();
  });

  test('turns with the bus', async () => {
    await fixture.driveTo(1100);

    expect(fixture.getCanvasProps().camera?.bearing).toBeCloseTo(90, 0);
  });

  test('stops following after a gesture', async () => {
    panMap();
    await fixture.driveTo(110);

    expect(fixture.getCanvasProps().camera).toBeNull();
  });

  test('follows again after Recenter', async () => {
    panMap();

    await pressButton('Recenter');

    expect(fixture.getCanvasProps().camera?.pitch).toBe(48);
  });

  test('follows again by itself some time after a gesture', async () => {
    panMap();

    await advanceTimers(AUTO_RECENTER_DELAY_MS);

    expect(fixture.getCanvasProps().camera?.pitch).toBe(48);
  });

  test('draws the bus on a flat map when it is off the route without directions', async () => {
    for (let fixCount = 0; fixCount < 5; fixCount++) await fixture.deliverFix({ lon: -106.603 });

    expect(screen.getByText('Off route')).toBeOnTheScreen();
    expect(fixture.getCanvasProps().camera?.pitch).toBe(0);
  });

  test('is flat and north-up in the overview', async () => {
    await pressButton('Route overview');

    expect(fixture.getCanvasProps().camera).toMatchObject({ pitch: 0, bearing: 0 });
  });
});

describe('stop list', () => {
  beforeEach(async () => {
    fixture = await renderTripRun();
    await fixture.driveTo(100);
    await pressButton('Stop list');
  });

  test('a tap marks the stop as arrived', async () => {
    await pressButton(/^Park Square/);

    expect(screen.getByTestId('stop-3')).toHaveTextContent(/Arrived 8:00/);
  });

  test('Skip stop marks the next stop as skipped', async () => {
    await pressButton('Skip stop');

    expect(screen.getByTestId('stop-2')).toHaveTextContent(/Skipped/);
  });

  test('Undo restores a skipped stop', async () => {
    await pressButton('Skip stop');

    await pressButton('Undo');

    expect(screen.getByTestId('stop-2')).toHaveTextContent(/300 m · due 8:02/);
  });

  test('Undo is withdrawn after 5 s', async () => {
    await pressButton('Skip stop');

    await advanceTimers(UNDO_WINDOW_MS);

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

test('without a map renderer, the stop list starts open', async () => {
  fixture = await renderTripRun({ MapCanvas: null });

  expect(screen.getByTestId('stop-list')).toBeOnTheScreen();
});

test('at the last stop, End trip returns to the trip list without asking', async () => {
  fixture = await renderTripRun();
  await fixture.driveTo(2000);

  await act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'End trip' })[0]));

  expect(screen.getByText('Trip list')).toBeOnTheScreen();
});
