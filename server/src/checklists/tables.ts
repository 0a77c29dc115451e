import { boolean, integer, pgTable, unique, uuid, varchar } from 'drizzle-orm/pg-core';
import {
  createAgencyForeignKey,
  createAgencyIdColumn,
  createAgencyKeyAndPolicy,
} from '../database/columns.js';
import { vehicleTypes } from '../vehicles/tables.js';

export const MAX_CHECKLIST_LABEL_LENGTH = 300;
export const MAX_CHECKLIST_ITEM_COUNT = 300;

/** Inspections copy an item's label and criticality, so items can be replaced at any time. */
export const checklistItems = pgTable(
  'checklist_items',
  {
    agencyId: createAgencyIdColumn(),
    id: uuid().notNull().defaultRandom(),
    vehicleTypeId: uuid().notNull(),
    label: varchar({ length: MAX_CHECKLIST_LABEL_LENGTH }).notNull(),
    critical: boolean().notNull(),
    order: integer().notNull(),
  },
  (table) => [
    ...createAgencyKeyAndPolicy(table),
    createAgencyForeignKey(
      'checklist_items_vehicle_type_fk',
      [table.agencyId, table.vehicleTypeId],
      vehicleTypes,
    ),
    unique('checklist_items_label_unique').on(table.agencyId, table.vehicleTypeId, table.label),
  ],
);
