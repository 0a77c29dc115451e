import type { StopTime, Trip } from '@/api/types';
import type { TrackerState } from '@/services/tracking';

const MAX_EARLY_MS = 60_000;
const MAX_LATE_MS = 300_000;

type StopProgress = Pick<TrackerState, 'stopVisits' | 'nextStopIndex'>;

export type ScheduleStatus =
  /** The bus joined mid-route and has not left a stop yet. */
  | { kind: 'unknown' }
  | { kind: 'countdown'; departsInMs: number }
  | { kind: 'hold'; untilMs: number }
  | { kind: 'on_time' }
  | { kind: 'late' | 'early'; minutes: number };

/** Returns the stop that the bus is at, or else the one that it last left. */
export function getCurrentStop(trip: Trip, { stopVisits }: StopProgress): StopTime | null {
  return trip.stopTimes[stopVisits.findLastIndex((visit) => visit.arrivedAtMs !== null)] ?? null;
}

export function hasReachedLastStop({ stopVisits }: StopProgress): boolean {
  const lastVisit = stopVisits.at(-1);
  return lastVisit !== undefined && lastVisit.arrivedAtMs !== null;
}

function classifyDeviation(deviationMs: number): ScheduleStatus {
  if (-MAX_EARLY_MS <= deviationMs && deviationMs <= MAX_LATE_MS) return { kind: 'on_time' };
  const minutes = Math.round(Math.abs(deviationMs) / 60_000);
  return { kind: deviationMs > 0 ? 'late' : 'early', minutes };
}

export function getScheduleStatus(
  { stopTimes }: Trip,
  { stopVisits, nextStopIndex }: StopProgress,
  nowMs: number,
): ScheduleStatus {
  const nextStop = stopTimes[nextStopIndex];
  if (nextStop) {
    const departureMs = Date.parse(nextStop.departure);
    if (nextStopIndex === 0) {
      const departsInMs = departureMs - nowMs;
      return departsInMs > 0 ? { kind: 'countdown', departsInMs } : classifyDeviation(-departsInMs);
    }
    const isAtStop = stopVisits[nextStopIndex]?.arrivedAtMs !== null;
    const isLastStop = nextStopIndex === stopTimes.length - 1;
    if (isAtStop && nextStop.isTimepoint && !isLastStop && nowMs < departureMs) {
      return { kind: 'hold', untilMs: departureMs };
    }
  }

  const servedIndex = stopVisits.findLastIndex(
    (visit) => visit.arrivedAtMs !== null && visit.departedAtMs !== null,
  );
  const servedStop = stopTimes[servedIndex];
  const departedAtMs = stopVisits[servedIndex]?.departedAtMs;
  if (!servedStop || !departedAtMs) return { kind: 'unknown' };
  return classifyDeviation(departedAtMs - Date.parse(servedStop.departure));
}
