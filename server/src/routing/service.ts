import pLimit, { type LimitFunction } from 'p-limit';
import type { Logger } from 'pino';
import { ProblemError } from '../http/problem.js';
import { formatDirections } from './directions.js';
import { findReroute, type RerouteRequest } from './findRoute.js';
import { createGuidanceCache } from './guidance/cache.js';
import { matchShape } from './guidance/matchShape.js';
import { removeSpurs } from './guidance/removeSpurs.js';
import { routeThroughStops } from './guidance/routeThroughStops.js';
import { followShape, type GuidedRoute } from './guidance/stitchIntervals.js';
import { createLine, type Point } from '../geometry/line.js';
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

  async function getGuidance(
    agencyId: string,
    pattern: TripPattern,
    vehicle: VehicleDimensions,
  ): Promise<Guidance> {
    const shape = createLine(removeSpurs(pattern.shape));
    const hasShape = shape.lengthM > 0;
    const storedMap = await findMap(agencyId);
    if (hasShape && (!storedMap || !engine)) return formatGuidance(followShape(shape));

    const map = requireMap(storedMap);
    const stops = pattern.stops.map(({ lat, lon }): Point => [lat, lon]);
    // Patterns that differ only in their stops share the guidance of their shape.
    const input = hasShape ? { shape: shape.points, vehicle } : { stops, vehicle };
    return guidanceCache.getOrCreate(map, input, () =>
      enqueueJob(guidanceQueue, map, async (graph) => {
        const line = hasShape ? shape : await routeThroughStops(graph, stops, vehicle);
        return formatGuidance(await matchShape(graph, line, vehicle));
      }),
    );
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
