import { eq, sql } from 'drizzle-orm';
import { getRecordColumns } from '../database/columns.js';
import type { Transaction } from '../database/database.js';
import { matchIfGiven, paginate } from '../http/pagination.js';
import { requireFound } from '../http/problem.js';
import { publishToDispatchers } from '../realtime/notifications.js';
import { shiftContextColumns, shiftContexts } from '../shifts/context.js';
import { requireOwnShift } from '../shifts/queries.js';
import { assertSameParent } from '../sync/recordError.js';
import { setVehicleStatus } from '../vehicles/queries.js';
import type { InspectionListQuery, InspectionRecord } from './schemas.js';
import { inspections } from './tables.js';

export async function saveInspection(
  transaction: Transaction,
  driverId: string,
  record: InspectionRecord,
): Promise<void> {
  const { id, shiftId } = record;
  const { vehicleId } = await requireOwnShift(transaction, driverId, shiftId);
  const passed = !record.results.some(({ critical, result }) => critical && result === 'fail');
  const effectiveAt = sql`least(${record.submittedAt}::timestamptz, clock_timestamp())`;
  const { rowCount } = await transaction
    .insert(inspections)
    .values({ ...record, vehicleId, passed, effectiveAt })
    .onConflictDoNothing();
  // A replay stops here, so it cannot undo dispatch's clearing of the vehicle.
  if (!rowCount)
    return assertSameParent(transaction, inspections, id, inspections.shiftId, shiftId);

  if (!passed) await setVehicleStatus(transaction, vehicleId, 'out_of_service');
  const { results, ...notice } = await getInspection(transaction, id);
  await publishToDispatchers(transaction, { type: 'inspection', data: notice });
}

function selectInspections(transaction: Transaction) {
  const { effectiveAt, ...columns } = getRecordColumns(inspections);
  return transaction
    .select({ ...columns, ...shiftContextColumns })
    .from(inspections)
    .innerJoin(shiftContexts, eq(shiftContexts.id, inspections.shiftId));
}

export async function getInspection(transaction: Transaction, id: string) {
  const [inspection] = await selectInspections(transaction).where(eq(inspections.id, id));
  return requireFound(inspection, `Inspection ${id}`);
}

export async function listInspections(transaction: Transaction, query: InspectionListQuery) {
  return paginate(selectInspections(transaction).$dynamic(), inspections, query, [
    matchIfGiven(inspections.shiftId, query.shiftId),
    matchIfGiven(inspections.vehicleId, query.vehicleId),
  ]);
}
