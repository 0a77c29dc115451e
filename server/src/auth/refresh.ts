import { and, between, eq, isNull } from 'drizzle-orm';
import type { Dependencies } from '../dependencies.js';
import { describeSession, lockAccount } from './queries.js';
import type { Session } from './schemas.js';
import { createSessionEndedError, revokeSessions } from './sessions.js';
import { sessions } from './tables.js';

/**
 * Exchanges a refresh token for the next generation. A token stays valid until its successor is
 * used, so a lost response can be retried. An older token must be a copy, and ends the session.
 */
export async function refreshSession(
  { database, tokens, loadCaller }: Dependencies,
  refreshToken: string,
): Promise<Session> {
  const { sessionId, generation } = await tokens.verifyRefreshToken(refreshToken);
  const { agencyId, userId } = await loadCaller(sessionId);
  const nextGeneration = generation + 1;

  const session = await database.withAgency(agencyId, async (transaction) => {
    const account = await lockAccount(transaction, userId);
    const { rowCount } = await transaction
      .update(sessions)
      .set({ generation: nextGeneration })
      .where(
        and(
          eq(sessions.id, sessionId),
          isNull(sessions.revokedAt),
          between(sessions.generation, generation, nextGeneration),
        ),
      );
    if (!rowCount) {
      await revokeSessions(transaction, userId, sessionId);
      return null;
    }
    return describeSession(transaction, tokens, account, { sessionId, generation: nextGeneration });
  });
  // Thrown outside the transaction, which must commit the revocation.
  if (!session) throw createSessionEndedError();
  return session;
}
