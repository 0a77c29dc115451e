import { listAlertStates } from '../alerts/queries.js';
import type { Transaction } from '../database/database.js';
import { defineRoute } from '../http/route.js';
import { getShiftMessageCursor } from '../messages/queries.js';
import { findShiftRow } from '../shifts/queries.js';
import { listOutOfServiceVehicleIds } from '../vehicles/queries.js';
import { lockDriverRecords } from './driverLock.js';
import { applyRecord } from './records.js';
import type { SyncResult } from './results.js';
import {
  syncEnvelopeSchema,
  syncRequestSchema,
  syncResponseSchema,
  type SyncState,
} from './schemas.js';

/** Short transactions release their locks and their connection before an alert waits long. */
const RECORDS_PER_TRANSACTION = 25;

export const syncRoutes = [
  defineRoute({
    method: 'post',
    path: '/sync',
    operationId: 'syncRecords',
    summary: 'Upload records in order, each with its own result; repeating a record is safe',
    access: 'driver',
    body: syncEnvelopeSchema,
    documentedBody: syncRequestSchema,
    maxBodyBytes: 4 * 1024 * 1024,
    response: syncResponseSchema,
    async handle({ withTransaction, caller, body: { records, shiftId } }) {
      const results: SyncResult[] = [];
      for (let start = 0; start < records.length; start += RECORDS_PER_TRANSACTION) {
        const batch = records.slice(start, start + RECORDS_PER_TRANSACTION);
        await withTransaction(async (transaction) => {
          // A retry can overlap its original and lock the same rows in another order. A single
          // record, as an alert is sent, cannot deadlock that way and does not wait.
          if (batch.length > 1) await lockDriverRecords(transaction, caller.userId);
          for (const record of batch) {
            results.push(await applyRecord(transaction, caller.userId, record));
          }
        });
      }
      const state = await withTransaction((transaction) =>
        getSyncState(transaction, caller.userId, shiftId),
      );
      return { results, state };
    },
  }),
];

/** What the socket would have told a driver who was connected all along. */
async function getSyncState(
  transaction: Transaction,
  driverId: string,
  shiftId: string | null | undefined,
): Promise<SyncState> {
  const outOfServiceVehicleIds = await listOutOfServiceVehicleIds(transaction);
  const shift = shiftId ? await findShiftRow(transaction, shiftId) : undefined;
  if (shift?.driverId !== driverId) {
    return { outOfServiceVehicleIds, shiftClosedAt: null, alerts: [], messageCursor: 0 };
  }
  return {
    outOfServiceVehicleIds,
    shiftClosedAt: shift.closedAt,
    alerts: await listAlertStates(transaction, shift.id),
    messageCursor: await getShiftMessageCursor(transaction, shift.id),
  };
}
