import type { Fix } from '@/services/tracking/fix';
import { getDistanceM } from '@/utils/geometry';

const ACTIVE_INTERVAL_MS = 5_000;
const STATIONARY_INTERVAL_MS = 30_000;
/** Fixes arrive slightly early or late; without this, an early one would cost a whole second. */
const JITTER_MS = 500;
const MIN_MOVING_SPEED_MPS = 1;
const MIN_MOVING_DISTANCE_M = 25;
/** A fix older than the previous one by more than this means that the clock was reset. */
const MAX_REORDERING_MS = 60_000;

/** Whether `fix` repeats `previous` or was overtaken by it. */
export function isSuperseded(fix: Fix, previous: Fix | null): boolean {
  if (!previous) return false;
  const ageMs = previous.timestampMs - fix.timestampMs;
  return ageMs >= 0 && ageMs <= MAX_REORDERING_MS;
}

function isMoving(fix: Fix, lastSample: Fix): boolean {
  if ((fix.speedMps ?? 0) >= MIN_MOVING_SPEED_MPS) return true;
  // Speed may be unknown, which Android can report as 0.
  const distanceM = getDistanceM([lastSample.lat, lastSample.lon], [fix.lat, fix.lon]);
  return distanceM >= Math.max(MIN_MOVING_DISTANCE_M, fix.accuracyM);
}

export function isSampleDue(fix: Fix, lastSample: Fix | null, isTripRunning: boolean): boolean {
  if (!lastSample) return true;
  const isActive = isTripRunning || isMoving(fix, lastSample);
  const intervalMs = isActive ? ACTIVE_INTERVAL_MS : STATIONARY_INTERVAL_MS;
  return Math.abs(fix.timestampMs - lastSample.timestampMs) >= intervalMs - JITTER_MS;
}
