import { and, desc, eq, exists, getTableColumns, ne, sql } from 'drizzle-orm';
import type { Transaction } from '../database/database.js';
import { requireFound } from '../http/problem.js';
import { inspections } from '../inspections/tables.js';
import { publishToAllDrivers, publishToDispatchers } from '../realtime/notifications.js';
import { isShiftOpen, shifts } from '../shifts/tables.js';
import type { Vehicle, VehicleState } from './schemas.js';
import { fleetNumberOrder, vehicles, vehicleTypes } from './tables.js';

export async function listVehicles(transaction: Transaction, userId: string): Promise<Vehicle[]> {
  const lastInspection = transaction
    .select({ odometer: inspections.odometer, results: inspections.results })
    .from(inspections)
    .where(eq(inspections.vehicleId, vehicles.id))
    .orderBy(desc(inspections.effectiveAt))
    .limit(1)
    .as('last_inspection');
  const otherOpenShifts = transaction
    .select({ id: shifts.id })
    .from(shifts)
    .where(and(eq(shifts.vehicleId, vehicles.id), isShiftOpen, ne(shifts.driverId, userId)));

  const rows = await transaction
    .select({
      ...getTableColumns(vehicles),
      typeName: vehicleTypes.name,
      energyKind: vehicleTypes.energyKind,
      isInUse: exists(otherOpenShifts).mapWith(Boolean),
      lastOdometer: lastInspection.odometer,
      lastResults: lastInspection.results,
    })
    .from(vehicles)
    .innerJoin(vehicleTypes, eq(vehicleTypes.id, vehicles.typeId))
    .leftJoinLateral(lastInspection, sql`true`)
    .orderBy(fleetNumberOrder);

  return rows.map(({ lastResults, ...vehicle }) => ({
    ...vehicle,
    defects: (lastResults ?? [])
      .filter(({ result }) => result === 'fail')
      .map(({ itemId, label, note, critical }) => ({ itemId, label, note, critical })),
  }));
}

export async function listOutOfServiceVehicleIds(transaction: Transaction): Promise<string[]> {
  const rows = await transaction
    .select({ id: vehicles.id })
    .from(vehicles)
    .where(eq(vehicles.status, 'out_of_service'));
  return rows.map(({ id }) => id);
}

export async function setVehicleStatus(
  transaction: Transaction,
  vehicleId: string,
  status: VehicleState['status'],
): Promise<VehicleState> {
  const [row] = await transaction
    .update(vehicles)
    .set({ status })
    .where(eq(vehicles.id, vehicleId))
    .returning({ vehicleId: vehicles.id, status: vehicles.status });
  const data = requireFound(row, `Vehicle ${vehicleId}`);
  await publishToDispatchers(transaction, { type: 'vehicle_status', data });
  await publishToAllDrivers(transaction, { type: 'vehicle_status', data });
  return data;
}
