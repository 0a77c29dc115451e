import type { Block, Route } from '../../schedule/schemas.js';
import type { blockServices } from '../../schedule/tables.js';
import { getText } from '../csv/cells.js';
import type { CsvRow } from '../csv/readCsvRows.js';
import { createCellError } from '../inputError.js';

export type TripBlock = Pick<Block, 'id' | 'name' | 'kind'>;
export type BlockService = typeof blockServices.$inferInsert;

const ROUTE_BLOCK_PREFIX = 'route:';
/** "Route 4" and "Route T11A" read well; "Route Baby Bullet" does not. */
const MAX_ROUTE_NUMBER_LENGTH = 6;

/** Returns a function that gives a trips.txt row's block: its block_id, or else its route's own. */
export function createBlockReader(routes: Map<string, Route>) {
  const routesByShortName = new Map<string, Route[]>();
  for (const route of routes.values()) {
    const namesakes = routesByShortName.get(route.shortName) ?? [];
    routesByShortName.set(route.shortName, [...namesakes, route]);
  }

  return function readBlock(row: CsvRow, route: Route): TripBlock {
    const blockId = getText(row, 'block_id');
    if (blockId.startsWith(ROUTE_BLOCK_PREFIX)) {
      throw createCellError(row, 'block_id', `the prefix "${ROUTE_BLOCK_PREFIX}" is reserved.`);
    }
    if (blockId) return { id: blockId, name: `Block ${blockId}`, kind: 'vehicle' };

    const name = formatRouteName(route, routesByShortName.get(route.shortName) ?? []);
    return { id: `${ROUTE_BLOCK_PREFIX}${route.id}`, name, kind: 'route' };
  };
}

/** Drivers choose a block by name, so routes that share a short name get a suffix. */
function formatRouteName({ id, shortName, longName }: Route, namesakes: Route[]): string {
  const name = shortName.length <= MAX_ROUTE_NUMBER_LENGTH ? `Route ${shortName}` : shortName;
  if (namesakes.length === 1) return name;
  const isLongNameShared = namesakes.some(
    (namesake) => namesake.id !== id && namesake.longName === longName,
  );
  return `${name} (${isLongNameShared ? id : longName})`;
}

/** Adds one departure to the totals of its block and service. */
export function addToBlockService(
  totals: Map<string, BlockService>,
  { block, serviceId }: { block: TripBlock; serviceId: string },
  { startS, endS }: { startS: number; endS: number },
): void {
  const key = JSON.stringify([block.id, serviceId]);
  const previous = totals.get(key) ?? { startS, endS, tripCount: 0 };
  totals.set(key, {
    blockId: block.id,
    serviceId,
    name: block.name,
    kind: block.kind,
    startS: Math.min(previous.startS, startS),
    endS: Math.max(previous.endS, endS),
    tripCount: previous.tripCount + 1,
  });
}
