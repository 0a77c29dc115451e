import { and, eq, isNull, sql } from 'drizzle-orm';
import { createBatchLoader } from '../database/batchLoader.js';
import type { Database, Transaction } from '../database/database.js';
import { ProblemError } from '../http/problem.js';
import { publishRevocation } from '../realtime/notifications.js';
import { sessions, users } from './tables.js';

export type Role = (typeof users.$inferSelect)['role'];

/** The signed-in user behind a request or a socket. */
export interface Caller {
  sessionId: string;
  userId: string;
  agencyId: string;
  role: Role;
  mustSetPassword: boolean;
}

type CallerLoader = (sessionId: string) => Promise<Caller>;

/** The loader throws 403 for a disabled account and 401 for a revoked or unknown session. */
export function createCallerLoader(database: Database): CallerLoader {
  // Prepared, because every request runs it: disabling an account takes effect at once.
  const query = database.unscoped
    .select({
      sessionId: sessions.id,
      userId: users.id,
      agencyId: users.agencyId,
      role: users.role,
      mustSetPassword: users.mustSetPassword,
      isActive: users.isActive,
      revokedAt: sessions.revokedAt,
    })
    .from(sessions)
    .innerJoin(users, and(eq(users.agencyId, sessions.agencyId), eq(users.id, sessions.userId)))
    .where(sql`${sessions.id} = any(${sql.placeholder('sessionIds')})`)
    .prepare('load_callers');
  const loadRow = createBatchLoader(async (sessionIds: readonly string[]) => {
    const rows = await query.execute({ sessionIds });
    return sessionIds.map((id) => rows.find((row) => row.sessionId === id));
  });

  return async function loadCaller(sessionId) {
    const row = await loadRow(sessionId);
    if (!row) throw createSessionEndedError();
    assertAccountActive(row);
    if (row.revokedAt) throw createSessionEndedError();
    return row;
  };
}

export function assertAccountActive({ isActive }: { isActive: boolean }): void {
  if (!isActive) throw new ProblemError(403, 'account_disabled', 'The account is disabled.');
}

export function createSessionEndedError(): ProblemError {
  return new ProblemError(401, 'invalid_token', 'The session has ended.');
}

export async function createSession(transaction: Transaction, userId: string) {
  const session = { sessionId: crypto.randomUUID(), generation: 0 };
  await transaction.insert(sessions).values({ id: session.sessionId, userId });
  return session;
}

/** Ends the user's sessions, or only `sessionId`, and closes their sockets on every process. */
export async function revokeSessions(
  transaction: Transaction,
  userId: string,
  sessionId?: string,
): Promise<void> {
  await transaction
    .update(sessions)
    .set({ revokedAt: sql`now()` })
    .where(
      and(
        eq(sessions.userId, userId),
        isNull(sessions.revokedAt),
        sessionId ? eq(sessions.id, sessionId) : undefined,
      ),
    );
  await publishRevocation(transaction, userId);
}
