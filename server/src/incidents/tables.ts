import { doublePrecision, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import {
  createAgencyForeignKey,
  createAgencyIdColumn,
  createAgencyKeyAndPolicy,
  createInsertionTimeColumn,
  instant,
} from '../database/columns.js';
import { shifts } from '../shifts/tables.js';

export const incidents = pgTable(
  'incidents',
  {
    agencyId: createAgencyIdColumn(),
    id: uuid().notNull(),
    shiftId: uuid().notNull(),
    type: text({
      enum: [
        'collision',
        'passenger_injury',
        'disturbance',
        'fare_dispute',
        'road_hazard',
        'other',
      ],
    }).notNull(),
    occurredAt: instant().notNull(),
    lat: doublePrecision(),
    lon: doublePrecision(),
    description: text().notNull(),
    photoIds: uuid().array().notNull(),
    receivedAt: createInsertionTimeColumn(),
  },
  (table) => [
    ...createAgencyKeyAndPolicy(table),
    createAgencyForeignKey('incidents_shift_fk', [table.agencyId, table.shiftId], shifts),
    index('incidents_shift_index').on(table.agencyId, table.shiftId),
    index('incidents_received_index').on(table.agencyId, table.receivedAt),
  ],
);
