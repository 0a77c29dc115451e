import { and, eq, isNull, not, sql } from 'drizzle-orm';
import { getRecordColumns, stampOnce } from '../database/columns.js';
import type { Transaction } from '../database/database.js';
import { matchIfGiven, paginate } from '../http/pagination.js';
import { requireFound } from '../http/problem.js';
import { publishToDispatchers, publishToDriver } from '../realtime/notifications.js';
import { shiftContextColumns, shiftContexts } from '../shifts/context.js';
import { saveShift } from '../shifts/queries.js';
import { assertSameParent } from '../sync/recordError.js';
import type { AlertListQuery, AlertRecord, AlertState, DispatchAlert } from './schemas.js';
import { alerts, isAlertOpen } from './tables.js';

const alertStatus = sql<AlertState['status']>`case
  when ${alerts.resolvedAt} is not null then 'resolved'
  when ${alerts.cancelledAt} is not null then 'cancelled'
  when ${alerts.acknowledgedAt} is not null then 'acknowledged'
  else 'raised' end`;

/** Stores an alert or its cancellation, in any order and any number of times. */
export async function saveAlert(
  transaction: Transaction,
  driverId: string,
  { shift, ...fields }: AlertRecord,
): Promise<void> {
  await saveShift(transaction, driverId, shift);
  const { rowCount } = await transaction
    .insert(alerts)
    .values({ ...fields, shiftId: shift.id })
    .onConflictDoUpdate({
      target: [alerts.agencyId, alerts.id],
      set: { cancelledAt: fields.cancelledAt },
      setWhere: and(
        eq(alerts.shiftId, shift.id),
        isNull(alerts.cancelledAt),
        sql`excluded.cancelled_at is not null`,
      ),
    });
  if (rowCount) await publishAlert(transaction, fields.id);
  else await assertSameParent(transaction, alerts, fields.id, alerts.shiftId, shift.id);
}

/** Records dispatch's response. Repeating it keeps the first time. */
export async function stampAlert(
  transaction: Transaction,
  id: string,
  field: 'acknowledgedAt' | 'resolvedAt',
): Promise<DispatchAlert> {
  await transaction
    .update(alerts)
    .set({ [field]: stampOnce(alerts[field]) })
    .where(eq(alerts.id, id));
  return publishAlert(transaction, id);
}

async function publishAlert(transaction: Transaction, id: string): Promise<DispatchAlert> {
  const [row] = await selectAlerts(transaction).where(eq(alerts.id, id));
  const alert = requireFound(row, `Alert ${id}`);
  const { status, receivedAt, acknowledgedAt, resolvedAt } = alert;
  await publishToDispatchers(transaction, { type: 'alert', data: alert });
  await publishToDriver(transaction, alert.driverId, {
    type: 'alert_status',
    data: { id, status, receivedAt, acknowledgedAt, resolvedAt },
  });
  return alert;
}

function selectAlerts(transaction: Transaction) {
  return transaction
    .select({ ...getRecordColumns(alerts), status: alertStatus, ...shiftContextColumns })
    .from(alerts)
    .innerJoin(shiftContexts, eq(shiftContexts.id, alerts.shiftId));
}

export async function listAlerts(transaction: Transaction, query: AlertListQuery) {
  const conditionsByState = { open: isAlertOpen, closed: not(isAlertOpen) };
  return paginate(selectAlerts(transaction).$dynamic(), alerts, query, [
    matchIfGiven(alerts.shiftId, query.shiftId),
    query.state && conditionsByState[query.state],
  ]);
}

export async function listOpenAlerts(transaction: Transaction): Promise<DispatchAlert[]> {
  return selectAlerts(transaction).where(isAlertOpen).orderBy(alerts.receivedAt);
}

export async function listAlertStates(
  transaction: Transaction,
  shiftId: string,
): Promise<AlertState[]> {
  const { id, receivedAt, acknowledgedAt, resolvedAt } = alerts;
  return transaction
    .select({ id, status: alertStatus, receivedAt, acknowledgedAt, resolvedAt })
    .from(alerts)
    .where(eq(alerts.shiftId, shiftId))
    .orderBy(receivedAt);
}
