import { EventEmitter } from 'node:events';
import { STATUS_CODES, type IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { WebSocketServer, type WebSocket } from 'ws';
import { authenticate } from '../auth/authenticate.js';
import type { Caller } from '../auth/sessions.js';
import type { Dependencies } from '../dependencies.js';
import { createEncryptionCheck } from '../http/encryption.js';
import { CLOSE_CODES, closeWithError, serveConnection } from './connection.js';
import { startListener } from './listener.js';
import { getRoleTopic, getUserTopic, type Notification } from './notifications.js';

const SOCKET_PATH = '/ws';
export const MAX_FRAME_BYTES = 16 * 1024;
/** The app sends a ping event every 20 s; other clients answer the protocol's ping. */
const HEARTBEAT_INTERVAL_MS = 30_000;

export type SocketServer = Awaited<ReturnType<typeof startSocketServer>>;

/** Accepts sockets, and forwards to them what any server process publishes. */
export async function startSocketServer(dependencies: Dependencies) {
  const { config, logger } = dependencies;
  const isEncrypted = createEncryptionCheck(config.trustedProxies);
  const server = new WebSocketServer({ noServer: true, maxPayload: MAX_FRAME_BYTES });
  const topics = new EventEmitter<Record<string, [Notification]>>().setMaxListeners(0);

  const dispatcherSockets = new Set<WebSocket>();
  const listener = await startListener({
    databaseUrl: config.databaseUrl,
    logger,
    onNotification: (notification) => topics.emit(notification.topic, notification),
    // A console must not look connected while it misses alerts. A driver can still send them.
    onDisconnect: () => closeSockets(dispatcherSockets, CLOSE_CODES.serviceRestart),
    // Clients catch up on what they missed when they reconnect.
    onReconnect: () => closeSockets(server.clients, CLOSE_CODES.serviceRestart),
  });

  function subscribe(socket: WebSocket, caller: Caller): void {
    const { agencyId, role, userId } = caller;
    if (role === 'dispatcher') {
      if (!listener.isConnected()) return socket.close(CLOSE_CODES.tryAgainLater);
      dispatcherSockets.add(socket);
      socket.on('close', () => dispatcherSockets.delete(socket));
    }
    const handleNotification = serveConnection(socket, caller, dependencies);
    for (const topic of [getRoleTopic(agencyId, role), getUserTopic(agencyId, userId)]) {
      topics.on(topic, handleNotification);
      socket.on('close', () => topics.off(topic, handleNotification));
    }
  }

  async function handleUpgrade(request: IncomingMessage, stream: Duplex, head: Buffer) {
    stream.on('error', () => stream.destroy());
    const [path, queryString] = (request.url ?? '').split('?');
    if (config.requiresTls && !isEncrypted(request)) return refuseUpgrade(stream, 403);
    if (path !== SOCKET_PATH) return refuseUpgrade(stream, 404);

    // Authenticating first means that a client is subscribed by the time its socket opens. A
    // refused one is still upgraded, because clients can read a close code and not a status.
    const token = new URLSearchParams(queryString).get('token') ?? '';
    const [result] = await Promise.allSettled([authenticate(dependencies, token, 'user')]);
    server.handleUpgrade(request, stream, head, (socket) => {
      socket.on('error', (error) => logger.info({ error }, 'Socket failed'));
      terminateWhenSilent(socket);
      if (result.status === 'fulfilled') subscribe(socket, result.value);
      else closeWithError(socket, result.reason);
    });
  }

  return {
    handleUpgrade,
    /** Asks clients to reconnect, which takes them to another process. */
    async stop() {
      server.close();
      closeSockets(server.clients, CLOSE_CODES.goingAway);
      await listener.stop();
    },
    terminateSockets() {
      for (const socket of server.clients) socket.terminate();
    },
  };
}

function closeSockets(sockets: Set<WebSocket>, code: number): void {
  for (const socket of sockets) socket.close(code);
}

function refuseUpgrade(stream: Duplex, status: number): void {
  const response = `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n\r\n`;
  stream.end(response, () => stream.destroy());
}

function terminateWhenSilent(socket: WebSocket): void {
  let silentIntervalCount = 0;
  const heartbeat = setInterval(() => {
    silentIntervalCount += 1;
    if (silentIntervalCount === 2) socket.ping();
    else if (silentIntervalCount > 2) socket.terminate();
  }, HEARTBEAT_INTERVAL_MS);
  socket.on('message', () => (silentIntervalCount = 0));
  socket.on('pong', () => (silentIntervalCount = 0));
  socket.on('close', () => clearInterval(heartbeat));
}
