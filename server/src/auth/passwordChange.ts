import { eq } from 'drizzle-orm';
import type { Dependencies } from '../dependencies.js';
import { ProblemError } from '../http/problem.js';
import { hashPassword, verifyPassword } from './credentials.js';
import { describeSession, lockAccount } from './queries.js';
import type { PasswordRequest, Session } from './schemas.js';
import {
  assertAccountActive,
  createSession,
  createSessionEndedError,
  revokeSessions,
  type Caller,
} from './sessions.js';
import { users } from './tables.js';

/** Replaces the caller's password, ends all their sessions and starts a new one. */
export async function changePassword(
  { database, tokens, attemptLimiter }: Dependencies,
  { agencyId, userId, mustSetPassword }: Caller,
  { newPassword, currentPassword = '' }: PasswordRequest,
  address: string,
): Promise<Session> {
  // Hashing is slow, so it runs between the two transactions and holds no connection.
  const { passwordHash: oldHash } = await database.withAgency(agencyId, (transaction) =>
    lockAccount(transaction, userId),
  );
  if (!mustSetPassword) {
    // Never refunded. Login's 409 reveals that another agency's user with this employee ID has the
    // same password, so unlimited changes would be unlimited guesses.
    await attemptLimiter.reserveAttempt(userId, address);
    if (!(await verifyPassword(oldHash, currentPassword))) {
      throw new ProblemError(400, 'wrong_current_password', 'currentPassword is missing or wrong.');
    }
  }
  if (await verifyPassword(oldHash, newPassword)) {
    throw new ProblemError(400, 'password_unchanged', 'newPassword equals the current password.');
  }
  const changes = { passwordHash: await hashPassword(newPassword), mustSetPassword: false };

  return database.withAgency(agencyId, async (transaction) => {
    const account = await lockAccount(transaction, userId);
    assertAccountActive(account);
    if (account.passwordHash !== oldHash) throw createSessionEndedError();
    await transaction.update(users).set(changes).where(eq(users.id, userId));
    await revokeSessions(transaction, userId);
    const claims = await createSession(transaction, userId);
    return describeSession(transaction, tokens, { ...account, ...changes }, claims);
  });
}
