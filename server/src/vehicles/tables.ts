import { sql } from 'drizzle-orm';
import { doublePrecision, pgTable, text, unique, uuid, varchar } from 'drizzle-orm/pg-core';
import { agencies } from '../agencies/tables.js';
import {
  createAgencyForeignKey,
  createAgencyIdColumn,
  createAgencyKeyAndPolicy,
} from '../database/columns.js';

export const MAX_FLEET_NUMBER_LENGTH = 64;

export const vehicleTypes = pgTable(
  'vehicle_types',
  {
    agencyId: createAgencyIdColumn().references(() => agencies.id),
    id: uuid().notNull().defaultRandom(),
    name: text().notNull(),
    energyKind: text({ enum: ['fuel', 'electric'] }).notNull(),
    heightM: doublePrecision().notNull(),
    widthM: doublePrecision().notNull(),
    lengthM: doublePrecision().notNull(),
    weightT: doublePrecision().notNull(),
  },
  (table) => [
    ...createAgencyKeyAndPolicy(table),
    unique('vehicle_types_name_unique').on(table.agencyId, table.name),
  ],
);

export const vehicles = pgTable(
  'vehicles',
  {
    agencyId: createAgencyIdColumn(),
    id: uuid().notNull().defaultRandom(),
    fleetNumber: varchar({ length: MAX_FLEET_NUMBER_LENGTH }).notNull(),
    typeId: uuid().notNull(),
    status: text({ enum: ['in_service', 'out_of_service'] })
      .notNull()
      .default('in_service'),
  },
  (table) => [
    ...createAgencyKeyAndPolicy(table),
    createAgencyForeignKey('vehicles_type_fk', [table.agencyId, table.typeId], vehicleTypes),
    unique('vehicles_fleet_number_unique').on(table.agencyId, table.fleetNumber),
  ],
);

/** Sorts 9 before 10. */
export const fleetNumberOrder = sql`length(${vehicles.fleetNumber}), ${vehicles.fleetNumber}`;
