import type { Route } from '../../schedule/schemas.js';
import { getText, requireText } from '../csv/cells.js';
import { readCsvRows } from '../csv/readCsvRows.js';
import type { GtfsArchive } from './archive.js';
import { addUniqueRecord } from './cells.js';

const COLUMNS = {
  required: ['route_id'],
  optional: ['route_short_name', 'route_long_name', 'route_color'],
};

/** GTFS defaults to white, which no map shows. Each of these has 4.5:1 contrast with white. */
const DEFAULT_COLORS = ['#0F766E', '#1D4ED8', '#7E22CE', '#B45309', '#BE185D', '#15803D'] as const;

export async function readRoutes(archive: GtfsArchive): Promise<Map<string, Route>> {
  const routes = new Map<string, Route>();
  for await (const row of readCsvRows(archive.requireFile('routes.txt'), COLUMNS)) {
    const id = requireText(row, 'route_id');
    const longName = getText(row, 'route_long_name');
    const shortName = getText(row, 'route_short_name') || longName || id;
    const hexDigits = /^#?([0-9a-f]{6})$/i.exec(getText(row, 'route_color'))?.[1];
    addUniqueRecord(routes, row, 'route_id', {
      id,
      shortName,
      longName: longName || shortName,
      color: hexDigits ? `#${hexDigits.toUpperCase()}` : getDefaultColor(id),
    });
  }
  return routes;
}

/** Depends on the ID alone, so that a route keeps its color from one feed to the next. */
function getDefaultColor(routeId: string): string {
  const byteSum = Buffer.from(routeId).reduce((sum, byte) => sum + byte, 0);
  return DEFAULT_COLORS[byteSum % DEFAULT_COLORS.length] ?? DEFAULT_COLORS[0];
}
