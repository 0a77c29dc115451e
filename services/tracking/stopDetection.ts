import { clampValue, getTurnDegrees, interpolateValue } from '@/utils/geometry';

import { createAttachedHypothesis, type TimedPosition } from './matcher';
import { getHeading } from './motion';
import { getStopHeading, type PreparedRoute, type PreparedStop } from './route';
import { recordArrival, recordDepartures, type TrackerState } from './state';
import {
  findArrivalTimeMs,
  findDepartureTimeMs,
  getStopDistanceM,
  type FixPair,
} from './stopProximity';
import { ARRIVAL_RADIUS_M, DEPARTURE_RADIUS_M, isOffShape, MAX_ZONE_REACH_M } from './stopZone';

const OPPOSITE_DIRECTION_DEGREES = 135;

/** Applies the stop rules to the stretch of the shape from `start` to `state.distanceAlongM`. */
export function detectStopsAlongShape(
  route: PreparedRoute,
  state: TrackerState,
  start: TimedPosition,
  fixes: FixPair,
): TrackerState {
  const { fix } = fixes;
  const endM = state.distanceAlongM;
  const isOnStreet = (state.hypotheses[0].offsetM ?? Infinity) <= ARRIVAL_RADIUS_M + fix.accuracyM;

  function getCrossingTimeMs(distanceAlongM: number): number {
    const stretchM = endM - start.distanceAlongM;
    const ratio = stretchM > 0 ? (distanceAlongM - start.distanceAlongM) / stretchM : 1;
    return interpolateValue(start.timestampMs, fix.timestampMs, clampValue(ratio, 0, 1));
  }

  function findArrivalMs(stop: PreparedStop): number | null {
    if (isOffShape(stop) || !isOnStreet) return findArrivalTimeMs(stop, fixes);
    if (start.distanceAlongM > stop.distanceAlongM + ARRIVAL_RADIUS_M + fix.accuracyM / 2)
      return null;
    return getCrossingTimeMs(stop.arrivalM);
  }

  function findDepartureMs(stop: PreparedStop, hasArrived: boolean): number | null {
    if (hasArrived && isOffShape(stop) && endM >= stop.distanceAlongM - stop.offsetM) {
      return findDepartureTimeMs(stop, fixes);
    }
    if (endM <= stop.departureM) return null;
    // At a corner the match can run ahead of the vehicle, so the fix itself must agree.
    const isFixNear = getStopDistanceM(stop, fix) < DEPARTURE_RADIUS_M - fix.accuracyM;
    const isInReach = endM < stop.distanceAlongM + MAX_ZONE_REACH_M;
    return isFixNear && isInReach ? null : getCrossingTimeMs(stop.departureM);
  }

  let next = state;
  for (let index = state.nextStopIndex; index < route.stops.length; index++) {
    const stop = route.stops[index]!;
    if (endM < stop.arrivalM) break;

    const arrivalMs = findArrivalMs(stop);
    if (arrivalMs !== null) next = recordArrival(next, index, arrivalMs);
    const previousVisit = next.stopVisits[index - 1];
    if (previousVisit?.departedAtMs === null && previousVisit.arrivedAtMs !== null) continue;
    const departureMs = findDepartureMs(stop, next.stopVisits[index]?.arrivedAtMs !== null);
    if (departureMs !== null) next = recordDepartures(next, index, departureMs);
  }
  return next;
}

/** Applies the radius rule to the next stop while the vehicle does not follow the shape. */
export function detectStopOffShape(
  route: PreparedRoute,
  state: TrackerState,
  fixes: FixPair,
): TrackerState {
  const index = state.nextStopIndex;
  const stop = route.stops[index];
  if (!stop) return state;

  if (state.stopVisits[index]?.arrivedAtMs !== null) {
    // One fix outside the corridor may be an outlier.
    const departureMs = state.outsideFixCount === 1 ? null : findDepartureTimeMs(stop, fixes);
    return departureMs === null ? state : recordDepartures(state, index, departureMs);
  }

  const arrivalMs = findArrivalTimeMs(stop, fixes);
  if (arrivalMs === null || (index > 0 && isDrivingAgainstStop(route, stop, fixes))) return state;
  const arrived = recordArrival(state, index, arrivalMs);
  return isOffShape(stop) ? arrived : attachAtStop(arrived, stop, fixes);
}

function isDrivingAgainstStop(route: PreparedRoute, stop: PreparedStop, { fix }: FixPair): boolean {
  const heading = getHeading(fix);
  const stopHeading = getStopHeading(route, stop);
  if (heading === null || stopHeading === null) return false;
  return Math.abs(getTurnDegrees(heading, stopHeading)) > OPPOSITE_DIRECTION_DEGREES;
}

/** Discards every hypothesis but the one that the vehicle is at `stop`. */
export function attachAtStop(
  state: TrackerState,
  stop: PreparedStop,
  { fix }: FixPair,
): TrackerState {
  const { distanceAlongM } = stop;
  const offsetM = getStopDistanceM(stop, fix);
  const hypothesis = createAttachedHypothesis({ distanceAlongM, offsetM }, fix.timestampMs);
  return { ...state, status: 'on_route', distanceAlongM, hypotheses: [hypothesis] };
}
