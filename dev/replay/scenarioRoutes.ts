import { createTrackerState, type Fix, type PreparedRoute } from '@/services/tracking';

import { buildRoute, trackFixes, type Meters } from './scenario';

/** 3 km north, with a stop every 500 m. */
export const STRAIGHT_SHAPE: Meters[] = [
  [0, 0],
  [0, 3000],
];
export const STRAIGHT_STOPS = [0, 500, 1000, 1500, 2000, 2500, 3000].map((northM): Meters => [
  0,
  northM,
]);
export const STRAIGHT_ROUTE = buildRoute(STRAIGHT_SHAPE, STRAIGHT_STOPS);

/** A clockwise square of 4 km whose first and last stops coincide. */
export const LOOP_SHAPE: Meters[] = [
  [0, 0],
  [0, 1000],
  [1000, 1000],
  [1000, 0],
  [0, 0],
];
export const LOOP_STOPS: Meters[] = [
  [0, 0],
  [0, 500],
  [500, 1000],
  [1000, 500],
  [500, 0],
  [0, 0],
];
export const LOOP_ROUTE = buildRoute(LOOP_SHAPE, LOOP_STOPS);

/** 2 km north and back on one center line, with stops on the right-hand curb. */
export const OUT_AND_BACK_SHAPE: Meters[] = [
  [0, 0],
  [0, 2000],
  [0, 0],
];
export const OUT_AND_BACK_STOPS: Meters[] = [
  [6, 0],
  [6, 1000],
  [6, 2000],
  [-6, 900],
  [-6, 0],
];
export const OUT_AND_BACK_ROUTE = buildRoute(OUT_AND_BACK_SHAPE, OUT_AND_BACK_STOPS);

/** Starts a trip on `route` and tracks `fixes`. */
export function trackTrip(route: PreparedRoute, ...fixes: Fix[][]) {
  return trackFixes(route, createTrackerState(route), fixes.flat());
}
