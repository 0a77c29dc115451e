import { checklistItems } from '../checklists/tables.js';
import type { Transaction } from '../database/database.js';
import { vehicleTypes } from '../vehicles/tables.js';
import { STANDARD_CHECKLIST } from './defaults.js';

export type VehicleTypeFields = Omit<typeof vehicleTypes.$inferSelect, 'agencyId' | 'id'>;

/** Every type starts with the standard checklist, so that no vehicle goes out uninspected. */
export async function createVehicleType(transaction: Transaction, fields: VehicleTypeFields) {
  const id = crypto.randomUUID();
  await transaction.insert(vehicleTypes).values({ ...fields, id });
  await transaction
    .insert(checklistItems)
    .values(STANDARD_CHECKLIST.map((item, order) => ({ ...item, order, vehicleTypeId: id })));
  return id;
}
