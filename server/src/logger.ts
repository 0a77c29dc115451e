import { pino, type DestinationStream, type Logger } from 'pino';
import { getDriverError } from './database/errors.js';

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}

/** Drops query parameters and row details, which can hold positions and password hashes. */
function serializeError(error: unknown) {
  const cause = getDriverError(error);
  if (!(cause instanceof Error)) return { message: String(cause) };
  const code = 'code' in cause ? cause.code : undefined;
  return { name: cause.name, message: cause.message, code, stack: cause.stack };
}
