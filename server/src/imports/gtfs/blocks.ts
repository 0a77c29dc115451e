import type { Block } from '../../schedule/schemas.js';
import type { blockServices } from '../../schedule/tables.js';
import { InputError } from '../inputError.js';
import type { GtfsTrip } from './readTrips.js';

export type BlockService = typeof blockServices.$inferInsert;

const ROUTE_BLOCK_PREFIX = 'route:';
/** "Route 4" and "Route T11A" read well; "Route Baby Bullet" does not. */
const MAX_ROUTE_NUMBER_LENGTH = 6;

/** Trips with no block_id form one block per route. */
export function getTripBlock({ blockId, route }: GtfsTrip): Pick<Block, 'id' | 'name' | 'kind'> {
  if (blockId === `${ROUTE_BLOCK_PREFIX}${route.id}`) {
    throw new InputError(`trips.txt: the block_id "${blockId}" is reserved for the route's block.`);
  }
  if (blockId) return { id: blockId, name: `Block ${blockId}`, kind: 'vehicle' };

  const isRouteNumber = route.shortName.length <= MAX_ROUTE_NUMBER_LENGTH;
  const name = isRouteNumber ? `Route ${route.shortName}` : route.shortName;
  return { id: `${ROUTE_BLOCK_PREFIX}${route.id}`, name, kind: 'route' };
}

/** Adds one departure to the totals of its block and service. */
export function addToBlockService(
  totals: Map<string, BlockService>,
  trip: GtfsTrip,
  { startS, endS }: { startS: number; endS: number },
): void {
  const { id: blockId, name, kind } = getTripBlock(trip);
  const key = JSON.stringify([blockId, trip.serviceId]);
  const previous = totals.get(key) ?? { startS, endS, tripCount: 0 };
  totals.set(key, {
    blockId,
    serviceId: trip.serviceId,
    name,
    kind,
    startS: Math.min(previous.startS, startS),
    endS: Math.max(previous.endS, endS),
    tripCount: previous.tripCount + 1,
  });
}
