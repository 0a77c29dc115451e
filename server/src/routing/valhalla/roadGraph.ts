import type { Actor } from '@valhallajs/valhallajs';
import type { Point } from '../../geometry/line.js';
import type { StreetRoute } from '../streetRoute.js';
import { parseLocation, parseRoute, type OsrmLocation, type OsrmRoute } from './parseRoute.js';

export interface VehicleDimensions {
  heightM: number;
  widthM: number;
  lengthM: number;
  weightT: number;
}

export interface Waypoint {
  point: Point;
  /** The required direction of travel, in degrees clockwise from north. */
  heading?: number;
}

export interface RouteQuery {
  from: Waypoint;
  to: Waypoint;
  vehicle: VehicleDimensions;
  /** Every street within this distance of a waypoint is a candidate; 0 takes the nearest one. */
  radiusM: number;
  /** The streets at these points are not used. */
  excludedPoints: Point[];
}

export type RouteResult = { status: 'found'; route: StreetRoute } | { status: 'no_route' };

export type MatchMode = keyof typeof MATCH_COSTING_OPTIONS;

/** For each input point, where it was snapped to and on which route; null where it was not. */
export type SnappedPoints = ({ route: StreetRoute; point: Point } | null)[];

export interface DimensionLimit {
  dimension: keyof VehicleDimensions;
  maxValue: number;
}

export interface RoadGraph {
  findRoute(query: RouteQuery): Promise<RouteResult>;
  matchPoints(points: Point[], vehicle: VehicleDimensions, mode: MatchMode): Promise<SnappedPoints>;
  /** The limits of the street nearest to each waypoint; null for one that is outside the map. */
  findLimits(waypoints: Waypoint[]): Promise<(DimensionLimit[] | null)[]>;
}

/** A point farther than this from every street is outside the map. */
export const SEARCH_CUTOFF_M = 200;
const HEADING_TOLERANCE_DEGREES = 45;

/** Valhalla's codes for a point far from every street, unconnected points and a failed search. */
const NO_ROUTE_ERROR_CODES: unknown[] = [154, 170, 171, 172, 441, 442, 443, 444];

const RESTRICTION_DIMENSIONS: Record<string, keyof VehicleDimensions> = {
  max_height: 'heightM',
  max_width: 'widthM',
  max_length: 'lengthM',
  max_weight: 'weightT',
};

const MATCH_COSTING_OPTIONS = {
  strict: {},
  any_direction: { ignore_oneways: true, ignore_restrictions: true },
  any_access: { ignore_oneways: true, ignore_restrictions: true, ignore_access: true },
};

const DIRECTIONS_OPTIONS = {
  costing: 'bus',
  format: 'osrm',
  shape_format: 'geojson',
  turn_lanes: true,
  filters: { action: 'include', attributes: ['shape_attributes.speed_limit'] },
};

interface RouteResponse {
  routes: [OsrmRoute];
}

interface TraceResponse {
  matchings: OsrmRoute[];
  tracepoints: ({ matchings_index: number; location: OsrmLocation } | null)[];
}

type LocateResponse = {
  edges: { access_restrictions: { type: string; value: number; bus: boolean }[] }[] | null;
}[];

export function createRoadGraph(actor: Actor): RoadGraph {
  async function findRoute(query: RouteQuery): Promise<RouteResult> {
    try {
      const response = (await actor.route({
        ...DIRECTIONS_OPTIONS,
        costing_options: { bus: formatVehicle(query.vehicle) },
        locations: [query.from, query.to].map((waypoint) => ({
          ...formatWaypoint(waypoint),
          radius: query.radiusM,
        })),
        exclude_locations: query.excludedPoints.map((point) => ({
          ...formatWaypoint({ point }),
          node_snap_tolerance: 0,
          minimum_reachability: 0,
        })),
      })) as RouteResponse;
      return { status: 'found', route: parseRoute(response.routes[0]) };
    } catch (error) {
      if (!isNoRouteError(error)) throw error;
      return { status: 'no_route' };
    }
  }

  async function matchPoints(
    points: Point[],
    vehicle: VehicleDimensions,
    mode: MatchMode,
  ): Promise<SnappedPoints> {
    try {
      const { matchings, tracepoints } = (await actor.traceRoute({
        ...DIRECTIONS_OPTIONS,
        costing_options: { bus: { ...formatVehicle(vehicle), ...MATCH_COSTING_OPTIONS[mode] } },
        shape: points.map(([lat, lon]) => ({ lat, lon })),
        shape_match: 'map_snap',
      })) as TraceResponse;
      const routes = matchings.map(parseRoute);
      return tracepoints.map((tracepoint) => {
        const route = tracepoint && routes[tracepoint.matchings_index];
        return route ? { route, point: parseLocation(tracepoint.location) } : null;
      });
    } catch (error) {
      if (!isNoRouteError(error)) throw error;
      return points.map(() => null);
    }
  }

  async function findLimits(waypoints: Waypoint[]): Promise<(DimensionLimit[] | null)[]> {
    const response = (await actor.locate({
      costing: 'bus',
      verbose: true,
      locations: waypoints.map((waypoint) => ({
        ...formatWaypoint(waypoint),
        node_snap_tolerance: 0,
        minimum_reachability: 0,
      })),
    })) as LocateResponse;
    return response.map(({ edges }) => {
      if (!edges?.length) return null;
      return edges
        .flatMap((edge) => edge.access_restrictions)
        .flatMap(({ type, value, bus }) => {
          const dimension = RESTRICTION_DIMENSIONS[type];
          return dimension && bus ? [{ dimension, maxValue: value }] : [];
        });
    });
  }

  return { findRoute, matchPoints, findLimits };
}

function formatVehicle({ heightM, widthM, lengthM, weightT }: VehicleDimensions) {
  return { height: heightM, width: widthM, length: lengthM, weight: weightT };
}

function formatWaypoint({ point: [lat, lon], heading }: Waypoint) {
  const location = { lat, lon, search_cutoff: SEARCH_CUTOFF_M };
  if (heading === undefined) return location;
  return {
    ...location,
    heading: Math.round(heading) % 360,
    heading_tolerance: HEADING_TOLERANCE_DEGREES,
  };
}

function isNoRouteError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && NO_ROUTE_ERROR_CODES.includes(error.code);
}
