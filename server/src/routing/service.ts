import pLimit, { type LimitFunction } from 'p-limit';
import type { Logger } from 'pino';
import { ProblemError } from '../http/problem.js';
import { formatDirections } from './directions.js';
import { findReroute, findRouteThroughStops, type RerouteRequest } from './findRoute.js';
import { createGuidanceCache } from './guidance/cache.js';
import { matchShape } from './guidance/matchShape.js';
import { followShape, type GuidedRoute } from './guidance/stitchIntervals.js';
import { createLine, type Point } from './line.js';
import { findCurrentMap, type StoredMap } from './mapStore.js';
import type { Directions, Guidance } from './schemas.js';
import type { RoutingEngine } from './valhalla/engine.js';
import type { RoadGraph, VehicleDimensions } from './valhalla/roadGraph.js';

interface TripPattern {
  shape: Point[];
  stops: { lat: number; lon: number }[];
}

interface RoutingDependencies {
  dataDirectory: string;
  logger: Logger;
  loadEngine(): Promise<RoutingEngine>;
}

/** Beyond this many waiting jobs, a request would outlast the app's timeout. */
const MAX_QUEUE_LENGTH = 500;

export async function createRoutingService({
  dataDirectory,
  logger,
  loadEngine,
}: RoutingDependencies) {
  const engine = await loadEngine().catch((error: unknown) => {
    logger.warn({ error }, 'Routing is unavailable: @valhallajs/valhallajs failed to load');
    return null;
  });
  const guidanceCache = createGuidanceCache(logger);
  // Valhalla shares libuv's four threads with password hashing and file access, so it gets two.
  // With one each, a depot that downloads guidance does not delay a reroute.
  const rerouteQueue = pLimit(1);
  const guidanceQueue = pLimit(1);

  function findMap(agencyId: string): Promise<StoredMap | null> {
    return findCurrentMap(dataDirectory, agencyId);
  }

  function requireMap(map: StoredMap | null): StoredMap {
    if (!map) throw createUnavailableError('No map has been imported for this agency.');
    return map;
  }

  function enqueueJob<Result>(
    queue: LimitFunction,
    map: StoredMap,
    runJob: (graph: RoadGraph) => Promise<Result>,
  ): Promise<Result> {
    if (!engine)
      throw createUnavailableError('The routing engine is not installed on this server.');
    if (queue.pendingCount >= MAX_QUEUE_LENGTH)
      throw createUnavailableError('The routing engine is busy.');
    return queue(() => runJob(engine.openGraph(map.graphDirectory)));
  }

  async function getDirections(agencyId: string, request: RerouteRequest): Promise<Directions> {
    const map = requireMap(await findMap(agencyId));
    const route = await enqueueJob(rerouteQueue, map, (graph) => findReroute(graph, request));
    return formatDirections(route, 'Arrive at the stop');
  }

  /** `vehicle` applies only to a pattern with no shape, for which a route has to be chosen. */
  async function getGuidance(
    agencyId: string,
    pattern: TripPattern,
    vehicle: VehicleDimensions,
  ): Promise<Guidance> {
    const shape = createLine(pattern.shape);
    const map = await findMap(agencyId);
    if (shape.lengthM === 0) return getStopGuidance(requireMap(map), pattern, vehicle);
    if (!map || !engine) return formatGuidance(followShape(shape));

    // Patterns that differ only in their stops share a shape.
    return guidanceCache.getOrCreate(map, pattern.shape, async () =>
      formatGuidance(await enqueueJob(guidanceQueue, map, (graph) => matchShape(graph, shape))),
    );
  }

  function getStopGuidance(map: StoredMap, pattern: TripPattern, vehicle: VehicleDimensions) {
    const stops = pattern.stops.map(({ lat, lon }): Point => [lat, lon]);
    return guidanceCache.getOrCreate(map, { stops, vehicle }, async () => {
      const route = await enqueueJob(guidanceQueue, map, (graph) =>
        findRouteThroughStops(graph, stops, vehicle),
      );
      return formatGuidance({ ...route, unmatchedLengthM: 0 });
    });
  }

  return { findMap, getDirections, getGuidance };
}

function formatGuidance(route: GuidedRoute): Guidance {
  return {
    ...formatDirections(route, 'Arrive at the end of the route'),
    unmatchedLengthM: Math.round(route.unmatchedLengthM),
  };
}

function createUnavailableError(detail: string): ProblemError {
  return new ProblemError(503, 'routing_unavailable', detail);
}
