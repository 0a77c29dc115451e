import type { ResponseConfig } from '@asteasolutions/zod-to-openapi';
import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { Caller, Role } from '../auth/sessions.js';
import type { Transaction } from '../database/database.js';
import type { Dependencies } from '../dependencies.js';

/**
 * Who may call a route. `user` is either role; `session` also admits a user who still has a
 * temporary password.
 */
export type Access = 'public' | 'session' | 'user' | Role;

interface PublicContext<Params, Query, Body> {
  params: Params;
  query: Query;
  body: Body;
  dependencies: Dependencies;
  request: Request;
  response: Response;
}

interface CallerContext {
  caller: Caller;
  /** Runs a transaction that sees only the caller's agency. */
  withTransaction<Result>(run: (transaction: Transaction) => Promise<Result>): Promise<Result>;
}

interface RouteDefinition<RouteAccess extends Access, Params, Query, Body, Result> {
  method: 'get' | 'post' | 'put' | 'delete';
  /** In OpenAPI's syntax: `/trips/{id}`. */
  path: string;
  operationId: string;
  summary: string;
  access: RouteAccess;
  params?: z.ZodObject & z.ZodType<Params>;
  query?: z.ZodObject & z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Published in place of `body` by a route that validates the items of a batch one by one. */
  documentedBody?: z.ZodType;
  /** The body is JSON unless this is set; then it is a Buffer. */
  bodyContentType?: string;
  maxBodyBytes?: number;
  /** The JSON body of a 200. With neither this nor `customResponses`, the route answers 204. */
  response?: z.ZodType<Result>;
  /** Responses by status, for a handler that writes to `response` itself. */
  customResponses?: Record<number, ResponseConfig>;
  handle(
    context: PublicContext<Params, Query, Body> &
      (RouteAccess extends 'public' ? unknown : CallerContext),
  ): Promise<NoInfer<Result>>;
}

export type Route = RouteDefinition<Access, unknown, unknown, unknown, unknown>;

/** One definition gives a route its access rule, validation, handler types and OpenAPI entry. */
export function defineRoute<RouteAccess extends Access, Params, Query, Body, Result = void>(
  definition: RouteDefinition<RouteAccess, Params, Query, Body, Result>,
): Route {
  return definition as Route;
}
