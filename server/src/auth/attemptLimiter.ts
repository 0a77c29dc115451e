import { createHash } from 'node:crypto';
import { getTableName } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../database/database.js';
import { ProblemError } from '../http/problem.js';
import { internalSchema, loginAttempts } from './tables.js';

const WINDOW_S = 15 * 60;
/** Counted per account and address together, so that a stranger cannot lock a driver out. */
export const MAX_FAILURES_PER_ACCOUNT = 10;
/** Bounds guessing across accounts, and leaves room for a depot behind one address. */
const MAX_FAILURES_PER_ADDRESS = 500;
const IPV6_PREFIX_BYTES = 8;

/** Counts failed password checks in PostgreSQL, so that the limits hold across processes. */
export function createAttemptLimiter(database: Database) {
  function createLimiter(keyPrefix: string, points: number) {
    return new RateLimiterPostgres({
      storeClient: database.unscoped.$client,
      schemaName: internalSchema.schemaName,
      tableName: getTableName(loginAttempts),
      tableCreated: true,
      duration: WINDOW_S,
      keyPrefix,
      points,
    });
  }
  const accountLimiter = createLimiter('account', MAX_FAILURES_PER_ACCOUNT);
  const addressLimiter = createLimiter('address', MAX_FAILURES_PER_ADDRESS);

  return {
    /**
     * Counts an attempt as failed before it is checked, so that parallel guesses cannot exceed
     * the limit. Throws 429 past it. Call the result to refund an attempt that did not fail.
     */
    async reserveAttempt(account: string, address: string) {
      const network = getNetwork(address);
      const accountKey = hashKey(`${network} ${account}`);
      const addressKey = hashKey(network);
      try {
        await accountLimiter.consume(accountKey);
        await addressLimiter.consume(addressKey);
      } catch (error) {
        throw error instanceof RateLimiterRes ? createLimitError(error) : error;
      }
      return async function refundAttempt() {
        await Promise.all([accountLimiter.reward(accountKey), addressLimiter.reward(addressKey)]);
      };
    },
  };
}

/** An IPv6 client chooses any address of its /64, so the whole network counts as one address. */
function getNetwork(address: string): string {
  if (!ipaddr.isValid(address)) return address;
  // `process` unwraps an IPv4-mapped address, and an IPv4 address is shorter than the prefix.
  return ipaddr.process(address).toByteArray().slice(0, IPV6_PREFIX_BYTES).join('.');
}

/** Fits any input into the key column, and keeps a password typed as the ID out of it. */
function hashKey(key: string): string {
  return createHash('sha256').update(key).digest('base64url');
}

function createLimitError({ msBeforeNext }: RateLimiterRes): ProblemError {
  const retryAfterS = String(Math.ceil(msBeforeNext / 1000));
  const detail = `Too many attempts. Retry in ${retryAfterS} s.`;
  return new ProblemError(429, 'too_many_attempts', detail, { 'Retry-After': retryAfterS });
}
