import { and, desc, eq, getTableColumns, lt, not, sql } from 'drizzle-orm';
import { users } from '../auth/tables.js';
import { stampOnce } from '../database/columns.js';
import type { Transaction } from '../database/database.js';
import { matchIfGiven, paginate } from '../http/pagination.js';
import { requireFound } from '../http/problem.js';
import { publishToDriver } from '../realtime/notifications.js';
import { RecordError, requireOwnParent } from '../sync/recordError.js';
import { vehicles } from '../vehicles/tables.js';
import type { Shift, ShiftListQuery, ShiftRecord } from './schemas.js';
import { isShiftOpen, shifts } from './tables.js';

/** Inserts the shift, or updates it if `record` is a later revision. */
export async function saveShift(transaction: Transaction, driverId: string, record: ShiftRecord) {
  // Alerts and positions repeat their shift. Reading first spares them the row lock, and so the
  // wait for another upload.
  const stored = await findShiftRow(transaction, record.id);
  if (stored && requireOwnParent(stored, driverId, 'shift').revision >= record.revision) return;

  if (!(await transaction.$count(vehicles, eq(vehicles.id, record.vehicleId)))) {
    throw new RecordError('rejected', "This vehicle is not in your agency's fleet.");
  }
  const { id, ...fields } = record;
  const { rowCount } = await transaction
    .insert(shifts)
    .values({ id, driverId, ...fields })
    .onConflictDoUpdate({
      target: [shifts.agencyId, shifts.id],
      set: fields,
      setWhere: and(eq(shifts.driverId, driverId), lt(shifts.revision, record.revision)),
    });
  if (!rowCount) await requireOwnShift(transaction, driverId, id);
}

export async function findShiftRow(transaction: Transaction, shiftId: string) {
  const [shift] = await transaction.select().from(shifts).where(eq(shifts.id, shiftId));
  return shift;
}

/** Returns the parent of an uploaded record, or throws `RecordError`. A closed shift qualifies. */
export async function requireOwnShift(transaction: Transaction, driverId: string, shiftId: string) {
  return requireOwnParent(await findShiftRow(transaction, shiftId), driverId, 'shift');
}

export async function findOpenShiftVehicleTypeId(transaction: Transaction, driverId: string) {
  const [vehicle] = await transaction
    .select({ typeId: vehicles.typeId })
    .from(shifts)
    .innerJoin(vehicles, eq(vehicles.id, shifts.vehicleId))
    .where(and(eq(shifts.driverId, driverId), isShiftOpen))
    .orderBy(desc(shifts.receivedAt))
    .limit(1);
  return vehicle?.typeId ?? null;
}

function selectShifts(transaction: Transaction) {
  return transaction
    .select({
      ...getTableColumns(shifts),
      status: sql<Shift['status']>`case when ${isShiftOpen} then ${shifts.status} else 'ended' end`,
      driverName: users.displayName,
      fleetNumber: vehicles.fleetNumber,
    })
    .from(shifts)
    .innerJoin(users, eq(users.id, shifts.driverId))
    .innerJoin(vehicles, eq(vehicles.id, shifts.vehicleId));
}

export async function listShifts(transaction: Transaction, query: ShiftListQuery) {
  const conditionsByState = { open: isShiftOpen, ended: not(isShiftOpen) };
  return paginate(selectShifts(transaction).$dynamic(), shifts, query, [
    matchIfGiven(shifts.driverId, query.driverId),
    matchIfGiven(shifts.vehicleId, query.vehicleId),
    query.state && conditionsByState[query.state],
  ]);
}

/** Throws 404 if the agency has no such shift. */
export async function getShift(transaction: Transaction, shiftId: string): Promise<Shift> {
  const [shift] = await selectShifts(transaction).where(eq(shifts.id, shiftId));
  return requireFound(shift, `Shift ${shiftId}`);
}

/** Closes a shift that its driver left open. One that has already ended stays as it is. */
export async function closeShift(transaction: Transaction, shiftId: string): Promise<Shift> {
  await transaction
    .update(shifts)
    .set({ closedAt: stampOnce(shifts.closedAt) })
    .where(and(eq(shifts.id, shiftId), isShiftOpen));
  const shift = await getShift(transaction, shiftId);
  if (shift.closedAt) {
    const data = { shiftId, closedAt: shift.closedAt };
    await publishToDriver(transaction, shift.driverId, { type: 'shift_closed', data });
  }
  return shift;
}
