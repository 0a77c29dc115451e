/** The cases in which the tracker withdraws what it has recorded. */
import type { Fix } from './fix';
import type { PreparedRoute } from './route';
import {
  countArrivals,
  isSkipped,
  replaceStopVisits,
  UNVISITED,
  type StopVisit,
  type TrackerState,
} from './state';
import { attachAtStop } from './stopDetection';
import { findArrivalTimeMs, getStopDistanceM, type FixPair } from './stopProximity';
import { ARRIVAL_RADIUS_M, DEPARTURE_RADIUS_M } from './stopZone';

/** With more arrivals after them, skipped stops were really skipped and the record stands. */
const MAX_WITHDRAWN_ARRIVAL_COUNT = 2;
const MAX_TRIP_DURATION_MS = 24 * 60 * 60_000;

/**
 * Restarts the trip if the vehicle returns to the first stop before its scheduled departure.
 * `earlierFix` is the accepted fix before `fixes.fix`, even across a discontinuity.
 */
export function applyLayoverRule(
  route: PreparedRoute,
  state: TrackerState,
  earlierFix: Fix | null,
  fixes: FixPair,
): TrackerState {
  const firstStop = route.stops[0];
  if (!firstStop || state.nextStopIndex === 0 || !isBeforeTrip(route, state, fixes.fix))
    return state;

  // A stop that the driver skipped while standing at it has not been returned to.
  const isStillThere = earlierFix && getStopDistanceM(firstStop, earlierFix) <= ARRIVAL_RADIUS_M;
  const returnMs = isStillThere ? null : findArrivalTimeMs(firstStop, fixes);
  if (returnMs === null || isLaterPass(route, state, firstStop.distanceAlongM)) return state;

  const arrivedAtMs = state.stopVisits[0]?.arrivedAtMs ?? Math.round(returnMs);
  const stopVisits = [
    { arrivedAtMs, departedAtMs: null },
    ...state.stopVisits.slice(1).map(clearVisit),
  ];
  return attachAtStop(replaceStopVisits(state, stopVisits), firstStop, fixes);
}

/**
 * A vehicle that has never been at the first stop may still be on its way there, along the route.
 * That stays the likelier reading until the middle of the trip's schedule.
 */
function isBeforeTrip({ stops }: PreparedRoute, state: TrackerState, fix: Fix): boolean {
  const startMs = stops[0]?.departureMs;
  const hasBeenAtFirstStop = state.stopVisits[0]?.arrivedAtMs !== null;
  if (startMs === undefined) {
    if (hasBeenAtFirstStop || state.status !== 'off_route') return false;
    return countArrivals(state.stopVisits) <= MAX_WITHDRAWN_ARRIVAL_COUNT;
  }
  const endMs = stops[stops.length - 1]?.departureMs ?? startMs;
  return fix.timestampMs < (hasBeenAtFirstStop ? startMs : (startMs + endMs) / 2);
}

/** True if the trip itself passes the first stop again here, and the vehicle has served it so far. */
function isLaterPass(route: PreparedRoute, state: TrackerState, firstStopM: number): boolean {
  const isFollowingTrip = !route.hasShape || state.hypotheses[0].offsetM !== null;
  if (!isFollowingTrip || state.distanceAlongM <= firstStopM + DEPARTURE_RADIUS_M) return false;
  const passedStopCount = route.stops.filter(
    (stop) => stop.distanceAlongM < state.distanceAlongM - DEPARTURE_RADIUS_M,
  ).length;
  return countArrivals(state.stopVisits) > passedStopCount / 2;
}

/** After a jump back to `distanceAlongM`, reopens the stops that an earlier jump forward skipped. */
export function reopenSkippedStops(
  route: PreparedRoute,
  state: TrackerState,
  distanceAlongM: number,
): TrackerState {
  const firstIndex = route.stops.findIndex(
    (stop, index) =>
      stop.distanceAlongM + ARRIVAL_RADIUS_M >= distanceAlongM &&
      isSkipped(state.stopVisits[index] ?? UNVISITED),
  );
  if (firstIndex < 0) return state;
  if (countArrivals(state.stopVisits.slice(firstIndex)) > MAX_WITHDRAWN_ARRIVAL_COUNT) return state;
  const stopVisits = state.stopVisits.map((visit, index) =>
    index < firstIndex ? visit : clearVisit(visit),
  );
  return replaceStopVisits(state, stopVisits);
}

/** Replaces the stop times taken from a first fix that `fix` has shown to be misdated. */
export function correctMisdatedVisits(state: TrackerState, fix: Fix): TrackerState {
  if (!state.lastFix || state.priorFixAtMs !== null) return state;
  const misdatedMs = Math.round(state.lastFix.timestampMs);
  const elapsedMs = fix.timestampMs - state.lastFix.timestampMs;
  if (elapsedMs >= 0 && elapsedMs <= MAX_TRIP_DURATION_MS) return state;

  const correctedMs = Math.round(fix.timestampMs);
  const correctTime = (timeMs: number | null) => (timeMs === misdatedMs ? correctedMs : timeMs);
  const stopVisits = state.stopVisits.map((visit) =>
    visit.arrivedAtMs === misdatedMs || visit.departedAtMs === misdatedMs
      ? {
          arrivedAtMs: correctTime(visit.arrivedAtMs),
          departedAtMs: correctTime(visit.departedAtMs),
        }
      : visit,
  );
  return replaceStopVisits(state, stopVisits);
}

function clearVisit(visit: StopVisit): StopVisit {
  return visit.arrivedAtMs === null && visit.departedAtMs === null ? visit : UNVISITED;
}
