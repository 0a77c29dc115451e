import { index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import {
  createAgencyForeignKey,
  createAgencyIdColumn,
  createAgencyKeyAndPolicy,
  createInsertionTimeColumn,
  instant,
} from '../database/columns.js';
import { shifts } from '../shifts/tables.js';

export const messages = pgTable(
  'messages',
  {
    agencyId: createAgencyIdColumn(),
    id: uuid().notNull(),
    shiftId: uuid().notNull(),
    /** The shift's driver, in both directions. */
    driverId: uuid().notNull(),
    direction: text({ enum: ['to_dispatch', 'from_dispatch'] }).notNull(),
    body: text().notNull(),
    sentAt: instant().notNull(),
    receivedAt: createInsertionTimeColumn(),
    readAt: instant(),
    /** Numbers the changes to one driver's messages, in commit order. */
    cursor: integer().notNull(),
  },
  (table) => [
    ...createAgencyKeyAndPolicy(table),
    createAgencyForeignKey('messages_shift_fk', [table.agencyId, table.shiftId], shifts),
    unique('messages_cursor_unique').on(table.agencyId, table.driverId, table.cursor),
    index('messages_shift_index').on(table.agencyId, table.shiftId),
    index('messages_received_index').on(table.agencyId, table.receivedAt),
  ],
);
