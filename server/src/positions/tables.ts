import { doublePrecision, index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import {
  createAgencyForeignKey,
  createAgencyIdColumn,
  createAgencyPolicy,
  createInsertionTimeColumn,
  instant,
} from '../database/columns.js';
import { shifts } from '../shifts/tables.js';

function createSampleColumns() {
  return {
    agencyId: createAgencyIdColumn(),
    shiftId: uuid().notNull(),
    /** Has no foreign key: a position may overtake its trip run. */
    tripRunId: uuid(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    speedMps: doublePrecision(),
    bearing: doublePrecision(),
    accuracyM: doublePrecision().notNull(),
    recordedAt: instant().notNull(),
    receivedAt: createInsertionTimeColumn(),
  };
}

/** The largest table. Its insert checks the shift once; a foreign key would check every row. */
export const positions = pgTable(
  'positions',
  { id: uuid().notNull(), ...createSampleColumns() },
  (table) => [
    primaryKey({ columns: [table.agencyId, table.shiftId, table.id] }),
    createAgencyPolicy(table.agencyId),
    // Finds old rows to delete, at almost no cost to inserts.
    index('positions_received_index').using('brin', table.receivedAt),
  ],
);

/** Each shift's newest position, so that the live view never reads the history. */
export const livePositions = pgTable(
  'live_positions',
  {
    ...createSampleColumns(),
    /** `recordedAt` on the server's clock. */
    positionAt: instant().notNull(),
    /** The server's clock minus the device's, when the sample was sent. */
    clockOffsetS: doublePrecision().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.agencyId, table.shiftId] }),
    createAgencyPolicy(table.agencyId),
    createAgencyForeignKey('live_positions_shift_fk', [table.agencyId, table.shiftId], shifts),
  ],
);
