import type { Line } from '../geometry/line.js';
import type { Lane, Maneuver } from './schemas.js';

/** A maneuver between a route's departure and its arrival. */
export interface Turn {
  distanceAlongM: number;
  maneuver: Exclude<Maneuver, 'depart' | 'arrive'>;
  /** The street taken; for a roundabout, the street of its exit. */
  street: string | null;
  lanes: Lane[];
  /** No other street can be taken here. */
  isForced?: boolean;
  /** The destination on the sign at a ramp or fork. */
  signedDestination?: string;
  roundabout?: { exit: number; turnDegrees: number };
}

/** Attributes that hold from `distanceAlongM` up to the next span. */
export interface StreetSpan {
  distanceAlongM: number;
  street: string | null;
  speedLimitKph: number | null;
}

/**
 * A route addressed by distance instead of vertex index, so that it can be cut and joined.
 * `turns` and `spans` are in ascending order, and the first span starts at 0.
 */
export interface StreetRoute {
  line: Line;
  turns: Turn[];
  spans: StreetSpan[];
}

const UNKNOWN_STREET_SPAN: StreetSpan = { distanceAlongM: 0, street: null, speedLimitKph: null };

/** A route that has no street data. */
export function createBareRoute(line: Line): StreetRoute {
  return { line, turns: [], spans: [UNKNOWN_STREET_SPAN] };
}

export function getSpanAt(route: StreetRoute, distanceM: number): StreetSpan {
  return route.spans.findLast((span) => span.distanceAlongM <= distanceM) ?? UNKNOWN_STREET_SPAN;
}

export function isUTurn(turn: Turn): boolean {
  return turn.maneuver === 'uturn_left' || turn.maneuver === 'uturn_right';
}
