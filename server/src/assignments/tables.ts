import { date, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { users } from '../auth/tables.js';
import {
  createAgencyForeignKey,
  createAgencyIdColumn,
  createAgencyKeyAndPolicy,
  createInsertionTimeColumn,
} from '../database/columns.js';

export const assignments = pgTable(
  'assignments',
  {
    agencyId: createAgencyIdColumn(),
    id: uuid().notNull().defaultRandom(),
    driverId: uuid().notNull(),
    /** Has no foreign key: an assignment outlives a re-import of the schedule. */
    blockId: text().notNull(),
    serviceDate: date().notNull(),
    createdAt: createInsertionTimeColumn(),
  },
  (table) => [
    ...createAgencyKeyAndPolicy(table),
    createAgencyForeignKey('assignments_driver_fk', [table.agencyId, table.driverId], users),
    unique('assignments_unique').on(
      table.agencyId,
      table.driverId,
      table.serviceDate,
      table.blockId,
    ),
  ],
);
