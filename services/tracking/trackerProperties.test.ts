import fc from 'fast-check';

import { generateTrip } from '@/dev/replay/generateTrip';
import { listStopStatuses, trackFixes } from '@/dev/replay/scenario';
import { trackTrip } from '@/dev/replay/scenarioRoutes';
import {
  DRIVE_PROFILES,
  simulateDrive,
  SIMULATION_START_MS,
  type DriveProfile,
} from '@/dev/replay/simulateDrive';

import { prepareRoute } from './route';
import { createTrackerState } from './state';
import { advanceTracker } from './tracker';

const PARAMETERS = { seed: 1, numRuns: 12, endOnFailure: true };

/** Simulated drives on random self-crossing routes. */
function arbitraryDrive(...profiles: DriveProfile[]) {
  return fc.tuple(fc.nat(), fc.constantFrom(...profiles)).map(([seed, profile]) => {
    const trip = generateTrip(20, seed);
    const drive = simulateDrive(trip, profile, seed);
    return { ...drive, route: prepareRoute(trip), [fc.toStringMethod]: () => drive.name };
  });
}

const onRouteDrive = arbitraryDrive('open-sky', 'urban', 'sparse');
const anyDrive = arbitraryDrive(...DRIVE_PROFILES);

it('arrives at every stop and never leaves the route when the bus follows it', () => {
  fc.assert(
    fc.property(onRouteDrive, ({ route, fixes }) => {
      const { state, events } = trackTrip(route, fixes);
      expect(listStopStatuses(state)).toEqual([
        ...Array(route.stops.length - 1).fill('departed'),
        'arrived',
      ]);
      expect(events).not.toContainEqual({ type: 'left_route' });
    }),
    PARAMETERS,
  );
});

it('keeps progress within 50 m of the truth at every accepted fix', () => {
  fc.assert(
    fc.property(onRouteDrive, ({ route, fixes, trueStates }) => {
      let state = createTrackerState(route);
      const errorsM = fixes.map((fix) => {
        state = advanceTracker(route, state, fix).state;
        const trueM = trueStates[(fix.timestampMs - SIMULATION_START_MS) / 1000]!.distanceAlongM!;
        return state.lastFix === fix ? Math.abs(state.distanceAlongM - trueM) : 0;
      });
      expect(Math.max(...errorsM)).toBeLessThan(50);
    }),
    PARAMETERS,
  );
});

it('departs stops in order and never before their arrival', () => {
  fc.assert(
    fc.property(anyDrive, ({ route, fixes }) => {
      const { stopVisits, nextStopIndex } = trackTrip(route, fixes).state;
      stopVisits.forEach(({ arrivedAtMs, departedAtMs }, index) => {
        expect(departedAtMs !== null).toBe(index < nextStopIndex);
        expect(departedAtMs ?? Infinity).toBeGreaterThanOrEqual(arrivedAtMs ?? 0);
      });
    }),
    PARAMETERS,
  );
});

it('reaches the same state when it restarts from JSON at any fix', () => {
  fc.assert(
    fc.property(anyDrive, fc.nat(), ({ route, fixes }, position) => {
      const index = position % fixes.length;
      const saved = JSON.stringify(trackTrip(route, fixes.slice(0, index)).state);
      const resumed = trackFixes(route, JSON.parse(saved), fixes.slice(index)).state;
      expect(resumed).toEqual(trackTrip(route, fixes).state);
    }),
    PARAMETERS,
  );
});

it('never modifies a state that it has returned', () => {
  fc.assert(
    fc.property(anyDrive, fc.nat(), ({ route, fixes }, position) => {
      const index = position % fixes.length;
      const { state } = trackTrip(route, fixes.slice(0, index));
      const snapshot = JSON.stringify(state);
      trackFixes(route, state, fixes.slice(index));
      expect(JSON.stringify(state)).toBe(snapshot);
    }),
    PARAMETERS,
  );
});
