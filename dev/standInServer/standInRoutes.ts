import { Router, type Response } from 'express';
import { STATUS_CODES } from 'node:http';

import type { Assignment, Problem, Session, SyncResponse } from '@/api/types';

import type { Schemas } from '../dispatch/typedClient';
import { DEMO_PASSWORD } from '../stack/logins';
import { AGENCY, CHECKLIST, createTimetable, DRIVER, FIXED_ROUTE, VEHICLE } from './fixedData';
import type { StandInState } from './standInState';

export const SESSION: Session = {
  accessToken: 'stand-in-access-token',
  refreshToken: 'stand-in-refresh-token',
  mustSetPassword: false,
  user: DRIVER,
  agency: AGENCY,
};

export function sendProblem(response: Response, status: number, code: Problem['code']): void {
  const title = STATUS_CODES[status]!;
  const problem: Problem = { type: 'about:blank', title, status, detail: title, code };
  response.status(status).type('application/problem+json').json(problem);
}

/** The routes that the app calls. */
export function createStandInRoutes(state: StandInState): Router {
  const router = Router();
  const { block, trips } = createTimetable(Date.now());

  router.get('/health', (_, response) =>
    response.json({ status: 'ok' } satisfies Schemas['Health']),
  );
  router.post('/auth/login', (request, response) => {
    const { employeeId, password } = request.body as Schemas['LoginRequest'];
    if (employeeId === DRIVER.employeeId && password === DEMO_PASSWORD) response.json(SESSION);
    else sendProblem(response, 401, 'invalid_credentials');
  });
  router.post('/auth/refresh', (request, response) => {
    const { refreshToken } = request.body as Schemas['RefreshRequest'];
    if (refreshToken === SESSION.refreshToken) response.json(SESSION);
    else sendProblem(response, 401, 'invalid_token');
  });
  router.post('/auth/logout', (_, response) => response.sendStatus(204));

  router.use((request, response, next) => {
    if (request.headers.authorization === `Bearer ${SESSION.accessToken}`) next();
    else sendProblem(response, 401, 'invalid_token');
  });

  const { unmatchedLengthM, ...directions } = FIXED_ROUTE;
  const bodiesByPath = {
    '/agency': AGENCY,
    '/vehicles': [VEHICLE],
    '/checklists': CHECKLIST,
    '/blocks': [block],
    '/assignments': [{ id: DRIVER.id, block }] satisfies Assignment[],
    '/trips': trips,
    '/trips/:id/guidance': FIXED_ROUTE,
    '/route': directions,
  };
  for (const [path, body] of Object.entries(bodiesByPath)) {
    router.get(path, (_, response) => response.json(body));
  }

  router.post('/auth/password', (_, response) => response.json(SESSION));
  router.get('/messages', ({ query }, response) => {
    const afterCursor = Number(query.afterCursor ?? 0);
    response.json(state.listMessages(query.shiftId).filter(({ cursor }) => cursor > afterCursor));
  });
  router.post('/sync', (request, response) => {
    const { records, shiftId } = request.body as Schemas['SyncRequest'];
    const results = records.map(state.storeRecord);
    response.json({ results, state: state.getSyncState(shiftId) } satisfies SyncResponse);
  });
  router.post('/positions', (request, response) => {
    const { samples } = request.body as Schemas['PositionsRequest'];
    for (const { id } of samples) state.countRecord('position', id);
    response.json({ shiftClosedAt: null, rejected: [] } satisfies Schemas['PositionsResponse']);
  });
  router.put('/photos/:id', (request, response) => {
    state.countRecord('photo', request.params.id);
    request.resume().once('end', () => response.sendStatus(204));
  });

  // This includes /map: the stand-in agency has none.
  router.use((_, response) => sendProblem(response, 404, 'not_found'));
  return router;
}
