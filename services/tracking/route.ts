import {
  createPath,
  findProjections,
  getBearing,
  getBearingAt,
  getPointAt,
  getTurnDegrees,
  projectOntoPath,
  toLatLon,
  type LatLon,
  type Path,
  type Projection,
} from '@/utils/geometry';

import { isOffShape, locateStopZone, type StopZone } from './stopZone';

export interface RouteStop {
  seq: number;
  stopId: string;
  lat: number;
  lon: number;
  /** Scheduled departure. The first stop's enables the layover rule. */
  departureMs?: number;
}

export interface PreparedStop extends RouteStop, StopZone {
  /** Never decreases from one stop to the next. */
  distanceAlongM: number;
  /** Distance between the stop and the path at `distanceAlongM`. */
  offsetM: number;
}

export interface PreparedRoute {
  /** The shape or, without one, straight lines through the stops. */
  path: Path;
  hasShape: boolean;
  stops: PreparedStop[];
}

/** A linked list of projections, one per stop, from the latest stop back to the first. */
interface Assignment {
  /** Null if no projection of the stop fits the stop order. */
  projection: Projection | null;
  previous: Assignment | null;
  /** Distance along the path of the latest assigned stop. */
  reachedM: number;
  costM: number;
}

const SEARCH_RADIUS_M = 100;
const UNASSIGNED_COST_M = 150;
/** Decides between two passes that share a street's center line. */
const WRONG_SIDE_COST_M = 1;
/** Consecutive stops at one location are more likely two passes than one. */
const COINCIDENT_COST_M = 15;
const MIN_STOP_SPACING_M = 5;
/** Makes the earlier pass win a tie, whatever the rounding error. */
const COST_PER_METER_ALONG = 1e-6;
const MAX_ASSIGNMENT_COUNT = 12;

export function prepareRoute(trip: {
  shape: readonly LatLon[];
  stops: readonly RouteStop[];
}): PreparedRoute {
  const path = createPath(trip.shape);
  if (path.lengthM > 0) {
    const projections = assignProjections(path, trip.stops.map(toLatLon));
    return { path, hasShape: true, stops: locateStops(path, trip.stops, projections) };
  }

  const stopPath = createPath(trip.stops.map(toLatLon));
  const positions = stopPath.pointDistancesM.map((distanceAlongM) => ({
    distanceAlongM,
    offsetM: 0,
  }));
  return { path: stopPath, hasShape: false, stops: locateStops(stopPath, trip.stops, positions) };
}

/** The direction in which the trip serves `stop`. Null if the shape does not pass the stop. */
export function getStopHeading(route: PreparedRoute, stop: PreparedStop): number | null {
  if (!route.hasShape || isOffShape(stop)) return null;
  return getBearingAt(route.path, stop.distanceAlongM);
}

/** A stop whose element of `positions` is null is projected between its neighbors. */
function locateStops(
  path: Path,
  stops: readonly RouteStop[],
  positions: (Pick<Projection, 'distanceAlongM' | 'offsetM'> | null)[],
): PreparedStop[] {
  let previousM = -Infinity;
  return stops.map((stop, index) => {
    const point = toLatLon(stop);
    const position =
      positions[index] ??
      projectOntoPath(path, point, previousM, positions.slice(index).find(Boolean)?.distanceAlongM);
    const zone = locateStopZone(path, point, position, previousM);
    previousM = position.distanceAlongM;
    return { ...stop, ...zone, distanceAlongM: position.distanceAlongM, offsetM: position.offsetM };
  });
}

/** Beam search for the projections that keep the stop order at the least total offset. */
function assignProjections(path: Path, points: LatLon[]): (Projection | null)[] {
  const optionsByStop = points.map((point) =>
    findProjections(path, point, SEARCH_RADIUS_M).map((projection) => ({
      projection,
      side: getSide(path, projection, point),
    })),
  );
  // Most stops are on the curb side, whichever side the country drives on.
  const sideSum = optionsByStop.flat().reduce((sum, option) => sum + option.side, 0);
  const curbSide = sideSum < 0 ? -1 : 1;

  let assignments: Assignment[] = [
    { projection: null, previous: null, reachedM: -Infinity, costM: 0 },
  ];
  for (const options of optionsByStop) {
    const extended: Assignment[] = assignments.map((previous) => ({
      projection: null,
      previous,
      reachedM: previous.reachedM,
      costM: previous.costM + UNASSIGNED_COST_M,
    }));
    for (const { projection, side } of options) {
      const sideCostM = side === -curbSide ? WRONG_SIDE_COST_M : 0;
      const assignment = extendCheapestAssignment(assignments, projection, sideCostM);
      if (assignment) extended.push(assignment);
    }
    assignments = extended.sort((a, b) => a.costM - b.costM).slice(0, MAX_ASSIGNMENT_COUNT);
  }

  const projections: (Projection | null)[] = [];
  for (let link = assignments[0]; link?.previous; link = link.previous) {
    projections.push(link.projection);
  }
  return projections.reverse();
}

function extendCheapestAssignment(
  assignments: Assignment[],
  projection: Projection,
  sideCostM: number,
): Assignment | null {
  const reachedM = projection.distanceAlongM;
  const ownCostM = projection.offsetM + sideCostM + reachedM * COST_PER_METER_ALONG;
  let cheapest: Assignment | null = null;
  for (const previous of assignments) {
    const spacingM = reachedM - previous.reachedM;
    if (spacingM < 0) continue;
    const spacingCostM = spacingM < MIN_STOP_SPACING_M ? COINCIDENT_COST_M : 0;
    const costM = previous.costM + ownCostM + spacingCostM;
    if (!cheapest || costM < cheapest.costM) cheapest = { projection, previous, reachedM, costM };
  }
  return cheapest;
}

/** Returns 1 if `point` is right of the path, -1 if left, and 0 if within a meter of it. */
function getSide(path: Path, projection: Projection, point: LatLon): number {
  if (projection.offsetM < 1) return 0;
  const bearingToPoint = getBearing(getPointAt(path, projection.distanceAlongM), point);
  return Math.sign(getTurnDegrees(projection.bearing, bearingToPoint));
}
