import { promisify } from 'node:util';
import express, { type Express, type Request, type Response } from 'express';
import type { z } from 'zod';
import { authenticate } from '../auth/authenticate.js';
import type { Transaction } from '../database/database.js';
import type { Dependencies } from '../dependencies.js';
import { ProblemError } from './problem.js';
import type { Route } from './route.js';

const DEFAULT_MAX_BODY_BYTES = 16 * 1024;

export function registerRoute(app: Express, route: Route, dependencies: Dependencies): void {
  const readBody = createBodyReader(route);
  const expressPath = route.path.replaceAll(/\{(\w+)\}/g, ':$1');

  app[route.method](expressPath, async (request, response) => {
    // Authentication comes first, so that the server parses no large body for a stranger.
    const callerContext = await createCallerContext(route, request, dependencies);
    if (request.url.includes('%00')) {
      throw new ProblemError(400, 'invalid_request', 'The URL must not contain a NUL character.');
    }
    const result = await route.handle({
      ...callerContext,
      params: parseInput(route.params, request.params),
      query: route.query && parseInput(route.query, request.query),
      body: route.body && parseInput(route.body, await readBody(request, response)),
      dependencies,
      request,
      response,
    });

    if (route.response) response.json(result);
    else if (!route.customResponses) response.status(204).end();
  });
}

async function createCallerContext(route: Route, request: Request, dependencies: Dependencies) {
  if (route.access === 'public') return {};
  const accessToken = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1] ?? '';
  const caller = await authenticate(dependencies, accessToken, route.access);
  return {
    caller,
    withTransaction: <Result>(run: (transaction: Transaction) => Promise<Result>) =>
      dependencies.database.withAgency(caller.agencyId, run),
  };
}

function createBodyReader({ bodyContentType, maxBodyBytes = DEFAULT_MAX_BODY_BYTES }: Route) {
  const type = bodyContentType ?? 'application/json';
  const createParser = bodyContentType ? express.raw : express.json;
  const parseBody = promisify(createParser({ type, limit: maxBodyBytes }));

  return async function readBody(request: Request, response: Response): Promise<unknown> {
    // The parser has the same limit, but it reads the whole body before it reports the error.
    if (Number(request.headers['content-length']) > maxBodyBytes) {
      throw new ProblemError(413, 'payload_too_large', `The body exceeds ${maxBodyBytes} bytes.`);
    }
    await parseBody(request, response);
    if (request.body === undefined) {
      throw new ProblemError(415, 'unsupported_media_type', `The body must be ${type}.`);
    }
    return request.body;
  };
}

function parseInput(schema: z.ZodType | undefined, input: unknown): unknown {
  if (!schema) return undefined;
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw new ProblemError(400, 'invalid_request', describeValidationError(result.error));
}

/** Names the first invalid field, for example "lat: Too big: expected number to be <=90". */
function describeValidationError({ issues: [issue] }: z.ZodError): string {
  return [issue?.path.join('.'), issue?.message].filter(Boolean).join(': ');
}
