import {
  buildRoute,
  createVehicle,
  listStopStatuses,
  SCENARIO_START_MS,
  trackFixes,
} from '@/dev/replay/scenario';
import { STRAIGHT_ROUTE, STRAIGHT_SHAPE, trackTrip } from '@/dev/replay/scenarioRoutes';

import { markStopArrived } from './corrections';

describe('stop events', () => {
  it('arrives 30 m before a stop and departs 50 m after it, between 5 s samples', () => {
    const fixes = createVehicle([0, 0]).driveThrough([[0, 700]], 14);
    const { state } = trackTrip(
      STRAIGHT_ROUTE,
      fixes.filter((_, index) => index % 5 === 0),
    );
    const getPassingMs = (northM: number) => SCENARIO_START_MS + (northM / 14 - 1) * 1000;
    expect(state.stopVisits[1]?.arrivedAtMs).toBeCloseTo(getPassingMs(470), -2);
    expect(state.stopVisits[1]?.departedAtMs).toBeCloseTo(getPassingMs(550), -2);
  });

  it('reports an arrival and then a departure for each stop', () => {
    const { events } = trackTrip(STRAIGHT_ROUTE, createVehicle([0, 0]).driveThrough([[0, 500]]));
    expect(events).toEqual([
      { type: 'stop_arrived', stopIndex: 0 },
      { type: 'stop_departed', stopIndex: 0 },
      { type: 'stop_arrived', stopIndex: 1 },
    ]);
  });

  it('keeps the identity of stopVisits while no stop changes', () => {
    const bus = createVehicle([0, 0]);
    const { state } = trackTrip(STRAIGHT_ROUTE, bus.driveThrough([[0, 100]]));
    const nextState = trackFixes(STRAIGHT_ROUTE, state, bus.driveThrough([[0, 400]])).state;
    expect(nextState.stopVisits).toBe(state.stopVisits);
  });

  it('skips stops 1 and 2 for a bus that joins at stop 3', () => {
    const { state } = trackTrip(STRAIGHT_ROUTE, createVehicle([10, 980]).standFor(1));
    expect(listStopStatuses(state).slice(0, 4)).toEqual(['skipped', 'skipped', 'arrived', 'open']);
  });

  it('arrives at both of two stops that are 40 m apart', () => {
    const route = buildRoute(STRAIGHT_SHAPE, [
      [0, 0],
      [0, 500],
      [0, 540],
      [0, 3000],
    ]);
    const { state } = trackTrip(route, createVehicle([0, 0]).driveThrough([[0, 700]]));
    expect(listStopStatuses(state)).toEqual(['departed', 'departed', 'departed', 'open']);
  });

  it('skips a stop that the bus passes on a parallel street 70 m away', () => {
    const fixes = createVehicle([0, 0]).driveThrough([
      [0, 200],
      [70, 300],
      [70, 700],
      [0, 800],
    ]);
    const { state } = trackTrip(STRAIGHT_ROUTE, fixes);
    expect(listStopStatuses(state).slice(0, 3)).toEqual(['departed', 'skipped', 'open']);
  });

  it('departs a stop that the bus leaves by a side street', () => {
    const fixes = createVehicle([0, 0]).driveThrough([
      [0, 500],
      [80, 500],
    ]);
    expect(listStopStatuses(trackTrip(STRAIGHT_ROUTE, fixes).state)[1]).toBe('departed');
  });
});

describe('a stop 80 m from the shape', () => {
  const route = buildRoute(STRAIGHT_SHAPE, [
    [0, 0],
    [80, 500],
    [0, 3000],
  ]);

  it('is arrived and departed by proximity', () => {
    const fixes = createVehicle([0, 0]).driveThrough([
      [0, 450],
      [75, 480],
      [75, 520],
      [0, 550],
      [0, 800],
    ]);
    expect(listStopStatuses(trackTrip(route, fixes).state)[1]).toBe('departed');
  });

  it('keeps a tapped arrival once the bus has passed it on the shape', () => {
    const bus = createVehicle([0, 0]);
    const { state } = trackTrip(route, bus.driveThrough([[0, 500]]));
    const tappedState = markStopArrived(route, state, 1, state.lastFix!.timestampMs);
    const finalState = trackFixes(route, tappedState, bus.driveThrough([[0, 800]])).state;
    expect(listStopStatuses(finalState)[1]).toBe('departed');
  });

  it('is skipped once the bus has passed it on the shape', () => {
    const { state } = trackTrip(route, createVehicle([0, 0]).driveThrough([[0, 800]]));
    expect(listStopStatuses(state)[1]).toBe('skipped');
  });
});
