import { getDistanceM, toLatLon } from '@/utils/geometry';

import { MAX_USABLE_ACCURACY_M, type Fix } from './fix';

export interface FixHistory {
  /** The last accepted fix. */
  lastFix: Fix | null;
  /** Timestamp of the accepted fix before `lastFix`. */
  priorFixAtMs: number | null;
  /** Consecutive fixes that agree with each other and contradict `lastFix`. */
  suspects: { latestFix: Fix; count: number } | null;
}

export type FixVerdict =
  | { kind: 'ignored' }
  | { kind: 'suspect'; suspects: FixHistory['suspects'] }
  /** `previousFix` is null after a discontinuity, across which nothing may be interpolated. */
  | { kind: 'accepted'; previousFix: Fix | null };

/** A larger step in time, in either direction, is a restart or a wrong clock. */
const MAX_TIME_STEP_MS = 5 * 60_000;
const MAX_SPEED_MPS = 55;
const MAX_SPEED_GAIN_MPS_PER_S = 3;
const POSITION_MARGIN_M = 20;
/** A smaller confirmed displacement is a receiver correcting itself, not a discontinuity. */
const MIN_RELOCATION_M = 200;
const SUSPECT_COUNT_TO_CONFIRM_GAP = 2;
const SUSPECT_COUNT_TO_CONFIRM_CONTRADICTION = 3;

/**
 * Decides whether the tracker may use `fix`. One implausible fix changes nothing, and a series of
 * them overrules `lastFix`, so that no single fix can block the ones after it.
 */
export function classifyFix(history: FixHistory, fix: Fix): FixVerdict {
  const { lastFix, suspects } = history;
  if (!isUsable(fix)) return { kind: 'ignored' };
  if (!lastFix) return { kind: 'accepted', previousFix: null };
  if (canFollow(lastFix, fix)) return { kind: 'accepted', previousFix: lastFix };
  if (isAlreadyCovered(history, lastFix, fix)) return { kind: 'ignored' };

  const count = suspects && canFollow(suspects.latestFix, fix) ? suspects.count + 1 : 1;
  const elapsedMs = fix.timestampMs - lastFix.timestampMs;
  const distanceM = getDistanceM(toLatLon(lastFix), toLatLon(fix));
  const isGap = elapsedMs > MAX_TIME_STEP_MS;
  if (count < (isGap ? SUSPECT_COUNT_TO_CONFIRM_GAP : SUSPECT_COUNT_TO_CONFIRM_CONTRADICTION)) {
    return { kind: 'suspect', suspects: { latestFix: fix, count } };
  }
  const isContinuous = elapsedMs > 0 && !isGap && distanceM < MIN_RELOCATION_M;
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
