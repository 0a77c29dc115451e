import { and, between, desc, eq, getTableColumns, isNull } from 'drizzle-orm';

import type { Queries } from '@/database/database';
import { positionSamples, shifts } from '@/database/schema';
import type { DriverScope } from '@/services/driverScope';
import { toShiftRecord } from '@/services/shift/shiftRecord';
import { toInstant } from '@/utils/instant';

import { getRejectionReason } from './rejection';
import type { UploadOutcome } from './uploadLoop';

const BATCH_SIZE = 500;

const { driverId, shiftId, sequence, isInaccurate, rejectionReason, ...sampleColumns } =
  getTableColumns(positionSamples);

/** Reads the newest samples of one shift, so that dispatch gets the live position first. */
async function readNewestBatch(queries: Queries, ownDriverId: string) {
  const isPending = and(eq(driverId, ownDriverId), isNull(rejectionReason));
  const rows = await queries
    .select({ sequence, shiftId, sample: sampleColumns })
    .from(positionSamples)
    .where(isPending)
    .orderBy(desc(sequence))
    .limit(BATCH_SIZE);
  const [newest] = rows;
  if (!newest) return null;

  const [shift] = await queries.select().from(shifts).where(eq(shifts.id, newest.shiftId));
  const shiftRows = rows.filter((row) => row.shiftId === newest.shiftId).reverse();
  const oldest = shiftRows[0] ?? newest;
  const isInRange = between(sequence, oldest.sequence, newest.sequence);
  return (
    shift && {
      shift,
      samples: shiftRows.map((row) => row.sample),
      isInBatch: and(isPending, eq(shiftId, shift.id), isInRange),
      hasMore: rows.length === BATCH_SIZE || shiftRows.length < rows.length,
    }
  );
}

export async function uploadPositions(
  { api, database, driver, getNowMs }: DriverScope,
  onShiftClosed: (shiftId: string) => void,
): Promise<UploadOutcome> {
  const batch = await database.read((queries) => readNewestBatch(queries, driver.id));
  if (!batch) return 'idle';
  const { shift, samples, isInBatch, hasMore } = batch;

  const sentAt = toInstant(getNowMs());
  const result = await api.postPositions({ shift: toShiftRecord(shift), sentAt, samples });
  const batchRejectionReason = result.isOk ? null : getRejectionReason(result.failure);
  if (!result.isOk && batchRejectionReason === null) return 'failed';

  const isSaved = await database.write(async (queries) => {
    const markRejected = (reason: string | null) =>
      queries.update(positionSamples).set({ rejectionReason: reason ?? '' });
    if (!result.isOk) return markRejected(batchRejectionReason).where(isInBatch);
    for (const { id, reason } of result.data.rejected) {
      await markRejected(reason).where(and(isInBatch, eq(positionSamples.id, id)));
    }
    await queries.delete(positionSamples).where(isInBatch);
  });
  if (!isSaved) return 'failed';
  if (result.isOk && result.data.shiftClosedAt) onShiftClosed(shift.id);
  return hasMore ? 'more' : 'done';
}
