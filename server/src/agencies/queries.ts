import type { Transaction } from '../database/database.js';
import type { Agency } from './schemas.js';
import { agencies } from './tables.js';

export function normalizeAgencyCode(code: string): string {
  return code.trim().toLowerCase();
}

/** Returns the transaction's agency, the only one that its policy shows. */
export async function getAgency(transaction: Transaction): Promise<Agency> {
  const [agency] = await transaction.select().from(agencies);
  if (!agency) throw new Error('No agency matches the app.agency_id of this transaction');
  return agency;
}
