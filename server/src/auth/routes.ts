import { z } from 'zod';
import type { Dependencies } from '../dependencies.js';
import { ProblemError } from '../http/problem.js';
import { defineRoute } from '../http/route.js';
import { logIn } from './login.js';
import { changePassword } from './passwordChange.js';
import { listActiveDrivers } from './queries.js';
import { refreshSession } from './refresh.js';
import {
  loginRequestSchema,
  passwordRequestSchema,
  refreshRequestSchema,
  sessionSchema,
  userSchema,
} from './schemas.js';
import { revokeSessions } from './sessions.js';

export const authRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/login',
    operationId: 'logIn',
    summary: 'Start a session',
    access: 'public',
    body: loginRequestSchema,
    response: sessionSchema,
    handle: ({ dependencies, body, request }) => logIn(dependencies, body, request.ip ?? ''),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/password',
    operationId: 'changePassword',
    summary: "Set a new password; ends the caller's other sessions",
    access: 'session',
    body: passwordRequestSchema,
    response: sessionSchema,
    handle: ({ dependencies, caller, body, request }) =>
      changePassword(dependencies, caller, body, request.ip ?? ''),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/refresh',
    operationId: 'refreshSession',
    summary: 'Exchange a refresh token for a new pair of tokens',
    access: 'public',
    body: refreshRequestSchema,
    response: sessionSchema,
    handle: ({ dependencies, body }) => refreshSession(dependencies, body.refreshToken),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/logout',
    operationId: 'logOut',
    summary: 'End a session',
    access: 'public',
    body: refreshRequestSchema,
    handle: ({ dependencies, body }) => logOut(dependencies, body.refreshToken),
  }),
  defineRoute({
    method: 'get',
    path: '/dispatch/drivers',
    operationId: 'listDrivers',
    summary: "The agency's enabled drivers",
    access: 'dispatcher',
    response: z.array(userSchema),
    handle: ({ withTransaction }) => withTransaction(listActiveDrivers),
  }),
];

async function logOut({ database, tokens, loadCaller }: Dependencies, refreshToken: string) {
  try {
    const { sessionId } = await tokens.verifyRefreshToken(refreshToken);
    const { agencyId, userId } = await loadCaller(sessionId);
    await database.withAgency(agencyId, (transaction) =>
      revokeSessions(transaction, userId, sessionId),
    );
  } catch (error) {
    // A token that is refused has no session left to end.
    if (!(error instanceof ProblemError)) throw error;
  }
}
