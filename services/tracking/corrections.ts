/** Changes to the tracker's state that come from the driver or from new geometry, not from a fix. */
import { findProjections, getPointAt, interpolateValue, toLatLon } from '@/utils/geometry';

import {
  createAttachedHypothesis,
  createDetachedHypothesis,
  findCandidates,
  MIN_BREAK_M,
} from './matcher';
import type { PreparedRoute } from './route';
import { recordArrival, recordDepartures, replaceStopVisits, type TrackerState } from './state';

/** Earlier stops that are still open are departed or skipped. A departed stop is left as it is. */
export function markStopArrived(
  route: PreparedRoute,
  state: TrackerState,
  stopIndex: number,
  timestampMs: number,
): TrackerState {
  const stop = route.stops[stopIndex];
  if (!stop || stopIndex < state.nextStopIndex) return state;
  const skipped = recordDepartures(state, stopIndex - 1, timestampMs);
  return selectPass(route, recordArrival(skipped, stopIndex, timestampMs), stop.distanceAlongM);
}

/** A stop that is already arrived keeps its arrival and is departed. */
export function skipNextStop(
  route: PreparedRoute,
  state: TrackerState,
  timestampMs: number,
): TrackerState {
  if (state.nextStopIndex >= route.stops.length) return state;
  return recordDepartures(state, state.nextStopIndex, timestampMs);
}

/** Undoes a tap. The next fix detects again whatever the vehicle did since `previousState`. */
export function restoreStopVisits(
  route: PreparedRoute,
  state: TrackerState,
  previousState: TrackerState,
): TrackerState {
  const restored = replaceStopVisits(state, previousState.stopVisits);
  return selectPass(route, restored, previousState.distanceAlongM);
}

/** If the shape passes the vehicle twice and one pass is at `expectedM`, switches to that pass. */
function selectPass(route: PreparedRoute, state: TrackerState, expectedM: number): TrackerState {
  const isExpected = ({ distanceAlongM }: { distanceAlongM: number }) =>
    Math.abs(distanceAlongM - expectedM) <= MIN_BREAK_M;
  if (!route.hasShape || !state.lastFix || state.status !== 'on_route' || isExpected(state)) {
    return state;
  }
  const pass = findCandidates(route.path, state.lastFix).find(isExpected);
  if (!pass) return state;
  const hypothesis = createAttachedHypothesis(pass, state.lastFix.timestampMs);
  return { ...state, distanceAlongM: pass.distanceAlongM, hypotheses: [hypothesis] };
}

/** Moves `state` to `newRoute`, which has the same stops as `oldRoute` and other geometry. */
export function rebaseTrackerState(
  oldRoute: PreparedRoute,
  newRoute: PreparedRoute,
  state: TrackerState,
): TrackerState {
  const { lastFix } = state;
  if (!lastFix) return state;
  const estimatedM = scaleBetweenStops(oldRoute, newRoute, state.distanceAlongM);
  const isOnRoute = state.status === 'on_route';
  const point = isOnRoute ? toLatLon(lastFix) : getPointAt(oldRoute.path, state.distanceAlongM);
  const getErrorM = (pass: { distanceAlongM: number; offsetM: number }) =>
    Math.abs(pass.distanceAlongM - estimatedM) + pass.offsetM;
  const [pass] = findProjections(newRoute.path, point, MIN_BREAK_M).sort(
    (a, b) => getErrorM(a) - getErrorM(b),
  );

  const distanceAlongM = pass?.distanceAlongM ?? estimatedM;
  const hypothesis =
    isOnRoute && pass
      ? createAttachedHypothesis(pass, lastFix.timestampMs)
      : { ...createDetachedHypothesis(distanceAlongM), detachedM: state.hypotheses[0].detachedM };
  return { ...state, distanceAlongM, hypotheses: [hypothesis] };
}

/** Keeps the ratio of the distances to the stops before and after `oldM`. */
function scaleBetweenStops(oldRoute: PreparedRoute, newRoute: PreparedRoute, oldM: number): number {
  const index = oldRoute.stops.filter((stop) => stop.distanceAlongM <= oldM).length;
  const getLeg = ({ stops, path }: PreparedRoute) => ({
    fromM: stops[index - 1]?.distanceAlongM ?? 0,
    toM: stops[index]?.distanceAlongM ?? path.lengthM,
  });
  const oldLeg = getLeg(oldRoute);
  const newLeg = getLeg(newRoute);
  const ratio = oldLeg.toM > oldLeg.fromM ? (oldM - oldLeg.fromM) / (oldLeg.toM - oldLeg.fromM) : 0;
  return interpolateValue(newLeg.fromM, newLeg.toM, ratio);
}
