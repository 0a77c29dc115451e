import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import type { AddressInfo } from 'node:net';
import type { Logger } from 'pino';
import { createApp } from './app.js';
import type { Config } from './config.js';
import { connectDatabase } from './database/database.js';
import { describeError } from './database/errors.js';
import { assertDatabaseMigrated } from './database/migrations.js';
import { createDependencies, type Dependencies } from './dependencies.js';
import { startSocketServer, type SocketServer } from './realtime/socketServer.js';

/** Node's default of 5 s would cost a vehicle a TLS handshake for almost every position. */
const KEEP_ALIVE_TIMEOUT_MS = 75_000;
/** A whole fleet reconnects at once after a restart; Node's default queues 511 connections. */
const CONNECTION_BACKLOG = 4096;
/** Below the 30 s that process managers commonly wait before SIGKILL. */
const DRAIN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 50;

interface RunningServer {
  port: number;
  dependencies: Dependencies;
  /** Refuses new connections, finishes the requests in progress and releases everything. */
  stop(): Promise<void>;
}

/** Throws a one-line error that names the setting at fault. */
export async function startServer(config: Config, logger: Logger): Promise<RunningServer> {
  const server = createHttpServer(config);
  const database = await connectDatabase(config.databaseUrl, config.databasePoolSize);
  let socketServer: SocketServer | undefined;
  try {
    await assertDatabaseMigrated(database);
    const dependencies = await createDependencies(config, database, logger);
    server.on('request', createApp(dependencies));
    const sockets = (socketServer = await startSocketServer(dependencies));
    server.on('upgrade', sockets.handleUpgrade);
    await listen(server, config);

    return {
      port: (server.address() as AddressInfo).port,
      dependencies,
      async stop() {
        await drainConnections(server, sockets);
        await dependencies.positionPublisher.flush();
        await database.close();
      },
    };
  } catch (error) {
    await socketServer?.stop();
    await database.close();
    throw error;
  }
}

function createHttpServer({ tls }: Config): http.Server {
  const options = { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS };
  if (!tls) return http.createServer(options);
  try {
    const files = { cert: readFileSync(tls.certFile), key: readFileSync(tls.keyFile) };
    return https.createServer({ ...options, ...files });
  } catch (error) {
    throw new Error(`Cannot load TLS_CERT_FILE and TLS_KEY_FILE: ${describeError(error)}`);
  }
}

async function listen(server: http.Server, { port, host }: Config): Promise<void> {
  try {
    await once(server.listen({ port, host, backlog: CONNECTION_BACKLOG }), 'listening');
  } catch (error) {
    throw new Error(`Cannot listen on HOST and PORT: ${describeError(error)}`);
  }
}

async function drainConnections(server: http.Server, sockets: SocketServer): Promise<void> {
  // `close` ends the connections that are idle now; the rest become idle as requests finish.
  const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const deadline = setTimeout(() => {
    server.closeAllConnections();
    sockets.terminateSockets();
  }, DRAIN_TIMEOUT_MS);
  await Promise.all([once(server.close(), 'close'), sockets.stop()]);
  clearInterval(idleCheck);
  clearTimeout(deadline);
}
