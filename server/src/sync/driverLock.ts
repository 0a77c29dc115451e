import { sql } from 'drizzle-orm';
import type { Transaction } from '../database/database.js';

/** Serializes the transactions that write one driver's records. The lock lasts until commit. */
export async function lockDriverRecords(transaction: Transaction, driverId: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${driverId}, 0))`);
}
