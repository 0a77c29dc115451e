import type { Point } from '../../geometry/line.js';
import type { NodeIndex } from './nodeIndex.js';

/** An outer ring followed by its holes. */
type Polygon = Point[][];

/**
 * Builds polygons from ways, each a list of node IDs. A ring that the extract cuts is left out:
 * closing it with a straight line would draw water over streets.
 */
export function assemblePolygons(
  outerWays: number[][],
  innerWays: number[][],
  nodes: NodeIndex,
): Polygon[] {
  const holes = assembleRings(innerWays, nodes);
  return assembleRings(outerWays, nodes).map((ring) => [
    ring,
    ...holes.filter((hole) => containsPoint(ring, hole[0]!)),
  ]);
}

function assembleRings(ways: number[][], nodes: NodeIndex): Point[][] {
  const unusedWays = [...ways];
  const rings: Point[][] = [];
  for (let nodeIds = unusedWays.pop(); nodeIds; nodeIds = unusedWays.pop()) {
    const points = closeRing(nodeIds, unusedWays)?.map(nodes.findPoint);
    if (points?.every((point) => point !== null)) rings.push(points);
  }
  return rings;
}

/** Extends `firstWay` with ways that it removes from `unusedWays`; null if it does not close. */
function closeRing(firstWay: number[], unusedWays: number[][]): number[] | null {
  let ring = firstWay;
  while (ring[0] !== ring.at(-1)) {
    const endId = ring.at(-1);
    const index = unusedWays.findIndex((way) => way[0] === endId || way.at(-1) === endId);
    if (index === -1) return null;
    const way = unusedWays.splice(index, 1)[0]!;
    ring = ring.concat((way[0] === endId ? way : way.toReversed()).slice(1));
  }
  return ring.length > 3 ? ring : null;
}

/** Ray casting. */
function containsPoint(ring: Point[], [lat, lon]: Point): boolean {
  let isInside = false;
  for (let index = 1; index < ring.length; index++) {
    const [startLat, startLon] = ring[index - 1]!;
    const [endLat, endLon] = ring[index]!;
    if (startLat > lat === endLat > lat) continue;
    const crossingLon = startLon + ((lat - startLat) / (endLat - startLat)) * (endLon - startLon);
    if (lon < crossingLon) isInside = !isInside;
  }
  return isInside;
}
