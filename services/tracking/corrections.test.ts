import {
  buildRoute,
  createVehicle,
  listStopStatuses,
  SCENARIO_START_MS,
  trackFixes,
} from '@/dev/replay/scenario';
import {
  OUT_AND_BACK_ROUTE,
  OUT_AND_BACK_STOPS,
  STRAIGHT_ROUTE,
  trackTrip,
} from '@/dev/replay/scenarioRoutes';

import {
  markStopArrived,
  rebaseTrackerState,
  restoreStopVisits,
  skipNextStop,
} from './corrections';

const TAP_MS = SCENARIO_START_MS + 20_000;

function driveBetweenFirstStops() {
  const bus = createVehicle([0, 0]);
  return { bus, state: trackTrip(STRAIGHT_ROUTE, bus.driveThrough([[0, 200]])).state };
}

describe('markStopArrived', () => {
  it('skips the open stops before the tapped one', () => {
    const tapped = markStopArrived(STRAIGHT_ROUTE, driveBetweenFirstStops().state, 2, TAP_MS);
    expect(listStopStatuses(tapped).slice(0, 4)).toEqual([
      'departed',
      'skipped',
      'arrived',
      'open',
    ]);
  });

  it('does not depart a stop tapped early until the bus has passed it', () => {
    const { bus, state } = driveBetweenFirstStops();
    const tapped = markStopArrived(STRAIGHT_ROUTE, state, 1, TAP_MS);
    const atStop = trackFixes(STRAIGHT_ROUTE, tapped, bus.driveThrough([[0, 540]])).state;
    expect(atStop.stopVisits[1]).toEqual({ arrivedAtMs: TAP_MS, departedAtMs: null });
  });

  it('leaves a departed stop as it is', () => {
    const { state } = driveBetweenFirstStops();
    expect(markStopArrived(STRAIGHT_ROUTE, state, 0, TAP_MS)).toBe(state);
  });

  it('moves progress to the pass that serves the tapped stop', () => {
    const { state } = trackTrip(OUT_AND_BACK_ROUTE, createVehicle([0, 900]).standFor(3));
    expect(markStopArrived(OUT_AND_BACK_ROUTE, state, 3, TAP_MS).distanceAlongM).toBeCloseTo(
      3100,
      -1,
    );
  });
});

describe('skipNextStop', () => {
  it('keeps the stop skipped when the bus then drives past it', () => {
    const { bus, state } = driveBetweenFirstStops();
    const skipped = skipNextStop(STRAIGHT_ROUTE, state, TAP_MS);
    const passed = trackFixes(STRAIGHT_ROUTE, skipped, bus.driveThrough([[0, 600]])).state;
    expect(passed.stopVisits[1]).toEqual({ arrivedAtMs: null, departedAtMs: TAP_MS });
  });
});

describe('restoreStopVisits', () => {
  it('undoes a tap and keeps the progress made since', () => {
    const { bus, state } = driveBetweenFirstStops();
    const tapped = markStopArrived(STRAIGHT_ROUTE, state, 3, TAP_MS);
    const moved = trackFixes(STRAIGHT_ROUTE, tapped, bus.driveThrough([[0, 250]])).state;
    expect(restoreStopVisits(STRAIGHT_ROUTE, moved, state)).toMatchObject({
      stopVisits: state.stopVisits,
      nextStopIndex: 1,
      distanceAlongM: moved.distanceAlongM,
    });
  });

  it('returns to the pass that the tap left', () => {
    const { state } = trackTrip(OUT_AND_BACK_ROUTE, createVehicle([0, 900]).standFor(3));
    const tapped = markStopArrived(OUT_AND_BACK_ROUTE, state, 3, TAP_MS);
    expect(restoreStopVisits(OUT_AND_BACK_ROUTE, tapped, state).distanceAlongM).toBeCloseTo(
      900,
      -1,
    );
  });
});

describe('rebaseTrackerState', () => {
  const shapelessRoute = buildRoute([], OUT_AND_BACK_STOPS);

  it('keeps an inbound bus inbound on the new geometry', () => {
    const { state } = trackTrip(
      shapelessRoute,
      createVehicle([0, 0]).driveThrough([
        [0, 2000],
        [0, 1500],
      ]),
    );
    expect(
      rebaseTrackerState(shapelessRoute, OUT_AND_BACK_ROUTE, state).distanceAlongM,
    ).toBeCloseTo(2500, -1);
  });

  it('keeps an off-route bus off route', () => {
    const longerRoute = buildRoute(
      [
        [0, -400],
        [0, 2000],
        [0, 0],
      ],
      OUT_AND_BACK_STOPS,
    );
    const bus = createVehicle([0, 0]);
    const { state } = trackTrip(
      OUT_AND_BACK_ROUTE,
      bus.driveThrough([
        [0, 300],
        [200, 300],
      ]),
    );
    const rebased = rebaseTrackerState(OUT_AND_BACK_ROUTE, longerRoute, state);
    const finalState = trackFixes(longerRoute, rebased, bus.standFor(2)).state;
    expect(finalState.status).toBe('off_route');
    expect(finalState.distanceAlongM).toBeCloseTo(700, -2);
  });
});
