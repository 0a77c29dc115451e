import { and, eq, inArray, isNotNull } from 'drizzle-orm';

import type { Defect } from '@/api/types';
import type { Queries } from '@/database/database';
import { outbox, vehicleLocks } from '@/database/schema';

/** The critical defects of each out-of-service vehicle, by vehicle ID. Empty where unknown. */
export type VehicleLocks = Record<string, Defect[]>;

export async function readLocks(queries: Queries, agencyId: string): Promise<VehicleLocks> {
  const rows = await queries.select().from(vehicleLocks).where(eq(vehicleLocks.agencyId, agencyId));
  return Object.fromEntries(rows.map(({ vehicleId, defects }) => [vehicleId, defects]));
}

export async function writeLock(queries: Queries, lock: typeof vehicleLocks.$inferSelect) {
  await queries
    .insert(vehicleLocks)
    .values(lock)
    .onConflictDoUpdate({ target: vehicleLocks.vehicleId, set: lock });
}

/** Selects the locks whose failed inspection, by any driver, the server does not have yet. */
export function selectUnsentLocks(queries: Queries) {
  const isLockInspection = and(
    eq(outbox.itemId, vehicleLocks.inspectionId),
    eq(outbox.type, 'inspection'),
  );
  return queries
    .select({
      vehicleId: vehicleLocks.vehicleId,
      driverId: outbox.driverId,
      rejectionReason: outbox.rejectionReason,
    })
    .from(vehicleLocks)
    .innerJoin(outbox, isLockInspection)
    .where(isNotNull(vehicleLocks.inspectionId));
}

/** Makes the locks match the server's list, except those that the server cannot know about. */
export async function reconcileLocks(queries: Queries, agencyId: string, lockedIds: string[]) {
  const unsentIds = (await selectUnsentLocks(queries)).map((lock) => lock.vehicleId);
  const releasedIds = Object.keys(await readLocks(queries, agencyId)).filter(
    (vehicleId) => !lockedIds.includes(vehicleId) && !unsentIds.includes(vehicleId),
  );
  await queries.delete(vehicleLocks).where(inArray(vehicleLocks.vehicleId, releasedIds));
  for (const vehicleId of lockedIds) {
    await queries
      .insert(vehicleLocks)
      .values({ vehicleId, agencyId, defects: [] })
      .onConflictDoNothing();
  }
}
