import { eq } from 'drizzle-orm';

import type { ShiftRecord } from '@/api/types';
import type { Queries } from '@/database/database';
import { shifts } from '@/database/schema';
import type { OutboxEntry } from '@/services/sync/outbox';

export type Shift = typeof shifts.$inferSelect;
export type ShiftChanges = Partial<Pick<Shift, 'status' | 'block' | 'endedAt'>>;

export function toShiftRecord({ driverId, vehicle, block, ...fields }: Shift): ShiftRecord {
  return { ...fields, vehicleId: vehicle.id, blockId: block?.id ?? null };
}

export function toShiftEntry(shift: Shift, itemId: string | null): OutboxEntry {
  return { shiftId: shift.id, itemId, record: { type: 'shift', data: toShiftRecord(shift) } };
}

/** Stores `changes` as the shift's next revision. */
export async function reviseShift(queries: Queries, shift: Shift, changes: ShiftChanges) {
  const revision = shift.revision + 1;
  await queries
    .update(shifts)
    .set({ ...changes, revision })
    .where(eq(shifts.id, shift.id));
  return { ...shift, ...changes, revision };
}
