import { getDistanceM, toLatLon, type LatLon } from '@/utils/geometry';

import type { Fix } from './fix';

/** What two consecutive fixes say about the movement between them. */
export interface Motion {
  elapsedS: number;
  /** Straight-line distance between the fixes. */
  chordM: number;
  /** Distance from the reported speeds. Null if they are unknown or too far apart in time. */
  odometerM: number | null;
  /** Best estimate of the distance driven. Zero for a parked vehicle whose position drifts. */
  travelM: number;
  /** Upper bound on the distance driven. */
  maxTravelM: number;
  hasJustStopped: boolean;
}

const MAX_ODOMETER_INTERVAL_S = 6;
const UNOBSERVED_SPEED_MPS = 30;
/** Receivers report an arbitrary bearing below this speed. */
const MIN_HEADING_SPEED_MPS = 1.5;

export function getHeading(fix: Fix): number | null {
  return (fix.speedMps ?? 0) >= MIN_HEADING_SPEED_MPS ? fix.bearing : null;
}

/** `standingPoint` is where matching was suspended, if the vehicle was standing at `previousFix`. */
export function measureMotion(previousFix: Fix, fix: Fix, standingPoint: LatLon | null): Motion {
  const elapsedS = (fix.timestampMs - previousFix.timestampMs) / 1000;
  const chordM = getDistanceM(toLatLon(previousFix), toLatLon(fix));
  const odometerM =
    previousFix.speedMps !== null && fix.speedMps !== null && elapsedS <= MAX_ODOMETER_INTERVAL_S
      ? ((previousFix.speedMps + fix.speedMps) / 2) * elapsedS
      : null;
  // Android reports an unknown speed as 0, so a zero odometer does not rule out movement.
  const travelM = odometerM || Math.max(0, chordM - fix.accuracyM / 2);
  const driftM = standingPoint ? getDistanceM(standingPoint, toLatLon(fix)) : 0;
  const maxTravelM = Math.max(chordM, driftM, odometerM ?? UNOBSERVED_SPEED_MPS * elapsedS);
  const hasJustStopped = fix.speedMps === 0 && (previousFix.speedMps ?? 0) > 0;
  return { elapsedS, chordM, odometerM, travelM, maxTravelM, hasJustStopped };
}
