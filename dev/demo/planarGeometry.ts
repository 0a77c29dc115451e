/** Metres east and north of the town's origin. */
export type Point = readonly [x: number, y: number];
export type Segment = readonly [start: Point, end: Point];

/** A point with a direction, in radians counterclockwise from east. */
export interface Pose {
  point: Point;
  angle: number;
}

export const RIGHT_ANGLE = Math.PI / 2;
const SPLINE_STEP_M = 18;

export function getDistance(a: Point, b: Point): number {
  return Math.sqrt((b[0] - a[0]) ** 2 + (b[1] - a[1]) ** 2);
}

export function getAngle(from: Point, to: Point): number {
  return Math.atan2(to[1] - from[1], to[0] - from[0]);
}

export function movePoint([x, y]: Point, angle: number, distanceM: number): Point {
  return [x + Math.cos(angle) * distanceM, y + Math.sin(angle) * distanceM];
}

function interpolatePoint([start, end]: Segment, fraction: number): Point {
  return [start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction];
}

export function getPairs<T>(items: readonly T[]): (readonly [T, T])[] {
  return items.slice(1).map((item, index) => [items[index]!, item]);
}

export function closeRing(points: readonly Point[]): Point[] {
  return [...points, points[0]!];
}

export function getLength(line: readonly Point[]): number {
  return getPairs(line).reduce((sum, [start, end]) => sum + getDistance(start, end), 0);
}

/** Splits `line` at `distanceM` from its start. Both parts contain the split point. */
export function splitLine(line: readonly Point[], distanceM: number) {
  let index = 0;
  let remainingM = distanceM;
  while (index < line.length - 2 && remainingM > getDistance(line[index]!, line[index + 1]!)) {
    remainingM -= getDistance(line[index]!, line[index + 1]!);
    index += 1;
  }
  const angle = getAngle(line[index]!, line[index + 1]!);
  const point = movePoint(line[index]!, angle, remainingM);
  return {
    pose: { point, angle } satisfies Pose,
    head: [...line.slice(0, index + 1), point],
    tail: [point, ...line.slice(index + 1)],
  };
}

export function findIntersection([a, b]: Segment, [c, d]: Segment): Point | null {
  const determinant = (b[0] - a[0]) * (d[1] - c[1]) - (b[1] - a[1]) * (d[0] - c[0]);
  const first = ((c[0] - a[0]) * (d[1] - c[1]) - (c[1] - a[1]) * (d[0] - c[0])) / determinant;
  const second = ((c[0] - a[0]) * (b[1] - a[1]) - (c[1] - a[1]) * (b[0] - a[0])) / determinant;
  const isOnBoth = first >= 0 && first <= 1 && second >= 0 && second <= 1;
  return isOnBoth ? interpolatePoint([a, b], first) : null;
}

export function getDistanceToSegment(point: Point, segment: Segment): number {
  const [a, b] = segment;
  const dotProduct = (point[0] - a[0]) * (b[0] - a[0]) + (point[1] - a[1]) * (b[1] - a[1]);
  const fraction = Math.min(1, Math.max(0, dotProduct / getDistance(a, b) ** 2));
  return getDistance(point, interpolatePoint(segment, fraction));
}

export function getDistanceBetweenSegments(first: Segment, second: Segment): number {
  if (findIntersection(first, second)) return 0;
  return Math.min(
    getDistanceToSegment(first[0], second),
    getDistanceToSegment(first[1], second),
    getDistanceToSegment(second[0], first),
    getDistanceToSegment(second[1], first),
  );
}

/** `ring` repeats its first point at the end. */
export function isInsideRing([x, y]: Point, ring: readonly Point[]): boolean {
  let isInside = false;
  for (let index = 1; index < ring.length; index += 1) {
    const a = ring[index - 1]!;
    const b = ring[index]!;
    if (a[1] > y !== b[1] > y && x < a[0] + ((y - a[1]) / (b[1] - a[1])) * (b[0] - a[0])) {
      isInside = !isInside;
    }
  }
  return isInside;
}

/** Returns a smooth line that contains every element of `controlPoints`, by identity. */
export function createSpline(controlPoints: readonly Point[]): Point[] {
  const getTangentAngle = (index: number) =>
    getAngle(
      controlPoints[index - 1] ?? controlPoints[index]!,
      controlPoints[index + 1] ?? controlPoints[index]!,
    );
  const curves = getPairs(controlPoints).flatMap(([start, end], index) => {
    const chordM = getDistance(start, end);
    const bezierPoints = [
      start,
      movePoint(start, getTangentAngle(index), chordM / 3),
      movePoint(end, getTangentAngle(index + 1), -chordM / 3),
      end,
    ];
    const stepCount = Math.ceil(chordM / SPLINE_STEP_M);
    return Array.from({ length: stepCount }, (_, step) =>
      step === stepCount - 1 ? end : evaluateBezier(bezierPoints, (step + 1) / stepCount),
    );
  });
  return [controlPoints[0]!, ...curves];
}

function evaluateBezier(points: readonly Point[], fraction: number): Point {
  if (points.length === 1) return points[0]!;
  const reducedPoints = getPairs(points).map((segment) => interpolatePoint(segment, fraction));
  return evaluateBezier(reducedPoints, fraction);
}

/** Returns the outline of `line`, with a width that is a function of the fraction along it. */
export function bufferLine(line: readonly Point[], getWidthM: (fraction: number) => number) {
  const offsetLine = (side: number) =>
    line.map((point, index) => {
      const angle = getAngle(line[index - 1] ?? point, line[index + 1] ?? point);
      return movePoint(point, angle + side * RIGHT_ANGLE, getWidthM(index / line.length) / 2);
    });
  return closeRing([...offsetLine(-1), ...offsetLine(1).reverse()]);
}
