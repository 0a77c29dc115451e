export type Point = [lat: number, lon: number];

/** A polyline of at least one point, addressed by the distance from its start. */
export interface Line {
  points: Point[];
  /** Distance along the line of each of `points`. */
  distancesM: number[];
  lengthM: number;
}

export const METERS_PER_DEGREE = 111_195;
const RADIANS_PER_DEGREE = Math.PI / 180;
/** Consecutive points closer than this are one point. */
const MIN_SEGMENT_LENGTH_M = 0.05;

/** Equirectangular projection, whose error is negligible over the length of a street segment. */
function getOffsetM(from: Point, to: Point): { east: number; north: number } {
  const longitudeScale = Math.cos(((from[0] + to[0]) / 2) * RADIANS_PER_DEGREE);
  return {
    east: (to[1] - from[1]) * METERS_PER_DEGREE * longitudeScale,
    north: (to[0] - from[0]) * METERS_PER_DEGREE,
  };
}

export function getDistanceM(from: Point, to: Point): number {
  const { east, north } = getOffsetM(from, to);
  return Math.sqrt(east * east + north * north);
}

/** Degrees clockwise from north, from 0 to 360. */
function getBearing(from: Point, to: Point): number {
  const { east, north } = getOffsetM(from, to);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

/** Change of direction from -180 to 180; a right turn is positive. */
export function getTurnDegrees(bearingBefore: number, bearingAfter: number): number {
  return ((bearingAfter - bearingBefore + 540) % 360) - 180;
}

function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return [from[0] + (to[0] - from[0]) * fraction, from[1] + (to[1] - from[1]) * fraction];
}

/** Finds the point of the segment from `start` to `end` that is nearest to `point`. */
function projectOnSegment(point: Point, start: Point, end: Point) {
  const segment = getOffsetM(start, end);
  const offset = getOffsetM(start, point);
  const dotProduct = offset.east * segment.east + offset.north * segment.north;
  const squaredLength = segment.east ** 2 + segment.north ** 2;
  const fraction = squaredLength === 0 ? 0 : Math.min(1, Math.max(0, dotProduct / squaredLength));
  return { fraction, offsetM: getDistanceM(point, interpolatePoint(start, end, fraction)) };
}

/** Distance of each of `points` from the first one, along the polyline. */
export function accumulateDistancesM(points: Point[]): number[] {
  let distanceM = 0;
  return points.map((point, index) => {
    distanceM += getDistanceM(points[index - 1] ?? point, point);
    return distanceM;
  });
}

/** Drops repeated points, so that every segment has a bearing. */
export function createLine(inputPoints: Point[]): Line {
  const points: Point[] = [];
  for (const point of inputPoints) {
    const previous = points.at(-1);
    if (!previous || getDistanceM(previous, point) >= MIN_SEGMENT_LENGTH_M) points.push(point);
  }
  const distancesM = accumulateDistancesM(points);
  return { points, distancesM, lengthM: distancesM.at(-1) ?? 0 };
}

/** Index of the last vertex at or before `distanceM`; 0 for a negative distance. */
function findPreviousVertexIndex(line: Line, distanceM: number): number {
  let low = 0;
  let high = line.points.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (line.distancesM[middle]! <= distanceM) low = middle;
    else high = middle - 1;
  }
  return low;
}

export function findNearestVertexIndex(line: Line, distanceM: number): number {
  const index = findPreviousVertexIndex(line, distanceM);
  const nextDistanceM = line.distancesM[index + 1] ?? Infinity;
  return nextDistanceM - distanceM < distanceM - line.distancesM[index]! ? index + 1 : index;
}

/** `distanceM` is clamped to the line. */
export function getPointAt(line: Line, distanceM: number): Point {
  const index = findPreviousVertexIndex(line, distanceM);
  const start = line.points[index]!;
  const end = line.points[index + 1];
  const startM = line.distancesM[index]!;
  if (!end || distanceM <= startM) return start;
  return interpolatePoint(
    start,
    end,
    (distanceM - startM) / (line.distancesM[index + 1]! - startM),
  );
}

/** Bearing of the chord between two distances along the line. */
export function getChordBearing(line: Line, fromM: number, toM: number): number {
  return getBearing(getPointAt(line, fromM), getPointAt(line, toM));
}

/** The vertices strictly between two distances along the line. */
export function getVerticesBetween(line: Line, fromM: number, toM: number): Point[] {
  const endIndex = findPreviousVertexIndex(line, toM - MIN_SEGMENT_LENGTH_M) + 1;
  return line.points.slice(findPreviousVertexIndex(line, fromM) + 1, endIndex);
}

export function slicePoints(line: Line, fromM: number, toM: number): Point[] {
  return [getPointAt(line, fromM), ...getVerticesBetween(line, fromM, toM), getPointAt(line, toM)];
}

/**
 * Distance along `line` at which it first passes within `maxOffsetM` of `point`, searching from
 * `fromM` on; null when it does not.
 */
export function findFirstPassM(
  line: Line,
  point: Point,
  fromM: number,
  maxOffsetM: number,
): number | null {
  let start = getPointAt(line, fromM);
  let startM = fromM;
  for (let index = findPreviousVertexIndex(line, fromM) + 1; index < line.points.length; index++) {
    const end = line.points[index]!;
    const endM = line.distancesM[index]!;
    const { fraction, offsetM } = projectOnSegment(point, start, end);
    if (offsetM <= maxOffsetM) return startM + (endM - startM) * fraction;
    start = end;
    startM = endM;
  }
  return getDistanceM(point, start) <= maxOffsetM ? startM : null;
}

/** Douglas-Peucker simplification. The first and last points are always kept. */
export function simplifyPoints(points: Point[], toleranceM: number): Point[] {
  const keptIndexes = new Set([0, points.length - 1]);
  const ranges: [number, number][] = [[0, points.length - 1]];
  for (let range = ranges.pop(); range; range = ranges.pop()) {
    const [startIndex, endIndex] = range;
    let farthest = { index: -1, offsetM: toleranceM };
    for (let index = startIndex + 1; index < endIndex; index++) {
      const { offsetM } = projectOnSegment(points[index]!, points[startIndex]!, points[endIndex]!);
      if (offsetM > farthest.offsetM) farthest = { index, offsetM };
    }
    if (farthest.index === -1) continue;
    keptIndexes.add(farthest.index);
    ranges.push([startIndex, farthest.index], [farthest.index, endIndex]);
  }
  return points.filter((_, index) => keptIndexes.has(index));
}

/** The default of six decimals is about 0.1 m. */
export function roundPoint([lat, lon]: Point, decimalCount = 6): Point {
  const scale = 10 ** decimalCount;
  return [Math.round(lat * scale) / scale, Math.round(lon * scale) / scale];
}
