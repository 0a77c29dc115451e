import type { Agency, StopTime } from '@/api/types';
import type { Tone } from '@/constants/theme';
import type { GuidanceState } from '@/services/guidance';
import type { PreparedRoute, StopVisit, TrackerState } from '@/services/tracking';
import type { ScheduleStatus } from '@/services/trip/stopProgress';
import { getDistanceM, toLatLon } from '@/utils/geometry';
import { formatDuration, formatTime, MINUTE_MS, SECOND_MS } from '@/utils/time';
import { formatDistance } from '@/utils/units';

export interface ScheduleChip {
  label: string;
  tone: Tone;
}

export function describeSchedule(status: ScheduleStatus, timeZone: string): ScheduleChip | null {
  switch (status.kind) {
    case 'unknown':
      return null;
    case 'countdown':
      return { label: `In ${formatCountdown(status.departsInMs)}`, tone: 'info' };
    case 'hold':
      return { label: `Hold until ${formatTime(status.untilMs, timeZone)}`, tone: 'info' };
    case 'on_time':
      return { label: 'On time', tone: 'success' };
    case 'late':
      return { label: `+${status.minutes} min late`, tone: 'warning' };
    case 'early':
      return { label: `${status.minutes} min early`, tone: 'info' };
  }
}

function formatCountdown(remainingMs: number): string {
  if (remainingMs < MINUTE_MS) return `${Math.ceil(remainingMs / SECOND_MS)} s`;
  return formatDuration(remainingMs);
}

/** The scheduled departure or, at the last stop, the scheduled arrival. */
export function getDueInstant(stop: StopTime, isLast: boolean): string {
  return isLast ? stop.arrival : stop.departure;
}

/** The recorded times of a passed stop, or the scheduled time of one still ahead. */
export function describeStopTime(dueAt: string, visit: StopVisit, timeZone: string): string {
  if (visit.departedAtMs === null) return formatTime(dueAt, timeZone);
  if (visit.arrivedAtMs === null) return 'Skipped';
  return `${formatTime(visit.arrivedAtMs, timeZone)} – ${formatTime(visit.departedAtMs, timeZone)}`;
}

interface CurrentStop {
  dueAt: string;
  visit: StopVisit;
  /** Null without a position. */
  distanceM: number | null;
  schedule: ScheduleStatus;
}

/** The line under the current stop's name. */
export function describeCurrentStop(current: CurrentStop, { timezone, units }: Agency): string {
  const { dueAt, visit, distanceM, schedule } = current;
  const dueTime = formatTime(dueAt, timezone);
  if (visit.arrivedAtMs !== null) {
    if (schedule.kind === 'countdown') return `Departs ${dueTime}`;
    return `Arrived ${formatTime(visit.arrivedAtMs, timezone)}`;
  }
  if (visit.departedAtMs !== null) return 'Skipped';
  if (distanceM === null) return `Due ${dueTime}`;
  const { value, unit } = formatDistance(distanceM, units);
  return `${value} ${unit} · due ${dueTime}`;
}

/** Measures along the route or the reroute, and in a straight line when the bus is on neither. */
export function getDistanceToNextStopM(
  route: PreparedRoute,
  tracker: TrackerState,
  guidance: GuidanceState,
): number | null {
  const stop = route.stops[tracker.nextStopIndex];
  if (!stop || !tracker.lastFix) return null;
  if (guidance.mode === 'reroute') return guidance.path.lengthM - guidance.distanceAlongM;
  const straightM = getDistanceM(toLatLon(tracker.lastFix), toLatLon(stop));
  const isOnRoute = tracker.status === 'on_route' && route.hasShape;
  // A stop that lies off the line is still some way off when the bus is level with it.
  return isOnRoute ? Math.max(straightM, stop.distanceAlongM - tracker.distanceAlongM) : straightM;
}
