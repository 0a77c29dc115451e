import { ProblemError } from '../../http/problem.js';
import { findRoute } from '../findRoute.js';
import {
  createLine,
  getChordBearing,
  getDistanceM,
  type Line,
  type Point,
} from '../../geometry/line.js';
import type { RoadGraph, VehicleDimensions, Waypoint } from '../valhalla/roadGraph.js';
import { findAnchors, type Anchor } from './alignMatch.js';

const HEADING_DISTANCE_M = 5;
/** Stops this close along the street, such as two bays, need no route between them. */
const MIN_LEG_LENGTH_M = 15;

/**
 * Draws a shape for a trip that has none. A stop's nearest street is often a cross street, so the
 * stops are first matched as one trace, which picks each one's street and direction in context.
 */
export async function routeThroughStops(
  graph: RoadGraph,
  stops: Point[],
  vehicle: VehicleDimensions,
): Promise<Line> {
  const anchors = findAnchors(stops, await graph.matchPoints(stops, vehicle, 'strict'));
  const points: Point[] = [];
  let from = getDeparture(anchors[0]) ?? { point: stops[0]! };

  for (let index = 1; index < stops.length; index++) {
    const to = getArrival(anchors[index]) ?? { point: stops[index]! };
    if (getDistanceM(from.point, to.point) < MIN_LEG_LENGTH_M) continue;
    const labels = { from: `Stop ${index}`, to: `Stop ${index + 1}` };
    const { line } = await findRoute(graph, { from, to, vehicle, radiusM: 0 }, labels);
    points.push(...line.points);
    from = getDeparture(anchors[index]) ?? {
      point: line.points.at(-1)!,
      heading: getChordBearing(line, line.lengthM - HEADING_DISTANCE_M, line.lengthM),
    };
  }

  const shape = createLine(points);
  if (shape.lengthM === 0)
    throw new ProblemError(422, 'no_route', "The trip's stops are all at one place.");
  return shape;
}

function getArrival(anchor: Anchor | null | undefined): Waypoint | null {
  if (!anchor || anchor.distanceAlongM < HEADING_DISTANCE_M) return null;
  const { route, point, distanceAlongM } = anchor;
  return {
    point,
    heading: getChordBearing(route.line, distanceAlongM - HEADING_DISTANCE_M, distanceAlongM),
  };
}

function getDeparture(anchor: Anchor | null | undefined): Waypoint | null {
  if (!anchor || anchor.route.line.lengthM - anchor.distanceAlongM < HEADING_DISTANCE_M)
    return null;
  const { route, point, distanceAlongM } = anchor;
  return {
    point,
    heading: getChordBearing(route.line, distanceAlongM, distanceAlongM + HEADING_DISTANCE_M),
  };
}
