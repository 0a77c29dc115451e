import { clampValue, getBearing, getDistanceM, interpolatePoint, type LatLon } from './points';
import { buildSegmentTree, type Segment, type SegmentTree } from './segmentTree';

/** A polyline that is addressed by distance along it. */
export interface Path {
  points: readonly LatLon[];
  /** Distance along the path of each element of `points`. */
  pointDistancesM: number[];
  lengthM: number;
  /** Repeated points yield no segment. */
  segments: Segment[];
  segmentTree: SegmentTree;
}

export function createPath(points: readonly LatLon[]): Path {
  const pointDistancesM: number[] = [];
  const segments: Segment[] = [];
  let startM = 0;
  points.forEach((end, index) => {
    const start = points[index - 1] ?? end;
    const lengthM = getDistanceM(start, end);
    if (lengthM > 0)
      segments.push({ start, end, startM, lengthM, bearing: getBearing(start, end) });
    startM += lengthM;
    pointDistancesM.push(startM);
  });
  const segmentTree = buildSegmentTree(segments);
  return { points, pointDistancesM, lengthM: startM, segments, segmentTree };
}

/** Binary search: the index of the last element that is at most `value`, or -1. */
export function findFloorIndex(ascendingValues: readonly number[], value: number): number {
  let lowIndex = 0;
  let highIndex = ascendingValues.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if (ascendingValues[middleIndex]! <= value) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex - 1;
}

/** Returns the index of the point that starts the non-empty segment at `distanceM`. */
function findSegmentStartIndex(path: Path, distanceM: number): number {
  const lastStartM = path.segments[path.segments.length - 1]?.startM ?? 0;
  return findFloorIndex(path.pointDistancesM, clampValue(distanceM, 0, lastStartM));
}

/** `distanceM` is clamped to the path. Throws if the path has no points. */
export function getPointAt(path: Path, distanceM: number): LatLon {
  const index = findSegmentStartIndex(path, distanceM);
  const start = path.points[index];
  const end = path.points[index + 1];
  if (!start) throw new RangeError('getPointAt requires a path with at least one point');
  if (!end) return start;
  const startM = path.pointDistancesM[index]!;
  const ratio = (distanceM - startM) / (path.pointDistancesM[index + 1]! - startM);
  return interpolatePoint(start, end, clampValue(ratio, 0, 1));
}

/** At a vertex, returns the outgoing bearing. Returns 0 for a path of zero length. */
export function getBearingAt(path: Path, distanceM: number): number {
  const index = findSegmentStartIndex(path, distanceM);
  const start = path.points[index];
  const end = path.points[index + 1];
  return start && end ? getBearing(start, end) : 0;
}

/** Returns at least two points, or none if the path has none. The range is clamped to the path. */
export function slicePath(path: Path, fromM: number, toM: number): LatLon[] {
  if (path.points.length === 0) return [];
  const startM = clampValue(fromM, 0, path.lengthM);
  const endM = clampValue(toM, startM, path.lengthM);
  const firstIndex = findFloorIndex(path.pointDistancesM, startM) + 1;
  const lastIndex = findFloorIndex(path.pointDistancesM, endM);
  const isEndOnVertex = path.pointDistancesM[lastIndex] === endM;
  const innerPoints = path.points.slice(firstIndex, isEndOnVertex ? lastIndex : lastIndex + 1);
  return [getPointAt(path, startM), ...innerPoints, getPointAt(path, endM)];
}
