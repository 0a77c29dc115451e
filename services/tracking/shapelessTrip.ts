/** A trip with no shape has no off-route state, and its stops follow the radius rule in order. */
import { projectOntoPath, toLatLon } from '@/utils/geometry';

import type { PreparedRoute } from './route';
import { countArrivals, recordArrival, recordDepartures, type TrackerState } from './state';
import {
  findArrivalTimeMs,
  findDepartureTimeMs,
  getStopDistanceM,
  isLeavingStop,
  type FixPair,
} from './stopProximity';

/** Stops further ahead than this are more likely across the street, on the way back. */
const MAX_SKIPPED_STOP_COUNT = 3;
/** Nearer than this to the next stop, the vehicle may still be maneuvering to reach it. */
const MIN_MISSED_STOP_DISTANCE_M = 100;

export function advanceShapelessTrip(
  route: PreparedRoute,
  state: TrackerState,
  fixes: FixPair,
): TrackerState {
  let next = state;
  let before: TrackerState;
  do {
    before = next;
    next = detectDeparture(route, detectArrival(route, next, fixes), fixes);
  } while (next.nextStopIndex > before.nextStopIndex);
  return { ...next, status: 'on_route', distanceAlongM: estimateDistanceM(route, next, fixes) };
}

function detectArrival(route: PreparedRoute, state: TrackerState, fixes: FixPair): TrackerState {
  const { nextStopIndex } = state;
  if (state.stopVisits[nextStopIndex]?.arrivedAtMs !== null) return state;
  const endIndex = nextStopIndex + getSkippableCount(route, state, fixes) + 1;
  for (const [offset, stop] of route.stops.slice(nextStopIndex, endIndex).entries()) {
    const arrivalMs = findArrivalTimeMs(stop, fixes);
    if (arrivalMs === null) continue;
    const stopIndex = nextStopIndex + offset;
    return recordArrival(recordDepartures(state, stopIndex - 1, arrivalMs), stopIndex, arrivalMs);
  }
  return state;
}

/** A later stop may be arrived only while the vehicle drives away from the next one. */
function getSkippableCount(route: PreparedRoute, state: TrackerState, fixes: FixPair): number {
  const nextStop = route.stops[state.nextStopIndex];
  if (!nextStop) return 0;
  const isNear = getStopDistanceM(nextStop, fixes.fix) < MIN_MISSED_STOP_DISTANCE_M;
  if (isNear || !isLeavingStop(nextStop, fixes)) return 0;
  return countArrivals(state.stopVisits) === 0 ? Infinity : MAX_SKIPPED_STOP_COUNT;
}

function detectDeparture(route: PreparedRoute, state: TrackerState, fixes: FixPair): TrackerState {
  const index = state.nextStopIndex;
  const stop = route.stops[index];
  if (!stop || state.stopVisits[index]?.arrivedAtMs === null) return state;
  const departureMs = findDepartureTimeMs(stop, fixes);
  return departureMs === null ? state : recordDepartures(state, index, departureMs);
}

function estimateDistanceM(route: PreparedRoute, state: TrackerState, { fix }: FixPair): number {
  const nextStop = route.stops[state.nextStopIndex];
  if (!nextStop) return route.path.lengthM;
  if (state.stopVisits[state.nextStopIndex]?.arrivedAtMs !== null) return nextStop.distanceAlongM;
  const fromM = route.stops[state.nextStopIndex - 1]?.distanceAlongM ?? 0;
  return projectOntoPath(route.path, toLatLon(fix), fromM, nextStop.distanceAlongM).distanceAlongM;
}
