import { eq } from 'drizzle-orm';
import { getRecordColumns } from '../database/columns.js';
import type { Transaction } from '../database/database.js';
import { matchIfGiven, paginate } from '../http/pagination.js';
import { requireFound } from '../http/problem.js';
import { publishToDispatchers } from '../realtime/notifications.js';
import { shiftContextColumns, shiftContexts } from '../shifts/context.js';
import { requireOwnShift } from '../shifts/queries.js';
import type { ShiftRecordListQuery } from '../shifts/schemas.js';
import { assertSameParent } from '../sync/recordError.js';
import type { IncidentRecord } from './schemas.js';
import { incidents } from './tables.js';

export async function saveIncident(
  transaction: Transaction,
  driverId: string,
  record: IncidentRecord,
): Promise<void> {
  const { id, shiftId } = record;
  await requireOwnShift(transaction, driverId, shiftId);
  const { rowCount } = await transaction.insert(incidents).values(record).onConflictDoNothing();
  if (!rowCount) return assertSameParent(transaction, incidents, id, incidents.shiftId, shiftId);

  const { description, ...notice } = await getIncident(transaction, id);
  await publishToDispatchers(transaction, { type: 'incident', data: notice });
}

function selectIncidents(transaction: Transaction) {
  return transaction
    .select({ ...getRecordColumns(incidents), ...shiftContextColumns })
    .from(incidents)
    .innerJoin(shiftContexts, eq(shiftContexts.id, incidents.shiftId));
}

export async function getIncident(transaction: Transaction, id: string) {
  const [incident] = await selectIncidents(transaction).where(eq(incidents.id, id));
  return requireFound(incident, `Incident ${id}`);
}

export async function listIncidents(transaction: Transaction, query: ShiftRecordListQuery) {
  return paginate(selectIncidents(transaction).$dynamic(), incidents, query, [
    matchIfGiven(incidents.shiftId, query.shiftId),
  ]);
}
