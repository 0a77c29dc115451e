import { boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import {
  createAgencyForeignKey,
  createAgencyIdColumn,
  createAgencyKeyAndPolicy,
  createInsertionTimeColumn,
  instant,
} from '../database/columns.js';
import { shifts } from '../shifts/tables.js';
import { vehicles } from '../vehicles/tables.js';
import type { InspectionResult } from './schemas.js';

export const inspections = pgTable(
  'inspections',
  {
    agencyId: createAgencyIdColumn(),
    id: uuid().notNull(),
    shiftId: uuid().notNull(),
    vehicleId: uuid().notNull(),
    kind: text({ enum: ['pre', 'post'] }).notNull(),
    odometer: integer().notNull(),
    energyPct: integer().notNull(),
    results: jsonb().$type<InspectionResult[]>().notNull(),
    passed: boolean().notNull(),
    submittedAt: instant().notNull(),
    receivedAt: createInsertionTimeColumn(),
    /** The earlier of the two times, so that a fast device clock cannot stay the latest. */
    effectiveAt: instant().notNull(),
  },
  (table) => [
    ...createAgencyKeyAndPolicy(table),
    createAgencyForeignKey('inspections_shift_fk', [table.agencyId, table.shiftId], shifts),
    createAgencyForeignKey('inspections_vehicle_fk', [table.agencyId, table.vehicleId], vehicles),
    index('inspections_shift_index').on(table.agencyId, table.shiftId),
    index('inspections_vehicle_index').on(table.agencyId, table.vehicleId, table.effectiveAt),
    index('inspections_received_index').on(table.agencyId, table.receivedAt),
  ],
);
