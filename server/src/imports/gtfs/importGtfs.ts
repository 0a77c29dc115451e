import { sql } from 'drizzle-orm';
import type { Agency } from '../../agencies/schemas.js';
import type { Database, Transaction } from '../../database/database.js';
import { listBlocks } from '../../schedule/blockQueries.js';
import { getLocalDate } from '../../schedule/serviceDays.js';
import * as tables from '../../schedule/tables.js';
import { InputError } from '../inputError.js';
import { openGtfsArchive, type GtfsArchive } from './archive.js';
import { insertInBatches } from './createBatchInserter.js';
import {
  getServiceDateRange,
  listFeedWarnings,
  listTripWarnings,
  type GtfsSummary,
} from './summary.js';
import { readCalendars } from './readCalendars.js';
import { readRoutes } from './readRoutes.js';
import { readStops } from './readStops.js';
import { readStopTimes } from './readStopTimes.js';
import { readTimezone } from './readTimezone.js';
import { readTrips } from './readTrips.js';
import { storeShapes } from './storeShapes.js';
import { storeTrips } from './storeTrips.js';

type ProgressReporter = (message: string) => void;

const REPLACED_TABLES = [
  tables.routes,
  tables.calendars,
  tables.calendarExceptions,
  tables.shapes,
  tables.patterns,
  tables.trips,
  tables.blockServices,
];

/** Replaces the agency's schedule in one transaction. Readers see the old one until it commits. */
export async function importGtfs(
  database: Database,
  agency: Pick<Agency, 'id' | 'timezone'>,
  path: string,
  reportProgress: ProgressReporter = () => {},
): Promise<GtfsSummary> {
  const archive = await openGtfsArchive(path);
  const summary = await database
    .withAgency(agency.id, (transaction) => replaceSchedule(transaction, archive, reportProgress))
    .finally(archive.close);
  // Until autovacuum gets to it, the planner would go by the previous feed's statistics.
  await database.unscoped.execute(sql`analyze ${sql.join(REPLACED_TABLES, sql`, `)}`);
  return { ...summary, warnings: [...summary.warnings, ...listFeedWarnings(summary, agency)] };
}

async function replaceSchedule(
  transaction: Transaction,
  archive: GtfsArchive,
  reportProgress: ProgressReporter,
): Promise<GtfsSummary> {
  reportProgress('Reading routes, stops, calendars and trips');
  const timezone = await readTimezone(archive);
  const routes = await readRoutes(archive);
  const stops = await readStops(archive);
  const services = await readCalendars(archive);
  const trips = await readTrips(archive, routes);

  await clearSchedule(transaction, timezone);
  await insertInBatches(transaction, tables.routes, routes.values());
  await insertInBatches(transaction, tables.calendars, services.calendars);
  await insertInBatches(transaction, tables.calendarExceptions, services.exceptions);

  reportProgress('Reading shapes');
  const shapeIdsByGtfsId = await storeShapes(transaction, archive);

  reportProgress(`Reading the stop times of ${trips.size} trips`);
  const { storedTripIds, ...counts } = await storeTrips(
    transaction,
    readStopTimes(archive, trips, stops),
    shapeIdsByGtfsId,
    reportProgress,
  );
  if (storedTripIds.size === 0) {
    throw new InputError('stop_times.txt has no trip with two or more stops.');
  }

  const today = getLocalDate(Date.now(), timezone);
  const todayBlocks = await listBlocks(transaction, { date: today });
  return {
    timezone,
    routeCount: routes.size,
    stopCount: stops.size,
    shapeCount: shapeIdsByGtfsId.size,
    tripCount: storedTripIds.size,
    ...counts,
    ...getServiceDateRange(services),
    today: {
      date: today,
      blockCount: todayBlocks.length,
      tripCount: todayBlocks.reduce((sum, block) => sum + block.tripCount, 0),
    },
    warnings: listTripWarnings([...trips.values()], { storedTripIds, shapeIdsByGtfsId, services }),
  };
}

async function clearSchedule(transaction: Transaction, timezone: string) {
  // The row lock makes a second import for this agency wait until the first has committed.
  await transaction
    .insert(tables.feeds)
    .values({ timezone })
    .onConflictDoUpdate({
      target: tables.feeds.agencyId,
      set: { timezone, importedAt: sql`now()` },
    });
  for (const table of REPLACED_TABLES) await transaction.delete(table);
}
