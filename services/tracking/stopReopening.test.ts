import {
  buildRoute,
  createVehicle,
  listStopStatuses,
  SCENARIO_START_MS,
  trackFixes,
  type Meters,
} from '@/dev/replay/scenario';
import { LOOP_SHAPE, LOOP_STOPS, STRAIGHT_ROUTE, trackTrip } from '@/dev/replay/scenarioRoutes';

import { skipNextStop } from './corrections';

const AROUND_THE_BLOCK: Meters[] = [
  [0, 200],
  [200, 200],
  [200, 0],
  [0, 0],
];
const AT_FIRST_STOP = ['arrived', 'open', 'open', 'open', 'open', 'open'];

function buildLoopDepartingIn(delayS: number) {
  return buildRoute(LOOP_SHAPE, LOOP_STOPS, SCENARIO_START_MS + delayS * 1000);
}

describe('the layover rule', () => {
  it('withdraws the departure of a bus that returns before its scheduled time', () => {
    const bus = createVehicle([0, 0]);
    const { state } = trackTrip(
      buildLoopDepartingIn(600),
      bus.standFor(5),
      bus.driveThrough(AROUND_THE_BLOCK),
    );
    expect(listStopStatuses(state)).toEqual(AT_FIRST_STOP);
    expect(state.stopVisits[0]?.arrivedAtMs).toBe(SCENARIO_START_MS);
  });

  it('withdraws the departure of a bus that pulls forward and reverses', () => {
    const fixes = createVehicle([0, 0]).driveThrough(
      [
        [0, 80],
        [0, 0],
      ],
      2,
    );
    expect(listStopStatuses(trackTrip(buildLoopDepartingIn(600), fixes).state)).toEqual(
      AT_FIRST_STOP,
    );
  });

  it('records the real departure after a withdrawn one', () => {
    const bus = createVehicle([0, 0]);
    const fixes = [
      bus.driveThrough(AROUND_THE_BLOCK),
      bus.standFor(520),
      bus.driveThrough([[0, 100]]),
    ];
    const { state } = trackTrip(buildLoopDepartingIn(600), ...fixes);
    expect(state.stopVisits[0]?.departedAtMs).toBeCloseTo(SCENARIO_START_MS + 604_000, -3);
  });

  it('keeps the departure of a bus that returns after its scheduled time', () => {
    const bus = createVehicle([0, 0]);
    const { state } = trackTrip(buildLoopDepartingIn(30), bus.driveThrough(AROUND_THE_BLOCK));
    expect(listStopStatuses(state)[0]).toBe('departed');
  });

  it('keeps a loop that the bus has served ahead of its schedule', () => {
    const fixes = createVehicle([0, 0]).driveThrough(LOOP_SHAPE);
    const { state } = trackTrip(buildLoopDepartingIn(3600), fixes);
    expect(listStopStatuses(state)).toEqual([...Array(5).fill('departed'), 'arrived']);
  });

  it.each([600, -120])(
    'restarts a loop due in %i s for a bus that reaches the first stop along its end',
    (delayS) => {
      const fixes = createVehicle([700, 0]).driveThrough([[0, 0]]);
      expect(listStopStatuses(trackTrip(buildLoopDepartingIn(delayS), fixes).state)).toEqual(
        AT_FIRST_STOP,
      );
    },
  );

  it('ends a loop that the driver opened near the end of its schedule', () => {
    const fixes = createVehicle([700, 0]).driveThrough([[0, 0]]);
    const { state } = trackTrip(buildLoopDepartingIn(-1200), fixes);
    expect(listStopStatuses(state).slice(4)).toEqual(['departed', 'arrived']);
  });

  it('keeps a skip that the driver tapped while standing at the first stop', () => {
    const route = buildLoopDepartingIn(600);
    const bus = createVehicle([0, 0]);
    const skipped = skipNextStop(route, trackTrip(route, bus.standFor(5)).state, SCENARIO_START_MS);
    expect(trackFixes(route, skipped, bus.standFor(5)).state.nextStopIndex).toBe(1);
  });
});

describe('a bus that returns to an earlier part of the trip', () => {
  it('reopens the stop that it skipped and then serves it', () => {
    const detour: Meters[] = [
      [0, 200],
      [200, 200],
      [200, 600],
      [0, 600],
      [0, 800],
    ];
    const circleBack: Meters[] = [
      [-200, 800],
      [-200, 200],
      [0, 200],
      [0, 700],
    ];
    const { state } = trackTrip(
      STRAIGHT_ROUTE,
      createVehicle([0, 0]).driveThrough([...detour, ...circleBack]),
    );
    expect(listStopStatuses(state).slice(0, 3)).toEqual(['departed', 'departed', 'open']);
  });

  it('keeps the record of a loop when it starts a second lap', () => {
    const route = buildLoopDepartingIn(0);
    const bus = createVehicle([0, 0]);
    const finished = trackTrip(route, bus.driveThrough(LOOP_SHAPE)).state;
    const { state } = trackFixes(route, finished, bus.driveThrough([[0, 900]]));
    expect(state.stopVisits.slice(0, 5)).toEqual(finished.stopVisits.slice(0, 5));
  });
});
