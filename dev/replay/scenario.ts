/** Noise-free routes and drives for tests, in meters east and north of a fixed origin. */
import {
  advanceTracker,
  prepareRoute,
  type Fix,
  type PreparedRoute,
  type TrackerEvent,
  type TrackerState,
} from '@/services/tracking';
import { createPath, getBearingAt, getPointAt, offsetPoint, type LatLon } from '@/utils/geometry';

export type Meters = [eastM: number, northM: number];

export const SCENARIO_START_MS = Date.UTC(2026, 0, 5, 8);
const ORIGIN: LatLon = [0, 10];

export function toPoint([eastM, northM]: Meters): LatLon {
  return offsetPoint(ORIGIN, eastM, northM);
}

/** With `firstDepartureMs`, the stops are scheduled five minutes apart. */
export function buildRoute(
  shape: Meters[],
  stops: Meters[],
  firstDepartureMs?: number,
): PreparedRoute {
  return prepareRoute({
    shape: shape.map(toPoint),
    stops: stops.map(toPoint).map(([lat, lon], index) => ({
      seq: index + 1,
      stopId: `stop-${index + 1}`,
      lat,
      lon,
      departureMs: firstDepartureMs && firstDepartureMs + index * 300_000,
    })),
  });
}

/** A vehicle whose methods return the 1 Hz fixes of each movement. */
export function createVehicle(start: Meters) {
  let position = toPoint(start);
  let nextFixAtMs = SCENARIO_START_MS;

  function takeFix(point: LatLon, speedMps: number, bearing: number | null): Fix {
    const timestampMs = nextFixAtMs;
    nextFixAtMs += 1000;
    position = point;
    return { timestampMs, lat: point[0], lon: point[1], accuracyM: 5, speedMps, bearing };
  }

  return {
    driveThrough(waypoints: Meters[], speedMps = 10): Fix[] {
      const path = createPath([position, ...waypoints.map(toPoint)]);
      const fixCount = Math.ceil(path.lengthM / speedMps - 0.01);
      return Array.from({ length: fixCount }, (_, index) => {
        const distanceM = (index + 1) * speedMps;
        return takeFix(getPointAt(path, distanceM), speedMps, getBearingAt(path, distanceM - 0.1));
      });
    },
    standFor: (durationS: number): Fix[] =>
      Array.from({ length: durationS }, () => takeFix(position, 0, null)),
    /** Moves the vehicle and the clock without a fix. */
    jumpTo(target: Meters, durationS: number): void {
      position = toPoint(target);
      nextFixAtMs += durationS * 1000;
    },
  };
}

export function trackFixes(route: PreparedRoute, initialState: TrackerState, fixes: Fix[]) {
  let state = initialState;
  const events: TrackerEvent[] = [];
  for (const fix of fixes) {
    const update = advanceTracker(route, state, fix);
    state = update.state;
    events.push(...update.events);
  }
  return { state, events };
}

export function listStopStatuses({ stopVisits }: TrackerState) {
  return stopVisits.map(({ arrivedAtMs, departedAtMs }) => {
    if (departedAtMs === null) return arrivedAtMs === null ? 'open' : 'arrived';
    return arrivedAtMs === null ? 'skipped' : 'departed';
  });
}
