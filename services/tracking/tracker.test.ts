import {
  buildRoute,
  createVehicle,
  listStopStatuses,
  SCENARIO_START_MS,
  toPoint,
  trackFixes,
} from '@/dev/replay/scenario';
import {
  LOOP_ROUTE,
  LOOP_SHAPE,
  OUT_AND_BACK_ROUTE,
  STRAIGHT_ROUTE,
  trackTrip,
} from '@/dev/replay/scenarioRoutes';

import type { TrackerState } from './state';

const restoreFromJson = (state: TrackerState): TrackerState => JSON.parse(JSON.stringify(state));

describe('routes that pass a location twice', () => {
  it('arrives only at the first stop when the first and last stops of a loop coincide', () => {
    const { state } = trackTrip(LOOP_ROUTE, createVehicle([0, 0]).standFor(120));
    expect(listStopStatuses(state)).toEqual(['arrived', 'open', 'open', 'open', 'open', 'open']);
  });

  it('stays at the start of a loop while parked nearer to its end', () => {
    const { state } = trackTrip(LOOP_ROUTE, createVehicle([60, 0]).standFor(600));
    expect(state.nextStopIndex).toBe(0);
  });

  it('arrives at the last stop of a loop after driving it', () => {
    const { state } = trackTrip(LOOP_ROUTE, createVehicle([0, 0]).driveThrough(LOOP_SHAPE));
    expect(listStopStatuses(state)).toEqual([...Array(5).fill('departed'), 'arrived']);
  });

  it('skips no stop when the bus crosses kilometer 6 at kilometer 1', () => {
    const route = buildRoute(
      [
        [0, 0],
        [0, 2000],
        [1500, 2000],
        [1500, 1000],
        [-1000, 1000],
      ],
      [
        [0, 0],
        [0, 1500],
        [1500, 1500],
        [10, 1000],
        [-1000, 1000],
      ],
    );
    const bus = createVehicle([0, 0]);
    const { state } = trackTrip(
      route,
      bus.driveThrough([[0, 1000]]),
      bus.standFor(90),
      bus.driveThrough([[0, 1200]]),
    );
    expect(listStopStatuses(state)).toEqual(['departed', 'open', 'open', 'open', 'open']);
  });

  it('does not arrive at the stop across the street', () => {
    const { state } = trackTrip(
      OUT_AND_BACK_ROUTE,
      createVehicle([0, 0]).driveThrough([[0, 1200]]),
    );
    expect(listStopStatuses(state)).toEqual(['departed', 'departed', 'open', 'open', 'open']);
  });

  it('follows a turnaround with fixes that have no speed or bearing', () => {
    const fixes = createVehicle([0, 0]).driveThrough([
      [0, 2000],
      [0, 1500],
    ]);
    const bareFixes = fixes.map((fix) => ({ ...fix, speedMps: null, bearing: null }));
    expect(trackTrip(OUT_AND_BACK_ROUTE, bareFixes).state.distanceAlongM).toBeCloseTo(2500, -1);
  });

  it('starts on the inbound pass when the bus is heading inbound', () => {
    const { state } = trackTrip(
      OUT_AND_BACK_ROUTE,
      createVehicle([0, 1510]).driveThrough([[0, 1500]]),
    );
    expect(state.distanceAlongM).toBeCloseTo(2500, -1);
  });

  it.each([10, 1800])(
    'stays inbound after a restart of %i s, 15 m from an outbound stop',
    (gapS) => {
      const bus = createVehicle([0, 0]);
      const saved = trackTrip(
        OUT_AND_BACK_ROUTE,
        bus.driveThrough([
          [0, 2000],
          [0, 1100],
        ]),
      ).state;
      bus.jumpTo([0, 1014], gapS);
      const { state } = trackFixes(OUT_AND_BACK_ROUTE, restoreFromJson(saved), bus.standFor(3));
      expect(state.distanceAlongM).toBeCloseTo(2986, -1);
    },
  );
});

describe('leaving the route', () => {
  it('skips stop 4 and makes stop 5 next when a detour bypasses stop 4', () => {
    const fixes = createVehicle([0, 0]).driveThrough([
      [0, 1200],
      [220, 1200],
      [220, 1700],
      [0, 1700],
      [0, 1800],
    ]);
    const { state } = trackTrip(STRAIGHT_ROUTE, fixes);
    expect(listStopStatuses(state).slice(2, 5)).toEqual(['departed', 'skipped', 'open']);
    expect(state).toMatchObject({ status: 'on_route', nextStopIndex: 4 });
  });

  it.each([
    { offsetM: 90, status: 'on_route' },
    { offsetM: 110, status: 'off_route' },
  ])('is $status when standing $offsetM m from the shape', ({ offsetM, status }) => {
    const bus = createVehicle([0, 0]);
    const { state } = trackTrip(
      STRAIGHT_ROUTE,
      bus.driveThrough([
        [0, 200],
        [offsetM, 200],
      ]),
      bus.standFor(10),
    );
    expect(state.status).toBe(status);
  });

  it('leaves the route once when the bus weaves around the 100 m line', () => {
    const fixes = createVehicle([0, 0]).driveThrough([
      [0, 100],
      [130, 100],
      [80, 250],
      [130, 400],
      [80, 550],
      [130, 700],
    ]);
    const { events } = trackTrip(STRAIGHT_ROUTE, fixes);
    expect(events.filter((event) => event.type === 'left_route')).toHaveLength(1);
  });

  it('does not rejoin where a detour only crosses the route', () => {
    const fixes = createVehicle([0, 0]).driveThrough([
      [0, 200],
      [200, 200],
      [200, 1200],
      [-200, 1200],
    ]);
    expect(trackTrip(STRAIGHT_ROUTE, fixes).state).toMatchObject({
      status: 'off_route',
      nextStopIndex: 1,
    });
  });

  it('is off route after driving 300 m against the shape', () => {
    const fixes = createVehicle([0, 0]).driveThrough([
      [0, 900],
      [0, 550],
    ]);
    expect(trackTrip(STRAIGHT_ROUTE, fixes).state.status).toBe('off_route');
  });

  it('arrives at the first stop when coming from a depot', () => {
    const bus = createVehicle([350, 0]);
    const { state } = trackTrip(
      STRAIGHT_ROUTE,
      bus.standFor(30),
      bus.driveThrough([[0, 0]]),
      bus.standFor(5),
    );
    expect(state.status).toBe('on_route');
    expect(listStopStatuses(state).slice(0, 2)).toEqual(['arrived', 'open']);
  });

  it('skips no stop while parked 70 m beside a later part of the trip', () => {
    const { state } = trackTrip(STRAIGHT_ROUTE, createVehicle([70, 2200]).standFor(300));
    expect(state.nextStopIndex).toBe(0);
  });
});

describe('gaps', () => {
  it('ignores one fix thousands of kilometers away after 90 s of silence', () => {
    const bus = createVehicle([0, 0]);
    const before = trackTrip(STRAIGHT_ROUTE, bus.driveThrough([[0, 490]])).state;
    bus.jumpTo([3_000_000, 0], 90);
    const { state, events } = trackFixes(STRAIGHT_ROUTE, before, bus.standFor(1));
    expect(events).toEqual([]);
    expect(state).toMatchObject({ status: 'on_route', lastFix: before.lastFix });
  });

  it('interpolates the stops that the bus passed in a tunnel', () => {
    const bus = createVehicle([0, 0]);
    const entryFixes = bus.driveThrough([[0, 200]]);
    bus.jumpTo([0, 1100], 90);
    const { state } = trackTrip(STRAIGHT_ROUTE, entryFixes, bus.driveThrough([[0, 1110]]));
    expect(state.stopVisits[1]?.arrivedAtMs).toBeCloseTo(SCENARIO_START_MS + 46_000, -2);
  });

  it('invents no arrival for the stops passed during a 20 minute gap', () => {
    const bus = createVehicle([0, 0]);
    const saved = trackTrip(STRAIGHT_ROUTE, bus.driveThrough([[0, 200]])).state;
    bus.jumpTo([0, 1200], 1200);
    const { state } = trackFixes(
      STRAIGHT_ROUTE,
      restoreFromJson(saved),
      bus.driveThrough([[0, 1220]]),
    );
    expect(listStopStatuses(state).slice(0, 4)).toEqual(['departed', 'skipped', 'skipped', 'open']);
  });

  it('does not move along the trip while the position of a standing bus drifts', () => {
    const bus = createVehicle([0, 0]);
    const stopped = trackTrip(STRAIGHT_ROUTE, bus.driveThrough([[0, 460]]), bus.standFor(1)).state;
    const [lat, lon] = toPoint([0, 485]);
    const driftedFixes = bus.standFor(20).map((fix) => ({ ...fix, lat, lon, accuracyM: 20 }));
    expect(trackFixes(STRAIGHT_ROUTE, stopped, driftedFixes).state.distanceAlongM).toBe(
      stopped.distanceAlongM,
    );
  });
});
