import { sql } from 'drizzle-orm';
import { doublePrecision, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import {
  createAgencyForeignKey,
  createAgencyIdColumn,
  createAgencyKeyAndPolicy,
  createInsertionTimeColumn,
  instant,
} from '../database/columns.js';
import { shifts } from '../shifts/tables.js';

/** Trip and stop IDs have no foreign keys here: history outlives a re-import of the schedule. */
export const tripRuns = pgTable(
  'trip_runs',
  {
    agencyId: createAgencyIdColumn(),
    id: uuid().notNull(),
    shiftId: uuid().notNull(),
    tripId: text(),
    routeShortName: text(),
    headsign: text(),
    startedAt: instant().notNull(),
    endedAt: instant(),
    status: text({ enum: ['not_started', 'running', 'completed', 'abandoned'] }).notNull(),
    revision: integer().notNull(),
    receivedAt: createInsertionTimeColumn(),
    // These two are kept up to date as events arrive, so that the live view reads no events.
    netBoardingCount: integer().notNull().default(0),
    deviationS: doublePrecision(),
  },
  (table) => [
    ...createAgencyKeyAndPolicy(table),
    createAgencyForeignKey('trip_runs_shift_fk', [table.agencyId, table.shiftId], shifts),
    index('trip_runs_shift_index').on(table.agencyId, table.shiftId, table.receivedAt),
  ],
);

export const stopEvents = pgTable(
  'stop_events',
  {
    agencyId: createAgencyIdColumn(),
    id: uuid().notNull(),
    tripRunId: uuid().notNull(),
    stopId: text().notNull(),
    seq: integer().notNull(),
    scheduledDepartureAt: instant().notNull(),
    arrivedAt: instant(),
    departedAt: instant(),
    revision: integer().notNull(),
    receivedAt: createInsertionTimeColumn(),
  },
  (table) => [
    ...createAgencyKeyAndPolicy(table),
    createAgencyForeignKey('stop_events_trip_run_fk', [table.agencyId, table.tripRunId], tripRuns),
    index('stop_events_trip_run_index').on(table.agencyId, table.tripRunId, table.seq),
  ],
);

export const countEvents = pgTable(
  'count_events',
  {
    agencyId: createAgencyIdColumn(),
    id: uuid().notNull(),
    tripRunId: uuid().notNull(),
    stopId: text(),
    seq: integer(),
    kind: text({ enum: ['board', 'alight', 'fare'] }).notNull(),
    fareCode: text(),
    delta: integer().$type<1 | -1>().notNull(),
    recordedAt: instant().notNull(),
    receivedAt: createInsertionTimeColumn(),
  },
  (table) => [
    ...createAgencyKeyAndPolicy(table),
    createAgencyForeignKey('count_events_trip_run_fk', [table.agencyId, table.tripRunId], tripRuns),
    index('count_events_trip_run_index').on(table.agencyId, table.tripRunId),
  ],
);

export const onBoardCount = sql<number>`greatest(0, ${tripRuns.netBoardingCount})`;
