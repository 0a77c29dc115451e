import {
  createLine,
  findFirstPassM,
  getDistanceM,
  getVerticesBetween,
  slicePoints,
} from '../../geometry/line.js';
import type { Line, Point } from '../../geometry/line.js';
import { isUTurn, type StreetRoute } from '../streetRoute.js';
import type { SnappedPoints } from '../valhalla/roadGraph.js';
import { measureTurnDegrees } from '../geometricTurns.js';

export interface ShapeSample {
  point: Point;
  distanceAlongM: number;
}

/** Where a sample of the shape lies on a matched route. */
export interface Anchor {
  route: StreetRoute;
  point: Point;
  distanceAlongM: number;
  /** Distance between the sample and `point`. */
  offsetM: number;
}

/** The streets between two consecutive samples. Both anchors are on the same route. */
export interface MatchedInterval {
  start: Anchor;
  end: Anchor;
}

/** A matched street never lies farther than this from the published shape. */
const MAX_OFFSET_M = 50;
/** Streets that are this much longer than the shape between two samples contain a detour. */
const MAX_EXCESS_LENGTH_M = 2 * MAX_OFFSET_M;
/** A matched U-turn is genuine only if the shape turns by at least this much around it. */
const MIN_SHAPE_REVERSAL_DEGREES = 110;
/** Snapped points and route geometry are both rounded to about 0.1 m. */
const SNAP_TOLERANCE_M = 1;

/**
 * Returns the streets for each interval between consecutive `samples`, or null where the match is
 * missing or departs from the shape. Valhalla reports neither case as an error.
 */
export function alignMatch(
  shape: Line,
  samples: ShapeSample[],
  snappedPoints: SnappedPoints,
): (MatchedInterval | null)[] {
  const anchors = findAnchors(
    samples.map((sample) => sample.point),
    snappedPoints,
  );
  const intervals: (MatchedInterval | null)[] = samples.slice(1).map(() => null);

  let startIndex = -1;
  for (const [endIndex, end] of anchors.entries()) {
    if (!end) continue;
    const start = anchors[startIndex];
    if (start?.route === end.route) {
      const fromM = samples[startIndex]!.distanceAlongM;
      const toM = samples[endIndex]!.distanceAlongM;
      if (
        followsShape({ start, end }, shape, fromM, toM) &&
        !hasSpuriousUTurn({ start, end }, shape, fromM, toM)
      ) {
        // Valhalla leaves some samples unsnapped inside a route; their intervals have no length.
        intervals.fill({ start: end, end }, startIndex, endIndex);
        intervals[startIndex] = { start, end };
      }
    }
    startIndex = endIndex;
  }
  return intervals;
}

/** Locates each of the `inputPoints` of a match along its route. */
export function findAnchors(inputPoints: Point[], snappedPoints: SnappedPoints): (Anchor | null)[] {
  const progressM = new Map<StreetRoute, number>();
  return inputPoints.map((inputPoint, index) => {
    const snapped = snappedPoints[index];
    if (!snapped) return null;
    const { route, point } = snapped;
    const fromM = progressM.get(route) ?? 0;
    const distanceAlongM = findFirstPassM(route.line, point, fromM, SNAP_TOLERANCE_M);
    if (distanceAlongM === null) return null;
    progressM.set(route, distanceAlongM);
    return { route, point, distanceAlongM, offsetM: getDistanceM(inputPoint, point) };
  });
}

function followsShape({ start, end }: MatchedInterval, shape: Line, fromM: number, toM: number) {
  const { line } = start.route;
  if (end.distanceAlongM - start.distanceAlongM > toM - fromM + MAX_EXCESS_LENGTH_M) return false;
  const streets = createLine(slicePoints(line, start.distanceAlongM, end.distanceAlongM));
  const nearbyShape = createLine(slicePoints(shape, fromM - MAX_OFFSET_M, toM + MAX_OFFSET_M));
  return (
    streets.points.every((point) => isNear(nearbyShape, point)) &&
    getVerticesBetween(shape, fromM, toM).every((point) => isNear(streets, point))
  );
}

function hasSpuriousUTurn(
  { start, end }: MatchedInterval,
  shape: Line,
  fromM: number,
  toM: number,
) {
  const hasUTurn = start.route.turns.some(
    (turn) =>
      isUTurn(turn) &&
      turn.distanceAlongM >= start.distanceAlongM &&
      turn.distanceAlongM < end.distanceAlongM,
  );
  if (!hasUTurn) return false;
  return [0, MAX_OFFSET_M].every(
    (marginM) =>
      Math.abs(
        measureTurnDegrees(
          shape,
          Math.max(1, fromM - marginM),
          Math.min(shape.lengthM - 1, toM + marginM),
        ),
      ) < MIN_SHAPE_REVERSAL_DEGREES,
  );
}

function isNear(line: Line, point: Point): boolean {
  return findFirstPassM(line, point, 0, MAX_OFFSET_M) !== null;
}
