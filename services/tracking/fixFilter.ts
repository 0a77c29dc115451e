import { getDistanceM, movePoint, toLatLon } from '@/utils/geometry';

import { MAX_USABLE_ACCURACY_M, type Fix } from './fix';

export interface FixHistory {
  /** The last accepted fix. */
  lastFix: Fix | null;
  /** Timestamp of the accepted fix before `lastFix`. */
  priorFixAtMs: number | null;
  /** Consecutive fixes that agree with each other and contradict `lastFix`. */
  suspects: { latestFix: Fix; count: number } | null;
}

type FixVerdict =
  | { kind: 'ignored' }
  | { kind: 'suspect'; suspects: FixHistory['suspects'] }
  /** `previousFix` is null after a discontinuity, across which nothing may be interpolated. */
  | { kind: 'accepted'; previousFix: Fix | null };

/** A larger step in time, in either direction, is a restart or a wrong clock. */
const MAX_TIME_STEP_MS = 5 * 60_000;
const MAX_SPEED_MPS = 55;
const MAX_SPEED_GAIN_MPS_PER_S = 3;
const POSITION_MARGIN_M = 20;
/** Turning and braking between two fixes make dead reckoning miss by up to this times t². */
const DEAD_RECKONING_ERROR_MPS2 = 0.8;
/** A smaller confirmed displacement is a receiver correcting itself, not a discontinuity. */
const MIN_RELOCATION_M = 200;
const COUNT_TO_CONFIRM_UNLIKELY = 2;
const COUNT_TO_CONFIRM_IMPOSSIBLE = 3;

/**
 * Decides whether the tracker may use `fix`. One implausible fix changes nothing, and a series of
 * them overrules `lastFix`, so that no single fix can block the ones after it.
 */
export function classifyFix(history: FixHistory, fix: Fix): FixVerdict {
  const { lastFix, suspects } = history;
  if (!isUsable(fix)) return { kind: 'ignored' };
  if (!lastFix) return { kind: 'accepted', previousFix: null };
  const isPossible = canFollow(lastFix, fix);
  if (isPossible && matchesVelocity(lastFix, fix))
    return { kind: 'accepted', previousFix: lastFix };
  if (isAlreadyCovered(history, lastFix, fix)) return { kind: 'ignored' };

  const count = suspects && canFollow(suspects.latestFix, fix) ? suspects.count + 1 : 1;
  const elapsedMs = fix.timestampMs - lastFix.timestampMs;
  const isGap = elapsedMs > MAX_TIME_STEP_MS;
  const requiredCount =
    isPossible || isGap ? COUNT_TO_CONFIRM_UNLIKELY : COUNT_TO_CONFIRM_IMPOSSIBLE;
  if (count < requiredCount) return { kind: 'suspect', suspects: { latestFix: fix, count } };

  const isNear = getDistanceM(toLatLon(lastFix), toLatLon(fix)) < MIN_RELOCATION_M;
  const isContinuous = isPossible || (elapsedMs > 0 && !isGap && isNear);
  return { kind: 'accepted', previousFix: isContinuous ? lastFix : null };
}

function isUsable(fix: Fix): boolean {
  return (
    Number.isFinite(fix.timestampMs) &&
    Math.abs(fix.lat) <= 90 &&
    Math.abs(fix.lon) <= 180 &&
    fix.accuracyM >= 0 &&
    fix.accuracyM <= MAX_USABLE_ACCURACY_M
  );
}

/**
 * True for a duplicate or a late delivery. A fix dated between the last two accepted ones is not
 * covered: it may show that `lastFix` was dated ahead.
 */
function isAlreadyCovered(history: FixHistory, lastFix: Fix, fix: Fix): boolean {
  const ageMs = lastFix.timestampMs - fix.timestampMs;
  if (ageMs === 0 || fix.timestampMs === history.suspects?.latestFix.timestampMs) return true;
  const { priorFixAtMs } = history;
  return priorFixAtMs !== null && fix.timestampMs <= priorFixAtMs && ageMs <= MAX_TIME_STEP_MS;
}

function canFollow(earlier: Fix, later: Fix): boolean {
  const elapsedMs = later.timestampMs - earlier.timestampMs;
  if (elapsedMs <= 0 || elapsedMs > MAX_TIME_STEP_MS) return false;
  const elapsedS = elapsedMs / 1000;
  const reportedMps = Math.max(earlier.speedMps ?? MAX_SPEED_MPS, later.speedMps ?? MAX_SPEED_MPS);
  const topSpeedMps = Math.min(MAX_SPEED_MPS, reportedMps + MAX_SPEED_GAIN_MPS_PER_S * elapsedS);
  const reachM = topSpeedMps * elapsedS + earlier.accuracyM + later.accuracyM + POSITION_MARGIN_M;
  return getDistanceM(toLatLon(earlier), toLatLon(later)) <= reachM;
}

/** True if dead reckoning with the mean of both velocities leads from `earlier` to `later`. */
function matchesVelocity(earlier: Fix, later: Fix): boolean {
  // Android reports an unknown speed as 0.
  if (!earlier.speedMps && !later.speedMps) return true;
  const elapsedS = (later.timestampMs - earlier.timestampMs) / 1000;
  let predicted = toLatLon(earlier);
  let toleranceM = earlier.accuracyM + later.accuracyM + DEAD_RECKONING_ERROR_MPS2 * elapsedS ** 2;
  for (const { speedMps, bearing } of [earlier, later]) {
    const distanceM = ((speedMps ?? MAX_SPEED_MPS) * elapsedS) / 2;
    if (speedMps === null || bearing === null) toleranceM += distanceM;
    else predicted = movePoint(predicted, bearing, distanceM);
  }
  return getDistanceM(predicted, toLatLon(later)) <= toleranceM + POSITION_MARGIN_M / 2;
}
