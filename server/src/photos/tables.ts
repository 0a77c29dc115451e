import { pgTable, uuid } from 'drizzle-orm/pg-core';
import { users } from '../auth/tables.js';
import {
  bytea,
  createAgencyForeignKey,
  createAgencyIdColumn,
  createAgencyKeyAndPolicy,
  createInsertionTimeColumn,
} from '../database/columns.js';

/** Nothing references a photo by key: it may arrive before or after its report. */
export const photos = pgTable(
  'photos',
  {
    agencyId: createAgencyIdColumn(),
    id: uuid().notNull(),
    driverId: uuid().notNull(),
    jpeg: bytea().notNull(),
    receivedAt: createInsertionTimeColumn(),
  },
  (table) => [
    ...createAgencyKeyAndPolicy(table),
    createAgencyForeignKey('photos_driver_fk', [table.agencyId, table.driverId], users),
  ],
);
