import type { LocationState } from './location';

const MAX_TYPING_SPEED_MPS = 5 / 3.6;
const MAX_SPEED_AGE_MS = 10_000;

/** Text entry is locked above 5 km/h, and unlocks when the speed is unknown or stale. */
export function isTypingLocked(
  { fix, receivedAtMs }: Pick<LocationState, 'fix' | 'receivedAtMs'>,
  nowMs: number,
): boolean {
  return (fix?.speedMps ?? 0) > MAX_TYPING_SPEED_MPS && nowMs - receivedAtMs <= MAX_SPEED_AGE_MS;
}
