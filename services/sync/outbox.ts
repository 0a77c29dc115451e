import { and, eq, inArray, isNull, type SQL } from 'drizzle-orm';

import type { SyncResult } from '@/api/types';
import type { Database, Queries } from '@/database/database';
import { outbox, type OutboxRecord } from '@/database/schema';

export interface OutboxEntry {
  shiftId: string;
  /** Entries of one action of the driver share an `itemId`; automatic records have none. */
  itemId: string | null;
  record: OutboxRecord;
}

interface OutboxRow {
  sequence: number;
  record: OutboxRecord;
}

type Outcome = Pick<SyncResult, 'status' | 'reason'>;

interface OutboxOptions {
  database: Database;
  driverId: string;
  onEnqueued(): void;
}

export type Outbox = ReturnType<typeof createOutbox>;

/** One driver's ordered queue of records that the server has not accepted yet. */
export function createOutbox({ database, driverId, onEnqueued }: OutboxOptions) {
  const isOwn = eq(outbox.driverId, driverId);

  return {
    /** Commits the writes of `work` and the entries that it returns in one transaction. */
    async commit(work: (queries: Queries) => Promise<OutboxEntry[]>): Promise<boolean> {
      let entryCount = 0;
      const isSaved = await database.write(async (queries) => {
        const entries = await work(queries);
        entryCount = entries.length;
        const rows = entries.map((entry) => ({
          ...entry,
          driverId,
          type: entry.record.type,
        }));
        if (rows.length > 0) await queries.insert(outbox).values(rows);
      });
      if (isSaved && entryCount > 0) onEnqueued();
      return isSaved;
    },

    /** Returns the oldest rows that match `condition` and are neither deferred nor rejected. */
    readPending(condition: SQL, limit: number): Promise<OutboxRow[]> {
      const isPending = and(eq(outbox.isDeferred, false), isNull(outbox.rejectionReason));
      return database.read((queries) =>
        queries
          .select({ sequence: outbox.sequence, record: outbox.record })
          .from(outbox)
          .where(and(isOwn, isPending, condition))
          .orderBy(outbox.sequence)
          .limit(limit),
      );
    },

    /** Deletes accepted rows and marks the others. `outcomes` is in the order of `rows`. */
    settleRows(rows: OutboxRow[], outcomes: Outcome[]): Promise<boolean> {
      function matchStatus(status: Outcome['status']) {
        const matches = rows.filter((_row, index) => outcomes[index]?.status === status);
        const sequences = matches.map((row) => row.sequence);
        return inArray(outbox.sequence, sequences);
      }
      return database.write(async (queries) => {
        await queries.delete(outbox).where(matchStatus('accepted'));
        await queries.update(outbox).set({ isDeferred: true }).where(matchStatus('retry'));
        for (const [index, { sequence }] of rows.entries()) {
          const outcome = outcomes[index];
          if (outcome?.status !== 'rejected') continue;
          const rejectionReason = outcome.reason ?? '';
          await queries
            .update(outbox)
            .set({ rejectionReason })
            .where(eq(outbox.sequence, sequence));
        }
      });
    },

    async requeueDeferred() {
      const isDeferred = and(isOwn, eq(outbox.isDeferred, true));
      // Reading first keeps a poll's empty write from hiding a storage failure.
      const rowCount = await database.read((queries) => queries.$count(outbox, isDeferred));
      if (rowCount === 0) return;
      await database.write((queries) =>
        queries.update(outbox).set({ isDeferred: false }).where(isDeferred),
      );
    },
  };
}
