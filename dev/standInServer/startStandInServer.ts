import cors from 'cors';
import express, { type RequestHandler } from 'express';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { WebSocketServer, type WebSocket } from 'ws';

import type { ClientEvent, DriverEvent, SyncRecord } from '@/api/types';

import { createStandInRoutes, sendProblem, SESSION } from './standInRoutes';
import { createStandInState, type StandInState, type StandInStatus } from './standInState';

const SLOW_DELAY_MS = 5000;

const REFUSALS = {
  unauthorized: { status: 401, code: 'invalid_token', closeCode: 4401 },
  forbidden: { status: 403, code: 'account_disabled', closeCode: 4403 },
  failing: { status: 500, code: 'internal_error', closeCode: 1011 },
} as const;

function createModeMiddleware(state: StandInState): RequestHandler {
  return (request, response, next) => {
    const { mode } = state;
    if (mode === 'normal') next();
    else if (mode === 'slow') setTimeout(next, SLOW_DELAY_MS);
    else if (mode === 'unreachable') request.socket.destroy();
    else if (mode === 'unauthorized' && request.path === '/auth/login') {
      sendProblem(response, 401, 'invalid_credentials');
    } else sendProblem(response, REFUSALS[mode].status, REFUSALS[mode].code);
  };
}

function applyModeToSocket({ mode }: StandInState, socket: WebSocket): void {
  if (mode === 'unreachable') socket.terminate();
  else if (mode !== 'normal' && mode !== 'slow') socket.close(REFUSALS[mode].closeCode);
}

function sendEvent({ mode }: StandInState, socket: WebSocket, event: DriverEvent): void {
  setTimeout(() => socket.send(JSON.stringify(event)), mode === 'slow' ? SLOW_DELAY_MS : 0);
}

function answerEvent(state: StandInState, event: ClientEvent): DriverEvent {
  if (event.type === 'ping') return { type: 'pong' };
  const record: SyncRecord = event.type === 'message' ? event : { type: 'alert', data: event.data };
  return { type: 'ack', requestType: event.type, data: state.storeRecord(record) };
}

/**
 * The driver's API from memory. `GET /stand-in` reads its status, `PUT /stand-in {mode}` sets the
 * failure mode, and `POST /stand-in/messages {body}` sends a message as dispatch.
 */
export async function startStandInServer({ port = 0, host = '127.0.0.1' } = {}) {
  const state = createStandInState();
  const socketServer = new WebSocketServer({ noServer: true, path: '/ws' });
  const app = express().use(cors(), express.json({ limit: '4mb' }));

  app.get('/stand-in', (_, response) => {
    response.json({
      mode: state.mode,
      recordCounts: state.getRecordCounts(),
    } satisfies StandInStatus);
  });
  app.put('/stand-in', (request, response) => {
    state.mode = (request.body as Pick<StandInStatus, 'mode'>).mode;
    socketServer.clients.forEach((socket) => applyModeToSocket(state, socket));
    response.sendStatus(204);
  });
  app.post('/stand-in/messages', (request, response) => {
    const data = state.storeDispatchMessage((request.body as { body: string }).body);
    socketServer.clients.forEach((socket) => sendEvent(state, socket, { type: 'message', data }));
    response.sendStatus(204);
  });
  app.use(createModeMiddleware(state), createStandInRoutes(state));

  const server = app.listen(port, host);
  server.on('upgrade', (request, stream, head) =>
    socketServer.handleUpgrade(request, stream, head, (socket) => {
      if (!request.url?.endsWith(`token=${SESSION.accessToken}`)) {
        return socket.close(REFUSALS.unauthorized.closeCode);
      }
      applyModeToSocket(state, socket);
      socket.on('message', (frame) => {
        if (socket.readyState !== socket.OPEN) return;
        sendEvent(state, socket, answerEvent(state, JSON.parse(String(frame))));
      });
    }),
  );
  await once(server, 'listening');

  async function stop(): Promise<void> {
    socketServer.clients.forEach((socket) => socket.terminate());
    server.close().closeAllConnections();
    await once(server, 'close');
  }

  return { serverUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, stop };
}
