import RBush, { type BBox } from 'rbush';

import type { Way } from './mainStreets';
import {
  findIntersection,
  getDistance,
  getDistanceBetweenSegments,
  getPairs,
  isInsideRing,
  type Point,
  type Segment,
} from './planarGeometry';

export interface Crossing {
  way: Way;
  point: Point;
}

export type WayIndex = ReturnType<typeof createWayIndex>;

const STREET_CLEARANCES_M: Record<string, number> = {
  trunk: 24,
  primary: 10,
  secondary: 9,
  tertiary: 8,
  residential: 6,
  service: 4,
};

/** Returns the distance from the way's line within which nothing may be built. */
export function getClearanceM({ tags }: Way): number {
  if (tags.highway) return STREET_CLEARANCES_M[tags.highway]!;
  if (tags.railway) return 12;
  return tags.building ? 0.8 : 4;
}

function getBounds(points: readonly Point[], marginM = 0): BBox {
  const xs = points.map(([x]) => x);
  const ys = points.map(([, y]) => y);
  return {
    minX: Math.min(...xs) - marginM,
    minY: Math.min(...ys) - marginM,
    maxX: Math.max(...xs) + marginM,
    maxY: Math.max(...ys) + marginM,
  };
}

/** A spatial index of everything on the map so far. */
export function createWayIndex(initialWays: Way[]) {
  const segments = new RBush<BBox & { way: Way; segment: Segment }>();
  const areas = new RBush<BBox & { way: Way }>();

  function addWay(way: Way): void {
    for (const segment of getPairs(way.points)) {
      segments.insert({ ...getBounds(segment, getClearanceM(way)), way, segment });
    }
    if (way.points[0] === way.points.at(-1)) areas.insert({ ...getBounds(way.points), way });
  }

  /** Returns the crossing that is nearest to the start of `probe`. */
  function findCrossing(probe: Segment): Crossing | undefined {
    return segments
      .search(getBounds(probe))
      .flatMap(({ way, segment }) => {
        const point = findIntersection(probe, segment);
        return point ? [{ way, point }] : [];
      })
      .sort((a, b) => getDistance(probe[0], a.point) - getDistance(probe[0], b.point))[0];
  }

  function isInsideArea(point: Point): boolean {
    return areas.search(getBounds([point])).some(({ way }) => isInsideRing(point, way.points));
  }

  /** True if `ring` keeps every way's clearance, and neither contains nor lies inside one. */
  function isVacant(ring: Point[]): boolean {
    const edges = getPairs(ring);
    const hasConflict = segments
      .search(getBounds(ring))
      .some(
        ({ way, segment }) =>
          isInsideRing(segment[0], ring) ||
          edges.some((edge) => getDistanceBetweenSegments(edge, segment) < getClearanceM(way)),
      );
    return !hasConflict && !isInsideArea(ring[0]!);
  }

  initialWays.forEach(addWay);
  return { addWay, findCrossing, isInsideArea, isVacant };
}
