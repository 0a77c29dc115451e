import { sql } from 'drizzle-orm';
import type { Transaction } from '../database/database.js';

export async function publishRevocation(transaction: Transaction, userId: string): Promise<void> {
  await transaction.execute(sql`select pg_notify('runcard_events', ${JSON.stringify({ userId })})`);
}
