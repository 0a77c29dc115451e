import { STATUS_CODES } from 'node:http';
import type { ErrorRequestHandler } from 'express';
import { z } from 'zod';
import { isDatabaseUnavailable } from '../database/errors.js';
import type { Logger } from 'pino';

export const problemSchema = z
  .object({
    type: z.string(),
    title: z.string(),
    status: z.int(),
    detail: z.string(),
    code: z.enum([
      'invalid_request',
      'invalid_credentials',
      'invalid_token',
      'account_disabled',
      'password_change_required',
      'password_unchanged',
      'wrong_current_password',
      'forbidden',
      'tls_required',
      'not_found',
      'agency_code_required',
      'payload_too_large',
      'unsupported_media_type',
      'invalid_photo',
      'outside_map',
      'no_route',
      'too_many_attempts',
      'internal_error',
      'routing_unavailable',
      'database_unavailable',
    ]),
  })
  .meta({ id: 'Problem', description: 'An RFC 9457 problem document' });

type Problem = z.infer<typeof problemSchema>;

/** An expected failure. Thrown from a handler, it becomes the response. */
export class ProblemError extends Error {
  constructor(
    readonly status: number,
    readonly code: Problem['code'],
    detail: string,
    readonly headers: Record<string, string> = {},
  ) {
    super(detail);
  }
}

/** Returns `value`, or throws 404 with `description` (such as "Shift 7f3e…") if there is none. */
export function requireFound<Value>(value: Value | null | undefined, description: string): Value {
  if (value === null || value === undefined) {
    throw new ProblemError(404, 'not_found', `${description} does not exist.`);
  }
  return value;
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const { status, code, message, headers } = toProblemError(error);
    if (status >= 500 && !(error instanceof ProblemError)) {
      logger.error({ error, method: request.method, path: request.path }, 'Request failed');
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }
    const title = STATUS_CODES[status] ?? 'Error';
    const problem: Problem = { type: 'about:blank', title, status, detail: message, code };
    response.status(status).set(headers).type('application/problem+json').json(problem);
  };
}

function toProblemError(error: unknown): ProblemError {
  if (error instanceof ProblemError) return error;
  if (isDatabaseUnavailable(error)) {
    return new ProblemError(503, 'database_unavailable', 'The database is unavailable.');
  }
  // Express and its body parsers mark the client's mistakes with a status.
  switch (error instanceof Error && 'status' in error && error.status) {
    case 400:
      return new ProblemError(400, 'invalid_request', 'The URL or the body is malformed.');
    case 413:
      return new ProblemError(413, 'payload_too_large', 'The body exceeds the size limit.');
    case 415:
      return new ProblemError(415, 'unsupported_media_type', 'The encoding is not supported.');
    default:
      return new ProblemError(500, 'internal_error', 'The server failed to handle the request.');
  }
}
