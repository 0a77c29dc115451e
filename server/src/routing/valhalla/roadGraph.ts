import type { Actor } from '@valhallajs/valhallajs';
import type { Point } from '../line.js';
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
  headingToleranceDegrees?: number;
}

export interface RouteQuery {
  waypoints: Waypoint[];
  vehicle: VehicleDimensions;
  /** Every street within this distance of a waypoint is a candidate; 0 takes the nearest one. */
  radiusM: number;
  /** The streets at these points are not used. */
  excludedPoints: Point[];
}

export type RouteResult =
  | { status: 'found'; route: StreetRoute; snappedWaypoints: Point[] }
  | { status: 'outside_map' | 'no_route' };

export type MatchMode = keyof typeof MATCH_COSTING_OPTIONS;

/** For each input point, where it was snapped to and on which route; null where it was not. */
export type SnappedPoints = ({ route: StreetRoute; point: Point } | null)[];

export interface DimensionLimit {
  dimension: keyof VehicleDimensions;
  maxValue: number;
}

export interface RoadGraph {
  findRoute(query: RouteQuery): Promise<RouteResult>;
  matchPoints(points: Point[], mode: MatchMode): Promise<SnappedPoints>;
  /** The limits of the street nearest to each waypoint; null for one that is outside the map. */
  findLimits(waypoints: Waypoint[]): Promise<(DimensionLimit[] | null)[]>;
}

/** A point farther than this from every street is outside the map. */
export const SEARCH_CUTOFF_M = 200;
const DEFAULT_HEADING_TOLERANCE_DEGREES = 45;

/** Valhalla's codes for "distance exceeds the limit" and "no suitable edges near location". */
const OUTSIDE_MAP_ERROR_CODES = [154, 171];
/** Valhalla's codes for unconnected regions and for a failed path search or map match. */
const NO_PATH_ERROR_CODES = [170, 441, 442, 443, 444];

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
  routes: [OsrmRoute & { legs: [{ via_waypoints: { geometry_index: number }[] }] }];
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
    const { heightM, widthM, lengthM, weightT } = query.vehicle;
    try {
      const response = (await actor.route({
        ...DIRECTIONS_OPTIONS,
        costing_options: {
          bus: { height: heightM, width: widthM, length: lengthM, weight: weightT },
        },
        // Valhalla makes the first and last locations breaks, whatever their type.
        locations: query.waypoints.map((waypoint) => ({
          ...formatWaypoint(waypoint),
          type: 'through',
          radius: query.radiusM,
        })),
        exclude_locations: query.excludedPoints.map((point) => ({
          ...formatWaypoint({ point }),
          node_snap_tolerance: 0,
        })),
      })) as RouteResponse;
      const [route] = response.routes;
      const snappedWaypoints = route.legs[0].via_waypoints.map(({ geometry_index }) =>
        parseLocation(route.geometry.coordinates[geometry_index]!),
      );
      return { status: 'found', route: parseRoute(route), snappedWaypoints };
    } catch (error) {
      if (hasErrorCode(error, OUTSIDE_MAP_ERROR_CODES)) return { status: 'outside_map' };
      if (hasErrorCode(error, NO_PATH_ERROR_CODES)) return { status: 'no_route' };
      throw error;
    }
  }

  async function matchPoints(points: Point[], mode: MatchMode): Promise<SnappedPoints> {
    try {
      const { matchings, tracepoints } = (await actor.traceRoute({
        ...DIRECTIONS_OPTIONS,
        costing_options: { bus: MATCH_COSTING_OPTIONS[mode] },
        shape: points.map(([lat, lon]) => ({ lat, lon })),
        shape_match: 'map_snap',
      })) as TraceResponse;
      const routes = matchings.map(parseRoute);
      return tracepoints.map((tracepoint) => {
        const route = tracepoint && routes[tracepoint.matchings_index];
        return route ? { route, point: parseLocation(tracepoint.location) } : null;
      });
    } catch (error) {
      if (!hasErrorCode(error, [...OUTSIDE_MAP_ERROR_CODES, ...NO_PATH_ERROR_CODES])) throw error;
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

function formatWaypoint({ point: [lat, lon], heading, headingToleranceDegrees }: Waypoint) {
  const location = { lat, lon, search_cutoff: SEARCH_CUTOFF_M };
  if (heading === undefined) return location;
  return {
    ...location,
    heading: Math.round(heading) % 360,
    heading_tolerance: headingToleranceDegrees ?? DEFAULT_HEADING_TOLERANCE_DEGREES,
  };
}

function hasErrorCode(error: unknown, codes: number[]): boolean {
  return error instanceof Error && 'code' in error && codes.some((code) => code === error.code);
}
