import type { PreparedRoute } from '@/services/tracking';
import {
  createPath,
  getBearingAt,
  findProjections,
  offsetPoint,
  getPointAt,
  slicePath,
  toLatLon,
  type LatLon,
} from '@/utils/geometry';

import { getBendDegrees, MIN_TURN_DEGREES, type Bus, type Excursion } from './busMotion';

/** Resolves to the streets between two points, or null where the agency has no map or no route. */
export type FindStreets = (query: {
  from: LatLon;
  to: LatLon;
  heading: number;
  toHeading?: number;
}) => Promise<LatLon[] | null>;

const SCAN_STEP_M = 10;
const MIN_BRANCH_DISTANCE_M = 30;
const REJOIN_BEFORE_STOP_M = 50;
const BYPASS_CLEARANCE_M = 60;
/** Past the app's 100 m off-route threshold, with a margin. */
const OFF_ROUTE_DISTANCE_M = 140;
const WAYPOINT_DISTANCES_M = [250, 450];

export function getPointToward(origin: LatLon, bearing: number, distanceM: number): LatLon {
  const radians = (bearing * Math.PI) / 180;
  return offsetPoint(origin, distanceM * Math.sin(radians), distanceM * Math.cos(radians));
}

export function isOffRoute(route: PreparedRoute, point: LatLon): boolean {
  return findProjections(route.path, point, OFF_ROUTE_DISTANCE_M).length === 0;
}

interface ExcursionPlan {
  /** Where the bus leaves the line. */
  branchM: number;
  /** Directions of the waypoint from the branch point, relative to the bus, in preferred order. */
  waypointAngles: number[];
  bypassedStopCount: number;
  followsGuidance: boolean;
}

async function buildExcursion(
  route: PreparedRoute,
  { branchM, waypointAngles, bypassedStopCount, followsGuidance }: ExcursionPlan,
  findStreets: FindStreets,
): Promise<Excursion> {
  const { path, stops } = route;
  const fromStopIndex = stops.findLastIndex((stop) => stop.distanceAlongM <= branchM);
  const toStopIndex = fromStopIndex + 1 + bypassedStopCount;
  const toStop = stops[toStopIndex];
  if (!toStop) throw new Error('The bus is too close to the end of the trip.');

  const branchPoint = getPointAt(path, branchM);
  const heading = getBearingAt(path, branchM);
  const rejoinM = Math.max(branchM, toStop.distanceAlongM - REJOIN_BEFORE_STOP_M);
  const waypoints = waypointAngles
    .flatMap((angle) =>
      WAYPOINT_DISTANCES_M.map((distanceM) =>
        getPointToward(branchPoint, heading + angle, distanceM),
      ),
    )
    .filter((waypoint) => isOffRoute(route, waypoint));
  if (waypoints.length === 0) throw new Error('The line surrounds the bus here. Try further on.');

  async function findStreetsVia(waypoint: LatLon): Promise<LatLon[] | null> {
    const outbound = await findStreets({ from: branchPoint, to: waypoint, heading });
    const turningPoint = outbound?.at(-1);
    if (!outbound || !turningPoint || !isOffRoute(route, turningPoint)) return null;
    const outboundPath = createPath(outbound);
    const inbound = await findStreets({
      from: turningPoint,
      to: getPointAt(path, rejoinM),
      heading: getBearingAt(outboundPath, outboundPath.lengthM),
      toHeading: getBearingAt(path, rejoinM),
    });
    return inbound && [...outbound, ...inbound];
  }

  const bypassedStops = stops.slice(fromStopIndex + 1, toStopIndex).map(toLatLon);
  const isClearOfBypassedStops = (points: LatLon[]) =>
    bypassedStops.every(
      (stop) => findProjections(createPath(points), stop, BYPASS_CLEARANCE_M).length === 0,
    );
  const candidates = (await Promise.all(waypoints.map(findStreetsVia))).filter(
    (points) => points !== null,
  );
  const offRoutePoints = candidates.find(isClearOfBypassedStops) ?? candidates[0];

  const points = [
    ...slicePath(path, stops[fromStopIndex]!.distanceAlongM, branchM),
    // Without a map the bus drives straight to the waypoint and back.
    ...(offRoutePoints ?? waypoints.slice(0, 1)),
    ...slicePath(path, rejoinM, toStop.distanceAlongM),
  ];
  return { fromStopIndex, toStopIndex, points, followsGuidance };
}

function getEarliestBranchM({ stops }: PreparedRoute, bus: Bus): number {
  return stops[bus.lastStopIndex]!.distanceAlongM + bus.distanceFromStopM + MIN_BRANCH_DISTANCE_M;
}

/** The bus goes the wrong way at the line's next turn, then follows the app's reroute. */
export function planMissedTurn(route: PreparedRoute, bus: Bus, findStreets: FindStreets) {
  let branchM = getEarliestBranchM(route, bus);
  while (
    branchM < route.path.lengthM &&
    getBendDegrees(route.path, branchM, branchM + 3 * SCAN_STEP_M) < MIN_TURN_DEGREES
  ) {
    branchM += SCAN_STEP_M;
  }
  return buildExcursion(
    route,
    { branchM, waypointAngles: [0, 45, -45, 90, -90], bypassedStopCount: 0, followsGuidance: true },
    findStreets,
  );
}

/** The bus ignores the app, bypasses the next stop on side streets and rejoins before the one after. */
export function planDetour(route: PreparedRoute, bus: Bus, findStreets: FindStreets) {
  const branchM = getEarliestBranchM(route, bus);
  return buildExcursion(
    route,
    {
      branchM,
      waypointAngles: [50, -50, 90, -90, 20, -20],
      bypassedStopCount: 1,
      followsGuidance: false,
    },
    findStreets,
  );
}
