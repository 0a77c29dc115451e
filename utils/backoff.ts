const FIRST_DELAY_MS = 1_000;
const JITTER_RATIO = 0.2;

/** Doubles with each failure up to `maxDelayMs`. Jitter keeps a fleet from retrying in step. */
export function getBackoffDelayMs(failureCount: number, maxDelayMs: number): number {
  const delayMs = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), maxDelayMs);
  return Math.round(delayMs * (1 - JITTER_RATIO * Math.random()));
}
