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

/** The part of the shape that the vehicle has just driven. */
interface Stretch {
  start: TimedPosition;
  endM: number;
  /** The vehicle's distance from the shape at `endM`. */
  offsetM: number;
  fixes: FixPair;
}

/** Applies the stop rules to the shape from `start` to `state.distanceAlongM`. */
export function detectStopsAlongShape(
  route: PreparedRoute,
  state: TrackerState,
  start: TimedPosition,
  fixes: FixPair,
): TrackerState {
  const offsetM = state.hypotheses[0].offsetM ?? Infinity;
  const stretch = { start, endM: state.distanceAlongM, offsetM, fixes };
  let next = state;
  for (let index = state.nextStopIndex; index < route.stops.length; index++) {
    const stop = route.stops[index]!;
    if (stretch.endM < stop.arrivalM) break;

    const arrivalMs = findStretchArrivalMs(stop, stretch);
    if (arrivalMs !== null) next = recordArrival(next, index, arrivalMs);

    // Departing this stop would also depart the previous one, ahead of its own time.
    const previousVisit = next.stopVisits[index - 1];
    if (previousVisit?.departedAtMs === null && previousVisit.arrivedAtMs !== null) continue;
    const hasArrived = next.stopVisits[index]?.arrivedAtMs !== null;
    const departureMs = findStretchDepartureMs(stop, stretch, hasArrived);
    if (departureMs !== null) next = recordDepartures(next, index, departureMs);
  }
  return next;
}

function getCrossingTimeMs({ start, endM, fixes }: Stretch, distanceAlongM: number): number {
  const lengthM = endM - start.distanceAlongM;
  const ratio = lengthM > 0 ? (distanceAlongM - start.distanceAlongM) / lengthM : 1;
  return interpolateValue(start.timestampMs, fixes.fix.timestampMs, clampValue(ratio, 0, 1));
}

function findStretchArrivalMs(stop: PreparedStop, stretch: Stretch): number | null {
  const { accuracyM } = stretch.fixes.fix;
  const isOnOtherStreet = stretch.offsetM > ARRIVAL_RADIUS_M + accuracyM;
  if (isOffShape(stop) || isOnOtherStreet) return findArrivalTimeMs(stop, stretch.fixes);
  const startedPastM = stretch.start.distanceAlongM - stop.distanceAlongM;
  if (startedPastM > ARRIVAL_RADIUS_M + accuracyM / 2) return null;
  return getCrossingTimeMs(stretch, stop.arrivalM);
}

function findStretchDepartureMs(
  stop: PreparedStop,
  stretch: Stretch,
  hasArrived: boolean,
): number | null {
  const { endM, fixes } = stretch;
  if (hasArrived && isOffShape(stop) && endM >= stop.distanceAlongM - stop.offsetM) {
    const leftAtMs = findDepartureTimeMs(stop, fixes);
    if (leftAtMs !== null) return leftAtMs;
  }
  if (endM <= stop.departureM) return null;
  // At a corner the match can run ahead of the vehicle, so the fix itself must agree.
  const isFixNear = getStopDistanceM(stop, fixes.fix) < DEPARTURE_RADIUS_M - fixes.fix.accuracyM;
  const isInReach = endM < stop.distanceAlongM + MAX_ZONE_REACH_M;
  return isFixNear && isInReach ? null : getCrossingTimeMs(stretch, stop.departureM);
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
