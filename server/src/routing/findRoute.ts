import { ProblemError } from '../http/problem.js';
import {
  getChordBearing,
  getPointAt,
  getTurnDegrees,
  type Line,
  type Point,
} from '../geometry/line.js';
import { simplifyTurns } from './simplifyTurns.js';
import { isUTurn, type StreetRoute, type Turn } from './streetRoute.js';
import {
  SEARCH_CUTOFF_M,
  type DimensionLimit,
  type RoadGraph,
  type RouteQuery,
  type RouteResult,
  type VehicleDimensions,
  type Waypoint,
} from './valhalla/roadGraph.js';

type RouteRequest = Omit<RouteQuery, 'excludedPoints'>;
export type RerouteRequest = Omit<RouteRequest, 'radiusM'>;

type SearchResult = RouteResult | { status: 'limit_exceeded'; limit: DimensionLimit };

/** Covers GPS error and a stop's distance from the center line. */
const REROUTE_SNAP_RADIUS_M = 25;
/** A vehicle that is off the streets may have to turn onto one, but never back. */
const MAX_HEADING_DEVIATION_DEGREES = 110;
/** A longer detour than this is worse than the U-turn that it avoids. */
const MAX_U_TURN_DETOUR_M = 2000;
/**
 * `offsetM` is how far past its start a U-turn is blocked. Blocking the way back also rules out the
 * next gap in the median. That fails if the destination is there; then the turn itself is blocked.
 */
const U_TURN_BLOCKS = [
  { offsetM: 45, maxCount: 2 },
  { offsetM: 3, maxCount: 1 },
];
/** How far inside each end of a route its street and direction are read. */
const PROBE_OFFSET_M = 1;

const LIMIT_LABELS: Record<keyof VehicleDimensions, { name: string; unit: string }> = {
  heightM: { name: 'height', unit: 'm' },
  widthM: { name: 'width', unit: 'm' },
  lengthM: { name: 'length', unit: 'm' },
  weightT: { name: 'weight', unit: 't' },
};

/** Finds the way to a stop for a vehicle that has left its trip. */
export async function findReroute(graph: RoadGraph, request: RerouteRequest): Promise<StreetRoute> {
  const labels = { from: 'The start', to: 'The destination' };
  const route = await findRoute(graph, { ...request, radiusM: REROUTE_SNAP_RADIUS_M }, labels);
  if (opposesHeading(getEnds(route.line).start, request.from)) {
    throw new ProblemError(422, 'no_route', 'No route starts in the direction of travel.');
  }
  return route;
}

/**
 * Finds a route that the vehicle fits, without a U-turn if there is a reasonable one. Throws a 422
 * that gives the reason if there is none; `labels` name the two ends in it.
 */
export async function findRoute(
  graph: RoadGraph,
  request: RouteRequest,
  labels: { from: string; to: string },
): Promise<StreetRoute> {
  const result = await searchRoute(graph, request);
  if (result.status === 'found') {
    if (!findUTurn(result.route)) return result.route;
    for (const block of U_TURN_BLOCKS) {
      const route = await findRouteWithoutUTurn(graph, request, result.route, block);
      if (route && !(await findExceededLimit(graph, route, request.vehicle))) return route;
    }
    return result.route;
  }

  if (result.status === 'limit_exceeded') {
    const { dimension, maxValue } = result.limit;
    const { name, unit } = LIMIT_LABELS[dimension];
    const detail = `The route starts or ends on a street with a ${name} limit of ${maxValue} ${unit}, and the vehicle's ${name} is ${request.vehicle[dimension]} ${unit}.`;
    throw new ProblemError(422, 'no_route', detail);
  }
  const [fromLimits, toLimits] = await graph.findLimits([request.from, request.to]);
  if (!fromLimits || !toLimits) {
    const detail = `${fromLimits ? labels.to : labels.from} is more than ${SEARCH_CUTOFF_M} m from every street of the agency's map.`;
    throw new ProblemError(422, 'outside_map', detail);
  }
  throw new ProblemError(
    422,
    'no_route',
    `${labels.to} cannot be reached on streets that this vehicle may use.`,
  );
}

async function searchRoute(graph: RoadGraph, request: RouteRequest): Promise<SearchResult> {
  const result = await graph.findRoute({ ...request, excludedPoints: [] });
  if (result.status !== 'found') return result;

  const limit = await findExceededLimit(graph, result.route, request.vehicle);
  if (!limit) return result;
  // The limited street may only be near the waypoint; the nearest street is then another one.
  if (request.radiusM > 0) return searchRoute(graph, { ...request, radiusM: 0 });
  return { status: 'limit_exceeded', limit };
}

/** Valhalla enforces no limit on a route's first and last street, so this checks them. */
async function findExceededLimit(
  graph: RoadGraph,
  route: StreetRoute,
  vehicle: VehicleDimensions,
): Promise<DimensionLimit | undefined> {
  const { start, end } = getEnds(route.line);
  return (await graph.findLimits([start, end]))
    .flatMap((limits) => limits ?? [])
    .find(({ dimension, maxValue }) => vehicle[dimension] > maxValue);
}

function findUTurn(route: StreetRoute): Turn | undefined {
  return simplifyTurns(route).find(isUTurn);
}

/** The headings tell an underpass from the street that crosses above it. */
function getEnds(line: Line): { start: Waypoint; end: Waypoint } {
  function getWaypointAt(distanceM: number): Waypoint {
    const heading = getChordBearing(line, distanceM - PROBE_OFFSET_M, distanceM + PROBE_OFFSET_M);
    return { point: getPointAt(line, distanceM), heading: line.lengthM > 0 ? heading : undefined };
  }
  return {
    start: getWaypointAt(PROBE_OFFSET_M),
    end: getWaypointAt(line.lengthM - PROBE_OFFSET_M),
  };
}

/** When no route has the requested headings, Valhalla silently ignores them. */
function opposesHeading(actual: Waypoint, requested: Waypoint): boolean {
  if (actual.heading === undefined || requested.heading === undefined) return false;
  return (
    Math.abs(getTurnDegrees(requested.heading, actual.heading)) > MAX_HEADING_DEVIATION_DEGREES
  );
}

/** Valhalla has no option against U-turns, so each one found is blocked and the search repeated. */
async function findRouteWithoutUTurn(
  graph: RoadGraph,
  request: RouteRequest,
  fastestRoute: StreetRoute,
  block: { offsetM: number; maxCount: number },
): Promise<StreetRoute | null> {
  const excludedPoints: Point[] = [];
  let route = fastestRoute;
  for (let uTurn = findUTurn(route); uTurn; uTurn = findUTurn(route)) {
    if (excludedPoints.length === block.maxCount) return null;
    excludedPoints.push(getPointAt(route.line, uTurn.distanceAlongM + block.offsetM));
    const result = await graph.findRoute({ ...request, excludedPoints });
    if (result.status !== 'found') return null;
    route = result.route;
    const { start, end } = getEnds(route.line);
    if (opposesHeading(start, request.from) || opposesHeading(end, request.to)) return null;
    if (route.line.lengthM > fastestRoute.line.lengthM + MAX_U_TURN_DETOUR_M) return null;
  }
  return route;
}
