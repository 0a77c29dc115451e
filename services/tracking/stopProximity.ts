/** The radius rule, for the cases in which progress along the shape says nothing about a stop. */
import { findCircleEntry, getDistanceM, interpolateValue, toLatLon } from '@/utils/geometry';

import type { Fix } from './fix';
import type { RouteStop } from './route';
import { ARRIVAL_RADIUS_M, DEPARTURE_RADIUS_M } from './stopZone';

/** Two consecutive accepted fixes. After a discontinuity, both are the same fix. */
export interface FixPair {
  previousFix: Fix;
  fix: Fix;
}

export function getStopDistanceM(stop: RouteStop, fix: Fix): number {
  return getDistanceM(toLatLon(stop), toLatLon(fix));
}

/** Returns when the vehicle came within the arrival radius, or null if it did not. */
export function findArrivalTimeMs(stop: RouteStop, { previousFix, fix }: FixPair): number | null {
  const from = toLatLon(previousFix);
  const ratio = findCircleEntry(from, toLatLon(fix), toLatLon(stop), ARRIVAL_RADIUS_M);
  return ratio === null ? null : interpolateValue(previousFix.timestampMs, fix.timestampMs, ratio);
}

/** Returns when the vehicle left the departure radius, or null if it has not. */
export function findDepartureTimeMs(stop: RouteStop, fixes: FixPair): number | null {
  const { previousFix, fix } = fixes;
  if (getStopDistanceM(stop, fix) <= DEPARTURE_RADIUS_M) return null;
  const to = toLatLon(previousFix);
  const ratio = findCircleEntry(toLatLon(fix), to, toLatLon(stop), DEPARTURE_RADIUS_M);
  if (ratio !== null) return interpolateValue(fix.timestampMs, previousFix.timestampMs, ratio);

  // A tapped arrival can precede the stop: the vehicle departs only once it drives away from it.
  return isLeavingStop(stop, fixes) ? previousFix.timestampMs : null;
}

/** True if the distance to `stop` grew by more than noise, or a discontinuity hides whether it did. */
export function isLeavingStop(stop: RouteStop, { previousFix, fix }: FixPair): boolean {
  const gainM = getStopDistanceM(stop, fix) - getStopDistanceM(stop, previousFix);
  return previousFix === fix || gainM > fix.accuracyM / 2;
}
