import type { Dependencies } from '../dependencies.js';
import { ProblemError } from '../http/problem.js';
import { hashPassword, normalizeEmployeeId, verifyPassword } from './credentials.js';
import { describeSession, findAccounts, lockAccount, type Account } from './queries.js';
import type { LoginRequest, Session } from './schemas.js';
import { assertAccountActive, createSession } from './sessions.js';

/** Each candidate costs one password hash. */
const MAX_CANDIDATE_COUNT = 5;

export async function logIn(
  { database, tokens, attemptLimiter }: Dependencies,
  credentials: LoginRequest,
  address: string,
): Promise<Session> {
  const candidates = await findAccounts(database, credentials, MAX_CANDIDATE_COUNT + 1);
  if (candidates.length > MAX_CANDIDATE_COUNT) throw createAgencyCodeError();

  const employeeId = normalizeEmployeeId(credentials.employeeId);
  const refundAttempt = await attemptLimiter.reserveAttempt(employeeId, address);
  const [match, otherMatch] = await filterByPassword(candidates, credentials.password);
  if (!match) throw createCredentialsError();
  await refundAttempt();
  if (otherMatch) throw createAgencyCodeError();

  return database.withAgency(match.agencyId, async (transaction) => {
    const account = await lockAccount(transaction, match.id);
    if (account.passwordHash !== match.passwordHash) throw createCredentialsError();
    assertAccountActive(account);
    const claims = await createSession(transaction, account.id);
    return describeSession(transaction, tokens, account, claims);
  });
}

async function filterByPassword(candidates: Account[], password: string): Promise<Account[]> {
  // An unknown ID takes as long as a wrong password.
  if (candidates.length === 0) await hashPassword(password);
  const isMatchByIndex = await Promise.all(
    candidates.map(({ passwordHash }) => verifyPassword(passwordHash, password)),
  );
  return candidates.filter((_, index) => isMatchByIndex[index]);
}

function createCredentialsError(): ProblemError {
  return new ProblemError(401, 'invalid_credentials', 'The employee ID or password is wrong.');
}

function createAgencyCodeError(): ProblemError {
  const detail = 'Several agencies use this employee ID. Send agencyCode.';
  return new ProblemError(409, 'agency_code_required', detail);
}
