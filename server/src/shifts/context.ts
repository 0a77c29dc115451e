import { eq } from 'drizzle-orm';
import { QueryBuilder } from 'drizzle-orm/pg-core';
import { users } from '../auth/tables.js';
import { vehicles } from '../vehicles/tables.js';
import { shifts } from './tables.js';

/** A subquery of each shift's driver and vehicle, to join on `shiftContexts.id`. */
export const shiftContexts = new QueryBuilder({ casing: 'snake_case' })
  .select({
    id: shifts.id,
    driverId: shifts.driverId,
    driverName: users.displayName,
    vehicleId: shifts.vehicleId,
    fleetNumber: vehicles.fleetNumber,
  })
  .from(shifts)
  .innerJoin(users, eq(users.id, shifts.driverId))
  .innerJoin(vehicles, eq(vehicles.id, shifts.vehicleId))
  .as('shift_contexts');

export const shiftContextColumns = {
  driverId: shiftContexts.driverId,
  driverName: shiftContexts.driverName,
  vehicleId: shiftContexts.vehicleId,
  fleetNumber: shiftContexts.fleetNumber,
};
