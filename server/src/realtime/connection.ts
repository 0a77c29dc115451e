import type { RawData, WebSocket } from 'ws';
import { listOpenAlerts } from '../alerts/queries.js';
import type { Caller } from '../auth/sessions.js';
import type { Dependencies } from '../dependencies.js';
import { ProblemError } from '../http/problem.js';
import { applyRecord } from '../sync/records.js';
import { getRecordId, type SyncResult } from '../sync/results.js';
import type { Notification } from './notifications.js';
import { clientEnvelopeSchema, type ClientEnvelope, type ServerEvent } from './schemas.js';

export const CLOSE_CODES = {
  goingAway: 1001,
  policyViolation: 1008,
  serviceRestart: 1012,
  tryAgainLater: 1013,
  invalidToken: 4401,
  accountDisabled: 4403,
};

/** A client this far behind has stalled. It catches up when it reconnects. */
const MAX_BUFFERED_BYTES = 8 * 1024 * 1024;

export function closeWithError(socket: WebSocket, error: unknown): void {
  if (!(error instanceof ProblemError)) socket.close(CLOSE_CODES.tryAgainLater);
  else if (error.code === 'account_disabled') socket.close(CLOSE_CODES.accountDisabled, error.code);
  else socket.close(CLOSE_CODES.invalidToken, error.code);
}

/** Serves one authenticated socket, and returns its handler for notifications. */
export function serveConnection(socket: WebSocket, caller: Caller, dependencies: Dependencies) {
  const { database, loadCaller, logger } = dependencies;
  let queueTail = Promise.resolve();
  let queueLength = 0;

  /** Runs tasks in order, and reads no more frames until they are done. */
  function enqueue(task: () => void | Promise<void>): void {
    if (queueLength++ === 0) socket.pause();
    queueTail = queueTail
      .then(task)
      .catch((error: unknown) => {
        if (!(error instanceof ProblemError)) logger.error({ error }, 'Socket task failed');
        closeWithError(socket, error);
      })
      .finally(() => {
        if (--queueLength === 0) socket.resume();
      });
  }

  function send(event: ServerEvent): void {
    if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
    else socket.send(JSON.stringify(event));
  }

  async function verifySession(): Promise<void> {
    await loadCaller(caller.sessionId);
  }

  async function sendOpenAlerts(): Promise<void> {
    const alerts = await database.withAgency(caller.agencyId, listOpenAlerts);
    for (const data of alerts) send({ type: 'alert', data });
  }

  async function saveRecord(type: 'alert' | 'message', data: unknown): Promise<SyncResult> {
    try {
      await verifySession();
      return await database.withAgency(caller.agencyId, (transaction) =>
        applyRecord(transaction, caller.userId, { type, data }),
      );
    } catch (error) {
      if (error instanceof ProblemError) throw error;
      logger.error({ error }, 'Saving a record from a socket failed');
      return { id: getRecordId(data), status: 'retry', reason: 'The server could not save this.' };
    }
  }

  async function handleFrame(frame: RawData): Promise<void> {
    const event = parseFrame(frame);
    if (event?.type === 'ping') {
      send({ type: 'pong' });
    } else if (event && caller.role === 'driver') {
      const result = await saveRecord(event.type === 'message' ? 'message' : 'alert', event.data);
      send({ type: 'ack', requestType: event.type, data: result });
    } else {
      socket.close(CLOSE_CODES.policyViolation, `The frame is no ${caller.role} ClientEvent`);
    }
  }

  // The session may have been revoked between authentication and subscription.
  enqueue(verifySession);
  // Changes queue behind this snapshot, so an alert's latest state always arrives last.
  if (caller.role === 'dispatcher') enqueue(sendOpenAlerts);
  socket.on('message', (frame) => enqueue(() => handleFrame(frame)));

  return function handleNotification(notification: Notification): void {
    enqueue(notification.kind === 'event' ? () => send(notification.event) : verifySession);
  };
}

function parseFrame(frame: RawData): ClientEnvelope | null {
  try {
    return clientEnvelopeSchema.parse(JSON.parse(frame.toString()));
  } catch {
    return null;
  }
}
