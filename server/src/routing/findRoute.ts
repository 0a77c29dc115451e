import { ProblemError } from '../http/problem.js';
import { findFirstPassM, getBearing, getChordBearing, getDistanceM, getPointAt } from './line.js';
import type { Line, Point } from './line.js';
import { isUTurn, type StreetRoute } from './streetRoute.js';
import { SEARCH_CUTOFF_M } from './valhalla/roadGraph.js';
import type {
  DimensionLimit,
  RoadGraph,
  RouteQuery,
  VehicleDimensions,
  Waypoint,
} from './valhalla/roadGraph.js';

export interface RerouteRequest {
  from: Waypoint;
  to: Waypoint;
  vehicle: VehicleDimensions;
}

type SearchResult =
  | { status: 'found'; route: StreetRoute }
  | { status: 'limit_exceeded'; limit: DimensionLimit }
  | { status: 'outside_map' | 'no_route' };

/** Covers GPS error and a stop's distance from the center line. */
const SNAP_RADIUS_M = 25;
const MAX_U_TURN_RETRY_COUNT = 3;
/** A longer detour than this is worse than the U-turn that it avoids. */
const MAX_U_TURN_DETOUR_M = 2000;
/** How far past a U-turn's start the street to exclude is looked up. */
const U_TURN_EXIT_OFFSET_M = 3;
/** How far from a waypoint, along the route, the street to check for limits is looked up. */
const LIMIT_PROBE_OFFSET_M = 1;
/** The line between a stop's neighbors gives only a rough direction of travel. */
const STOP_HEADING_TOLERANCE_DEGREES = 80;

const LIMIT_LABELS: Record<keyof VehicleDimensions, { name: string; unit: string }> = {
  heightM: { name: 'height', unit: 'm' },
  widthM: { name: 'width', unit: 'm' },
  lengthM: { name: 'length', unit: 'm' },
  weightT: { name: 'weight', unit: 't' },
};

/** Finds the way back to a trip, without a U-turn if there is a reasonable one. */
export async function findReroute(
  graph: RoadGraph,
  { from, to, vehicle }: RerouteRequest,
): Promise<StreetRoute> {
  const query = { waypoints: [from, to], vehicle, radiusM: SNAP_RADIUS_M, excludedPoints: [] };
  const route = await requireRoute(graph, query, (index) =>
    index === 0 ? 'The start' : 'The destination',
  );
  return (await findRouteWithoutUTurn(graph, query, route)) ?? route;
}

/** Chooses a route for a trip that has no shape. */
export function findRouteThroughStops(
  graph: RoadGraph,
  stops: Point[],
  vehicle: VehicleDimensions,
): Promise<StreetRoute> {
  const waypoints = stops.map((point, index): Waypoint => {
    const previous = stops[index - 1] ?? point;
    const next = stops[index + 1] ?? point;
    const detourLengthM = getDistanceM(previous, point) + getDistanceM(point, next);
    const isTurnaround = getDistanceM(previous, next) <= detourLengthM / 2;
    if (isTurnaround) return { point };
    return {
      point,
      heading: getBearing(previous, next),
      headingToleranceDegrees: STOP_HEADING_TOLERANCE_DEGREES,
    };
  });
  const query = { waypoints, vehicle, radiusM: SNAP_RADIUS_M, excludedPoints: [] };
  return requireRoute(graph, query, (index) => `Stop ${index + 1}`);
}

async function requireRoute(
  graph: RoadGraph,
  query: RouteQuery,
  describeWaypoint: (index: number) => string,
): Promise<StreetRoute> {
  const result = await searchRoute(graph, query);
  switch (result.status) {
    case 'found':
      return result.route;
    case 'limit_exceeded': {
      const { dimension, maxValue } = result.limit;
      const { name, unit } = LIMIT_LABELS[dimension];
      const detail = `The route needs a street with a ${name} limit of ${maxValue} ${unit}, and the vehicle's ${name} is ${query.vehicle[dimension]} ${unit}.`;
      throw new ProblemError(422, 'no_route', detail);
    }
    case 'outside_map': {
      const index = (await graph.findLimits(query.waypoints)).indexOf(null);
      if (index === -1) break;
      const detail = `${describeWaypoint(index)} is more than ${SEARCH_CUTOFF_M} m from every street of the agency's map.`;
      throw new ProblemError(422, 'outside_map', detail);
    }
  }
  throw new ProblemError(
    422,
    'no_route',
    'No route that this vehicle may use connects the points.',
  );
}

/** Valhalla enforces no limit on the streets that waypoints snap to, so this checks them. */
async function searchRoute(graph: RoadGraph, query: RouteQuery): Promise<SearchResult> {
  const result = await graph.findRoute(query);
  if (result.status !== 'found') return result;

  const probes = createLimitProbes(result.route.line, result.snappedWaypoints);
  const limit = (await graph.findLimits(probes))
    .flatMap((limits) => limits ?? [])
    .find(({ dimension, maxValue }) => query.vehicle[dimension] > maxValue);
  if (!limit) return result;
  // The limited street may only be near the waypoint; the nearest street is then another one.
  if (query.radiusM > 0) return searchRoute(graph, { ...query, radiusM: 0 });
  return { status: 'limit_exceeded', limit };
}

/** Points just inside both ends of `line` and on both sides of each intermediate waypoint. */
function createLimitProbes(line: Line, snappedWaypoints: Point[]): Waypoint[] {
  const distancesM = [LIMIT_PROBE_OFFSET_M, line.lengthM - LIMIT_PROBE_OFFSET_M];
  let waypointM = 0;
  for (const point of snappedWaypoints) {
    waypointM = findFirstPassM(line, point, waypointM, LIMIT_PROBE_OFFSET_M) ?? waypointM;
    distancesM.push(waypointM - LIMIT_PROBE_OFFSET_M, waypointM + LIMIT_PROBE_OFFSET_M);
  }
  return distancesM.map((distanceM) => ({
    point: getPointAt(line, distanceM),
    heading: getChordBearing(
      line,
      distanceM - LIMIT_PROBE_OFFSET_M,
      distanceM + LIMIT_PROBE_OFFSET_M,
    ),
  }));
}

/** Valhalla has no option against U-turns, so each one found is blocked and the search repeated. */
async function findRouteWithoutUTurn(
  graph: RoadGraph,
  query: RouteQuery,
  shortestRoute: StreetRoute,
): Promise<StreetRoute | null> {
  const excludedPoints: Point[] = [];
  let route = shortestRoute;
  for (let uTurn = route.turns.find(isUTurn); uTurn; uTurn = route.turns.find(isUTurn)) {
    if (excludedPoints.length === MAX_U_TURN_RETRY_COUNT) return null;
    excludedPoints.push(getPointAt(route.line, uTurn.distanceAlongM + U_TURN_EXIT_OFFSET_M));
    const result = await searchRoute(graph, { ...query, excludedPoints });
    if (result.status !== 'found') return null;
    route = result.route;
    if (route.line.lengthM > shortestRoute.line.lengthM + MAX_U_TURN_DETOUR_M) return null;
  }
  return route;
}
