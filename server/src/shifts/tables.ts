import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../auth/tables.js';
import {
  createAgencyForeignKey,
  createAgencyIdColumn,
  createAgencyKeyAndPolicy,
  createInsertionTimeColumn,
  instant,
} from '../database/columns.js';
import { vehicles } from '../vehicles/tables.js';

export const shifts = pgTable(
  'shifts',
  {
    agencyId: createAgencyIdColumn(),
    id: uuid().notNull(),
    driverId: uuid().notNull(),
    vehicleId: uuid().notNull(),
    blockId: text(),
    startedAt: instant().notNull(),
    endedAt: instant(),
    status: text({ enum: ['pre_trip', 'active', 'post_trip', 'ended'] }).notNull(),
    revision: integer().notNull(),
    receivedAt: createInsertionTimeColumn(),
    /** Written by dispatch only, so that no upload can undo it. */
    closedAt: instant(),
  },
  (table) => [
    ...createAgencyKeyAndPolicy(table),
    createAgencyForeignKey('shifts_driver_fk', [table.agencyId, table.driverId], users),
    createAgencyForeignKey('shifts_vehicle_fk', [table.agencyId, table.vehicleId], vehicles),
    index('shifts_received_index').on(table.agencyId, table.receivedAt),
    index('shifts_driver_index').on(table.agencyId, table.driverId, table.receivedAt),
    index('shifts_open_index')
      .on(table.agencyId, table.vehicleId)
      .where(sql`status <> 'ended' and closed_at is null`),
  ],
);

/** Matches the predicate of `shifts_open_index`. */
export const isShiftOpen = sql<boolean>`(${shifts.status} <> 'ended' and ${shifts.closedAt} is null)`;
