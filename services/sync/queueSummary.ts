import { and, count, countDistinct, eq, isNotNull, isNull, sql } from 'drizzle-orm';

import type { Queries } from '@/database/database';
import { outbox, positionSamples, type OutboxRecord } from '@/database/schema';

export type QueuedType = OutboxRecord['type'] | 'position';

/** The queued rows of one type that share a rejection reason, or that are all still waiting. */
export interface QueueGroup {
  type: QueuedType;
  rowCount: number;
  rejectionReason: string | null;
}

export interface QueueSummary {
  /** The driver's own actions that are not completely uploaded. */
  waitingItemCount: number;
  groups: QueueGroup[];
  /** The reports and inspections that have rows in the queue, by ID. */
  unsentDocuments: Record<string, { isRejected: boolean }>;
}

export const EMPTY_QUEUE: QueueSummary = { waitingItemCount: 0, groups: [], unsentDocuments: {} };

export async function readQueueSummary(queries: Queries, driverId: string): Promise<QueueSummary> {
  const isOwn = eq(outbox.driverId, driverId);
  const [items] = await queries
    .select({ itemCount: countDistinct(outbox.itemId) })
    .from(outbox)
    .where(and(isOwn, isNull(outbox.rejectionReason)));

  const recordGroups = await queries
    .select({
      type: outbox.type,
      rowCount: count(),
      rejectionReason: outbox.rejectionReason,
    })
    .from(outbox)
    .where(isOwn)
    .groupBy(outbox.type, outbox.rejectionReason);

  const positionGroups = await queries
    .select({ rowCount: count(), rejectionReason: positionSamples.rejectionReason })
    .from(positionSamples)
    .where(eq(positionSamples.driverId, driverId))
    .groupBy(positionSamples.rejectionReason);

  const documents = await queries
    .select({
      id: sql<string>`${outbox.itemId}`,
      isRejected: sql`max(${isNotNull(outbox.rejectionReason)})`.mapWith(Boolean),
    })
    .from(outbox)
    .where(and(isOwn, sql`${outbox.type} in ('incident', 'inspection', 'photo')`))
    .groupBy(outbox.itemId);

  return {
    waitingItemCount: items?.itemCount ?? 0,
    groups: [
      ...recordGroups,
      ...positionGroups.map((group) => ({ ...group, type: 'position' as const })),
    ],
    unsentDocuments: Object.fromEntries(documents.map(({ id, ...state }) => [id, state])),
  };
}

/** Puts rejected rows back in the queue, for when their cause has been fixed on the server. */
export async function requeueRejected(queries: Queries, driverId: string) {
  for (const table of [outbox, positionSamples]) {
    await queries
      .update(table)
      .set({ rejectionReason: null })
      .where(and(eq(table.driverId, driverId), isNotNull(table.rejectionReason)));
  }
}
