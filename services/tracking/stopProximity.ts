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
export function findDepartureTimeMs(stop: RouteStop, { previousFix, fix }: FixPair): number | null {
  const distanceM = getStopDistanceM(stop, fix);
  if (distanceM <= DEPARTURE_RADIUS_M) return null;
  const to = toLatLon(previousFix);
  const ratio = findCircleEntry(toLatLon(fix), to, toLatLon(stop), DEPARTURE_RADIUS_M);
  if (ratio !== null) return interpolateValue(fix.timestampMs, previousFix.timestampMs, ratio);

  // A tapped arrival can precede the stop: the vehicle departs only once it drives away from it.
  const isReceding = distanceM - getStopDistanceM(stop, previousFix) > fix.accuracyM / 2;
  return isReceding || previousFix === fix ? previousFix.timestampMs : null;
}
