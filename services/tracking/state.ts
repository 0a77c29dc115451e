import type { LatLon } from '@/utils/geometry';

import type { FixHistory } from './fixFilter';
import { createDetachedHypothesis, type Hypotheses } from './matcher';
import type { PreparedRoute } from './route';
import type { SpeedGap } from './velocity';

/** A skipped stop has only `departedAtMs`. */
export interface StopVisit {
  arrivedAtMs: number | null;
  departedAtMs: number | null;
}

/** Immutable and JSON-serializable. */
export interface TrackerState extends FixHistory {
  status: 'acquiring' | 'on_route' | 'off_route';
  /** While off route, the position at which the vehicle left the shape. */
  distanceAlongM: number;
  /** The first stop not departed, or `stops.length` when all are. */
  nextStopIndex: number;
  /** One per stop. The array and its elements keep their identity while unchanged. */
  stopVisits: StopVisit[];
  hypotheses: Hypotheses;
  /** Where the vehicle came to a stand. Null while it moves or its speed is unknown. */
  standingPoint: LatLon | null;
  /** Consecutive accepted fixes that were outside the corridor around the shape. */
  outsideFixCount: number;
  speedGap: SpeedGap | null;
}

export const UNVISITED: StopVisit = { arrivedAtMs: null, departedAtMs: null };

export function createTrackerState(route: PreparedRoute): TrackerState {
  return {
    status: 'acquiring',
    distanceAlongM: 0,
    nextStopIndex: 0,
    stopVisits: route.stops.map(() => UNVISITED),
    lastFix: null,
    priorFixAtMs: null,
    suspects: null,
    hypotheses: [createDetachedHypothesis(0)],
    standingPoint: null,
    outsideFixCount: 0,
    speedGap: null,
  };
}

/** Distance driven since the vehicle stopped following the shape; 0 while it follows it. */
export function getDetachedDistanceM(state: TrackerState): number {
  return state.hypotheses[0].detachedM;
}

export function isSkipped(visit: StopVisit): boolean {
  return visit.arrivedAtMs === null && visit.departedAtMs !== null;
}

export function countArrivals(visits: StopVisit[]): number {
  return visits.filter((visit) => visit.arrivedAtMs !== null).length;
}

export function replaceStopVisits(state: TrackerState, stopVisits: StopVisit[]): TrackerState {
  const openIndex = stopVisits.findIndex((visit) => visit.departedAtMs === null);
  return { ...state, stopVisits, nextStopIndex: openIndex < 0 ? stopVisits.length : openIndex };
}

/** Records the arrival unless the stop already has one or is departed. */
export function recordArrival(
  state: TrackerState,
  stopIndex: number,
  timestampMs: number,
): TrackerState {
  const visit = state.stopVisits[stopIndex];
  if (!visit || visit.arrivedAtMs !== null || visit.departedAtMs !== null) return state;
  const stopVisits = [...state.stopVisits];
  stopVisits[stopIndex] = { arrivedAtMs: Math.round(timestampMs), departedAtMs: null };
  return replaceStopVisits(state, stopVisits);
}

/** Departs every open stop up to and including `lastIndex`, never before its arrival. */
export function recordDepartures(
  state: TrackerState,
  lastIndex: number,
  timestampMs: number,
): TrackerState {
  if (lastIndex < state.nextStopIndex) return state;
  const stopVisits = state.stopVisits.map((visit, index) => {
    if (index > lastIndex || visit.departedAtMs !== null) return visit;
    const departedAtMs = Math.max(Math.round(timestampMs), visit.arrivedAtMs ?? -Infinity);
    return { arrivedAtMs: visit.arrivedAtMs, departedAtMs };
  });
  return replaceStopVisits(state, stopVisits);
}
