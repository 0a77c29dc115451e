import { notInArray } from 'drizzle-orm';

import type { SyncState } from '@/api/types';
import { outbox } from '@/database/schema';
import type { DriverScope } from '@/services/driverScope';

import type { UploadOutcome } from './uploadLoop';

const BATCH_SIZE = 200;
/** Alerts and photos have their own requests, so that neither waits for the queue nor holds it up. */
const IS_ORDERED_RECORD = notInArray(outbox.type, ['alert', 'photo']);

interface RecordUploadOptions {
  shiftId: string | null;
  /** Sends a request even with no records, to read the server's state. */
  isPoll: boolean;
  applyServerState(state: SyncState, shiftId: string | null): Promise<void>;
}

export async function uploadRecords(
  scope: DriverScope,
  { shiftId, isPoll, applyServerState }: RecordUploadOptions,
): Promise<UploadOutcome> {
  if (isPoll) await scope.outbox.requeueDeferred();
  const rows = await scope.outbox.readPending(IS_ORDERED_RECORD, BATCH_SIZE);
  if (rows.length === 0 && !isPoll) return 'idle';

  const records = rows.flatMap(({ record }) => (record.type === 'photo' ? [] : record));
  const result = await scope.api.postRecords({ shiftId, records });
  if (!result.isOk) return 'failed';
  if (rows.length > 0 && !(await scope.outbox.settleRows(rows, result.data.results))) {
    return 'failed';
  }
  await applyServerState(result.data.state, shiftId);
  return rows.length === BATCH_SIZE ? 'more' : 'done';
}
