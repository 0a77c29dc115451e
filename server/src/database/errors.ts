import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** SQLSTATE classes: connection exception, insufficient resources, operator intervention. */
const UNAVAILABLE_SQLSTATE = /^(08|53|57)/;
const SOCKET_ERROR_CODES = ['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'ETIMEDOUT', 'ENOTFOUND'];
/** node-postgres gives these errors no code. */
const CONNECTION_ERROR_MESSAGE = /Connection terminated|not queryable|timeout exceeded/;

/** Returns the error that Drizzle wrapped. The wrapper's message lists the query's parameters. */
export function getDriverError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = getDriverError(error);
  if (cause instanceof pg.DatabaseError) return UNAVAILABLE_SQLSTATE.test(cause.code ?? '');
  if (!(cause instanceof Error)) return false;
  const hasSocketCode = 'code' in cause && SOCKET_ERROR_CODES.includes(String(cause.code));
  return hasSocketCode || CONNECTION_ERROR_MESSAGE.test(cause.message);
}

/** One line for a terminal. A failed connection to several addresses has an empty message. */
export function describeError(error: unknown): string {
  const cause = getDriverError(error);
  if (cause instanceof AggregateError) return describeError(cause.errors[0]);
  return cause instanceof Error ? cause.message : String(cause);
}
