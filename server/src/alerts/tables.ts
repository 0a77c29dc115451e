import { sql } from 'drizzle-orm';
import { doublePrecision, index, pgTable, uuid } from 'drizzle-orm/pg-core';
import {
  createAgencyForeignKey,
  createAgencyIdColumn,
  createAgencyKeyAndPolicy,
  createInsertionTimeColumn,
  instant,
} from '../database/columns.js';
import { shifts } from '../shifts/tables.js';

export const alerts = pgTable(
  'alerts',
  {
    agencyId: createAgencyIdColumn(),
    id: uuid().notNull(),
    shiftId: uuid().notNull(),
    /** Has no foreign key: an alert may overtake its trip run. */
    tripRunId: uuid(),
    lat: doublePrecision(),
    lon: doublePrecision(),
    accuracyM: doublePrecision(),
    positionAt: instant(),
    raisedAt: instant().notNull(),
    cancelledAt: instant(),
    receivedAt: createInsertionTimeColumn(),
    // Written by dispatch only, so that no upload can undo them.
    acknowledgedAt: instant(),
    resolvedAt: instant(),
  },
  (table) => [
    ...createAgencyKeyAndPolicy(table),
    createAgencyForeignKey('alerts_shift_fk', [table.agencyId, table.shiftId], shifts),
    index('alerts_shift_index').on(table.agencyId, table.shiftId),
    index('alerts_received_index').on(table.agencyId, table.receivedAt),
  ],
);

export const isAlertOpen = sql`(${alerts.cancelledAt} is null and ${alerts.resolvedAt} is null)`;
