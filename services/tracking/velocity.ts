/**
 * Supplies speed and bearing from positions when the receiver reports none: as null or, on
 * Android, as 0. The fix filter, the matcher and the cue timing all depend on them.
 */
import { getBearing, getDistanceM, toLatLon } from '@/utils/geometry';

import type { Fix } from './fix';

/** The accepted fixes since the receiver last reported a positive speed. */
export interface SpeedGap {
  firstFix: Fix;
  /** The fixes of the last `MAX_BASELINE_MS`, oldest first. */
  recentFixes: Fix[];
  /** True once the vehicle has left `firstFix`. Until then it may simply be standing. */
  isSpeedMissing: boolean;
}

/** Added to both accuracies, so that the drift of a parked vehicle does not count as movement. */
const DRIFT_MARGIN_M = 30;
/** Over a shorter baseline, position noise outweighs the movement. */
const MIN_BASELINE_MS = 2000;
/** Over a longer baseline, the estimate lags behind corners and stops. */
const MAX_BASELINE_MS = 3500;
/** A displacement below this multiple of the fix's accuracy counts as standing. */
const MIN_DISPLACEMENT_PER_ACCURACY = 0.75;

/** For the fix filter: a fix whose speed is missing is assumed to continue as `lastFix` did. */
export function assumeVelocity(gap: SpeedGap | null, lastFix: Fix | null, fix: Fix): Fix {
  if (!gap?.isSpeedMissing || !lastFix || fix.speedMps) return fix;
  return { ...fix, speedMps: lastFix.speedMps, bearing: lastFix.bearing };
}

/** `fix` is an accepted fix, as the receiver reported it. Returns null if it has a speed. */
export function advanceSpeedGap(gap: SpeedGap | null, fix: Fix): SpeedGap | null {
  if (fix.speedMps) return null;
  if (!gap) return { firstFix: fix, recentFixes: [fix], isSpeedMissing: false };

  const { firstFix } = gap;
  const maxDriftM = firstFix.accuracyM + fix.accuracyM + DRIFT_MARGIN_M;
  const hasMoved = getDistanceM(toLatLon(firstFix), toLatLon(fix)) > maxDriftM;
  const recentFixes = [...gap.recentFixes, fix].filter(
    ({ timestampMs }) => fix.timestampMs - timestampMs <= MAX_BASELINE_MS,
  );
  return { firstFix, recentFixes, isSpeedMissing: gap.isSpeedMissing || hasMoved };
}

/** Returns `fix` itself unless its speed is missing. `gap` must already include `fix`. */
export function estimateVelocity(gap: SpeedGap | null, fix: Fix): Fix {
  if (!gap?.isSpeedMissing) return fix;
  const baselineFix = gap.recentFixes[0] ?? fix;
  const elapsedMs = fix.timestampMs - baselineFix.timestampMs;
  if (elapsedMs < MIN_BASELINE_MS) return { ...fix, speedMps: null, bearing: null };

  const from = toLatLon(baselineFix);
  const to = toLatLon(fix);
  const distanceM = getDistanceM(from, to);
  if (distanceM <= MIN_DISPLACEMENT_PER_ACCURACY * fix.accuracyM) {
    return { ...fix, speedMps: 0, bearing: null };
  }
  return { ...fix, speedMps: (distanceM * 1000) / elapsedMs, bearing: getBearing(from, to) };
}
