import { createPath, getPointAt, slicePath, type Path } from './path';
import {
  clampValue,
  getDistanceM,
  getMetersPerDegreeLon,
  METERS_PER_DEGREE_LAT,
  type LatLon,
} from './points';
import { collectSegments } from './segmentTree';

export interface Projection {
  distanceAlongM: number;
  /** Distance between the point and the path. */
  offsetM: number;
  /** The path's bearing at `distanceAlongM`. */
  bearing: number;
}

/**
 * Returns every local minimum of the distance from `point` to the path that is within `radiusM`,
 * in path order. A street that the path passes twice yields two projections.
 */
export function findProjections(path: Path, point: LatLon, radiusM: number): Projection[] {
  const lat = point[0];
  const lon = point[1];
  const metersPerDegreeLon = getMetersPerDegreeLon(lat);
  const latRadius = radiusM / METERS_PER_DEGREE_LAT;
  const lonRadius = radiusM / metersPerDegreeLon;
  const bounds = {
    south: lat - latRadius,
    north: lat + latRadius,
    west: lon - lonRadius,
    east: lon + lonRadius,
  };
  const lastSegment = path.segments[path.segments.length - 1];
  const projections: Projection[] = [];
  let isApproaching = true;

  for (const segment of collectSegments(path.segmentTree, bounds, [])) {
    const { start, end } = segment;
    const startX = (start[1] - lon) * metersPerDegreeLon;
    const startY = (start[0] - lat) * METERS_PER_DEGREE_LAT;
    const deltaX = (end[1] - start[1]) * metersPerDegreeLon;
    const deltaY = (end[0] - start[0]) * METERS_PER_DEGREE_LAT;
    const lineRatio = -(startX * deltaX + startY * deltaY) / (deltaX * deltaX + deltaY * deltaY);
    const ratio = clampValue(lineRatio, 0, 1);

    // A vertex is a minimum only if the path approaches it and then recedes, or ends there.
    const isMinimum: boolean = ratio === 1 ? segment === lastSegment : ratio > 0 || isApproaching;
    isApproaching = ratio === 1;
    if (!isMinimum) continue;

    const offsetM = Math.sqrt((startX + ratio * deltaX) ** 2 + (startY + ratio * deltaY) ** 2);
    if (offsetM > radiusM) continue;
    const distanceAlongM = segment.startM + ratio * segment.lengthM;
    projections.push({ distanceAlongM, offsetM, bearing: segment.bearing });
  }
  return projections;
}

/** Returns the nearest position on the path between `fromM` and `toM`. Linear in that range. */
export function projectOntoPath(
  path: Path,
  point: LatLon,
  fromM = 0,
  toM = path.lengthM,
): Pick<Projection, 'distanceAlongM' | 'offsetM'> {
  const startM = clampValue(fromM, 0, path.lengthM);
  const section = createPath(slicePath(path, startM, toM));
  let nearest = { distanceAlongM: startM, offsetM: getDistanceM(point, getPointAt(path, startM)) };
  for (const { distanceAlongM, offsetM } of findProjections(section, point, Infinity)) {
    if (offsetM < nearest.offsetM) nearest = { distanceAlongM: startM + distanceAlongM, offsetM };
  }
  return nearest;
}
