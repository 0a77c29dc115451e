import { closeRing, getDistance, isInsideRing, type Point } from './planarGeometry';
import { DISTRICTS, TOWN_LIMIT, type District } from './townDescription';

const TOWN_RING = closeRing(TOWN_LIMIT);

/** Returns undefined outside the town. */
export function findDistrict(point: Point): District | undefined {
  if (!isInsideRing(point, TOWN_RING)) return undefined;
  return DISTRICTS.find(({ center, radiusM }) => getDistance(center, point) < radiusM);
}
