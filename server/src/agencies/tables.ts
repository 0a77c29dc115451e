import { jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createAgencyPolicy } from '../database/columns.js';
import type { FareType } from './schemas.js';

export const agencies = pgTable(
  'agencies',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Lower case; see `normalizeAgencyCode`. */
    code: text().notNull().unique(),
    name: text().notNull(),
    timezone: text().notNull(),
    units: text({ enum: ['metric', 'imperial'] }).notNull(),
    dispatchPhone: text(),
    fareTypes: jsonb().$type<FareType[]>().notNull(),
  },
  (table) => [createAgencyPolicy(table.id)],
);
