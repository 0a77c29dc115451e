import type { PgInsertValue, PgTable } from 'drizzle-orm/pg-core';
import type { Transaction } from '../../database/database.js';

const BATCH_ROW_COUNT = 250;

/** Collects rows and inserts them in batches. Call `flush` after the last row. */
export function createBatchInserter<Table extends PgTable>(transaction: Transaction, table: Table) {
  const pendingRows: PgInsertValue<Table>[] = [];

  async function flush() {
    if (pendingRows.length > 0) await transaction.insert(table).values(pendingRows.splice(0));
  }

  async function add(row: PgInsertValue<Table>) {
    if (pendingRows.push(row) >= BATCH_ROW_COUNT) await flush();
  }

  return { add, flush };
}

export async function insertInBatches<Table extends PgTable>(
  transaction: Transaction,
  table: Table,
  rows: Iterable<PgInsertValue<Table>>,
): Promise<void> {
  const inserter = createBatchInserter(transaction, table);
  for (const row of rows) await inserter.add(row);
  await inserter.flush();
}
