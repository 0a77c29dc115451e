import { METERS_PER_DEGREE, type Point } from '../../geometry/line.js';

interface Position {
  lat: number;
  lon: number;
}

/** Meters east and north of an origin. */
interface Vector {
  x: number;
  y: number;
}

interface Segment {
  start: Vector;
  /** A unit vector. */
  direction: Vector;
  startM: number;
  lengthM: number;
}

/** One way to place the stops so far: the latest at `distanceAlongM`, the rest in `previous`. */
interface Placement {
  distanceAlongM: number;
  /** The sum of the stops' offsets from the shape and of their wrong-side costs. */
  totalCostM: number;
  previous: Placement | null;
}

type CurbSide = 'left' | 'right';

/** Where a street is driven both ways, only the side that a stop is on tells the passes apart. */
const MAX_WRONG_SIDE_COST_M = 20;
/** Keeps rounding noise from deciding between two passes of the same street. */
const TIE_TOLERANCE_M = 0.001;
const SHAPE_START: Placement = { distanceAlongM: 0, totalCostM: 0, previous: null };

/**
 * Returns each stop's distance from the first, along the shape, or in straight lines when the
 * shape is empty.
 */
export function measureStopDistances(stops: Position[], shape: Point[]): number[] {
  const [origin] = stops;
  if (!origin) return [];
  const points = stops.map((stop) => projectPosition(stop, origin));
  const segments = createSegments(shape.map(([lat, lon]) => projectPosition({ lat, lon }, origin)));
  const distancesAlongM = segments.length > 0 ? locateStops(points, segments) : [];

  let totalM = 0;
  return points.map((point, index) => {
    const previous = points[index - 1] ?? point;
    const alongShapeM = (distancesAlongM[index] ?? 0) - (distancesAlongM[index - 1] ?? Infinity);
    // No road is shorter than the straight line, which matters where the shape misses stops.
    totalM += Math.max(alongShapeM, getLength(point.x - previous.x, point.y - previous.y));
    return totalM;
  });
}

/** Returns each stop's distance along the shape. A feed does not say which side traffic keeps to. */
function locateStops(points: Vector[], segments: Segment[]): number[] {
  const onRight = placeStops(points, segments, 'right');
  const onLeft = placeStops(points, segments, 'left');
  const distancesAlongM: number[] = [];
  let placement = isCheaper(onLeft, onRight) ? onLeft : onRight;
  for (; placement.previous; placement = placement.previous) {
    distancesAlongM.push(placement.distanceAlongM);
  }
  return distancesAlongM.reverse();
}

/**
 * Places the stops on the shape in order, at the least total cost (dynamic programming).
 * Taking each stop's nearest point would pick the wrong pass of a loop or an out-and-back.
 */
function placeStops(points: Vector[], segments: Segment[], curbSide: CurbSide): Placement {
  let candidates = [SHAPE_START];
  for (const point of points) candidates = placeNextStop(candidates, point, segments, curbSide);
  return candidates.at(-1) ?? SHAPE_START;
}

/**
 * Keeps at most one candidate per segment, and only if it is cheaper than those before it: a
 * placement that is both farther along and costlier than another cannot lead to the best result.
 */
function placeNextStop(
  candidates: Placement[],
  point: Vector,
  segments: Segment[],
  curbSide: CurbSide,
): Placement[] {
  const nextCandidates: Placement[] = [];
  let cheapest: Placement | undefined;
  let firstIndex = 0;

  for (const segment of segments) {
    // The stop can follow the cheapest candidate before this segment, or the one on it.
    while ((candidates[firstIndex + 1]?.distanceAlongM ?? Infinity) <= segment.startM) firstIndex++;
    for (let index = firstIndex; index < candidates.length; index++) {
      const previous = candidates[index];
      if (!previous || previous.distanceAlongM > segment.startM + segment.lengthM) break;
      const placement = placeOnSegment(point, segment, curbSide, previous);
      if (!cheapest || isCheaper(placement, cheapest)) cheapest = placement;
    }
    if (cheapest && cheapest !== nextCandidates.at(-1)) nextCandidates.push(cheapest);
  }
  return nextCandidates;
}

function isCheaper(placement: Placement, other: Placement): boolean {
  return placement.totalCostM < other.totalCostM - TIE_TOLERANCE_M;
}

/** Takes the segment's nearest point that is not behind the previous stop. */
function placeOnSegment(
  point: Vector,
  segment: Segment,
  curbSide: CurbSide,
  previous: Placement,
): Placement {
  const { start, direction, startM, lengthM } = segment;
  const x = point.x - start.x;
  const y = point.y - start.y;
  const minM = Math.max(0, previous.distanceAlongM - startM);
  const alongM = Math.min(lengthM, Math.max(minM, x * direction.x + y * direction.y));
  const offsetM = getLength(x - alongM * direction.x, y - alongM * direction.y);
  const side: CurbSide = direction.x * y - direction.y * x > 0 ? 'left' : 'right';
  const wrongSideCostM = side === curbSide ? 0 : Math.min(offsetM, MAX_WRONG_SIDE_COST_M);
  return {
    distanceAlongM: startM + alongM,
    totalCostM: previous.totalCostM + offsetM + wrongSideCostM,
    previous,
  };
}

function createSegments(points: Vector[]): Segment[] {
  let startM = 0;
  return points.flatMap((end, index) => {
    const start = points[index - 1] ?? end;
    const lengthM = getLength(end.x - start.x, end.y - start.y);
    if (lengthM === 0) return [];
    const direction = { x: (end.x - start.x) / lengthM, y: (end.y - start.y) / lengthM };
    const segment = { start, direction, startM, lengthM };
    startM += lengthM;
    return [segment];
  });
}

/** Equirectangular, which is enough for the ratios of distances between neighboring stops. */
function projectPosition({ lat, lon }: Position, origin: Position): Vector {
  return {
    x: (lon - origin.lon) * METERS_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180),
    y: (lat - origin.lat) * METERS_PER_DEGREE,
  };
}

/** Math.hypot is several times slower, and this runs for every stop and segment. */
function getLength(x: number, y: number): number {
  return Math.sqrt(x * x + y * y);
}
