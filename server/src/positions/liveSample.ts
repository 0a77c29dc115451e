import type { PositionSample } from './schemas.js';

/** Allows for GPS time and the device's clock differing slightly. */
const FUTURE_TOLERANCE_MS = 10_000;

export interface LiveSample extends PositionSample {
  positionAt: string;
  clockOffsetS: number;
}

/** Returns the batch's newest sample, dated on the server's clock. Ignores any from the future. */
export function selectLiveSample(
  samples: PositionSample[],
  sentAtMs: number,
  receivedAtMs: number,
): LiveSample | null {
  const clockOffsetMs = receivedAtMs - sentAtMs;
  const recordedTimesMs = samples.map(({ recordedAt }) => Date.parse(recordedAt));

  function findNewest(offsetMs: number) {
    const timesMs = recordedTimesMs.map((recordedAtMs) => recordedAtMs + offsetMs);
    const timeMs = Math.max(...timesMs.filter((ms) => ms <= receivedAtMs + FUTURE_TOLERANCE_MS));
    return { sample: samples[timesMs.indexOf(timeMs)], timeMs };
  }

  // Some receivers date fixes by the device's clock, which needs the offset, and some by GPS
  // time, which does not. The wrong reading lies in the future or further in the past.
  const byDeviceClock = findNewest(clockOffsetMs);
  const byGpsTime = findNewest(0);
  const { sample, timeMs } =
    byGpsTime.timeMs > byDeviceClock.timeMs + FUTURE_TOLERANCE_MS ? byGpsTime : byDeviceClock;
  if (!sample) return null;

  return {
    ...sample,
    positionAt: new Date(Math.min(Math.max(timeMs, 0), receivedAtMs)).toISOString(),
    clockOffsetS: clockOffsetMs / 1000,
  };
}
