import { and, asc, eq } from 'drizzle-orm';
import { getAgency, normalizeAgencyCode } from '../agencies/queries.js';
import { agencies } from '../agencies/tables.js';
import type { Database, Transaction } from '../database/database.js';
import { requireFound } from '../http/problem.js';
import { normalizeEmployeeId } from './credentials.js';
import type { LoginRequest, Session } from './schemas.js';
import { users } from './tables.js';
import type { SessionClaims, Tokens } from './tokens.js';

export type Account = typeof users.$inferSelect;

/** Searches every agency unless `agencyCode` names one. */
export async function findAccounts(
  database: Database,
  { employeeId, agencyCode = '' }: LoginRequest,
  limit: number,
): Promise<Account[]> {
  const code = normalizeAgencyCode(agencyCode);
  const rows = await database.unscoped
    .select({ account: users })
    .from(users)
    .innerJoin(agencies, eq(agencies.id, users.agencyId))
    .where(
      and(
        eq(users.normalizedEmployeeId, normalizeEmployeeId(employeeId)),
        code ? eq(agencies.code, code) : undefined,
      ),
    )
    .limit(limit);
  return rows.map(({ account }) => account);
}

/** Locks the row, so that a concurrent reset or disable is seen, or else sees this transaction. */
export async function lockAccount(transaction: Transaction, userId: string): Promise<Account> {
  const [account] = await transaction
    .select()
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  return requireFound(account, `User ${userId}`);
}

export async function describeSession(
  transaction: Transaction,
  tokens: Tokens,
  { id, agencyId, employeeId, displayName, role, mustSetPassword }: Account,
  claims: SessionClaims,
): Promise<Session> {
  return {
    ...(await tokens.signTokenPair(claims)),
    mustSetPassword,
    user: { id, agencyId, employeeId, displayName, role },
    agency: await getAgency(transaction),
  };
}

export function listActiveDrivers(transaction: Transaction) {
  const { id, agencyId, employeeId, displayName, role } = users;
  return transaction
    .select({ id, agencyId, employeeId, displayName, role })
    .from(users)
    .where(and(eq(role, 'driver'), eq(users.isActive, true)))
    .orderBy(asc(displayName));
}
