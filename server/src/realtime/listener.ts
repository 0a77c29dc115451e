import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import type { Logger } from 'pino';
import { CONNECTION_TIMEOUT_MS } from '../database/database.js';
import { NOTIFICATION_CHANNEL, type Notification } from './notifications.js';

/** Identifies the connection in pg_stat_activity. */
export const LISTENER_APPLICATION_NAME = 'runcard-listener';
const RECONNECT_DELAY_MS = 500;
const HEARTBEAT_INTERVAL_MS = 5000;

interface ListenerOptions {
  databaseUrl: string;
  logger: Logger;
  onNotification(notification: Notification): void;
  onDisconnect(): void;
  /** Notifications sent since the connection was lost are gone. */
  onReconnect(): void;
}

/** Holds a LISTEN connection, and replaces it whenever it is lost. */
export async function startListener(options: ListenerOptions) {
  const { databaseUrl, logger, onNotification, onDisconnect, onReconnect } = options;
  let isStopped = false;

  async function connect(): Promise<pg.Client> {
    const client = new pg.Client({
      connectionString: databaseUrl,
      application_name: LISTENER_APPLICATION_NAME,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      query_timeout: HEARTBEAT_INTERVAL_MS,
    });
    client.on('error', (error) => logger.warn({ error }, 'The LISTEN connection failed'));
    client.on('notification', ({ payload = '' }) => {
      try {
        onNotification(JSON.parse(payload));
      } catch {
        logger.warn(`Ignored a malformed notification on ${NOTIFICATION_CHANNEL}`);
      }
    });
    try {
      await client.connect();
      await client.query(`listen ${NOTIFICATION_CHANNEL}`);
      return client;
    } catch (error) {
      await client.end();
      throw error;
    }
  }

  async function keepConnected(): Promise<void> {
    while (!isStopped) {
      if (currentClient) {
        await waitUntilLost(currentClient);
        currentClient = null;
        if (isStopped) return;
        onDisconnect();
      }
      await sleep(RECONNECT_DELAY_MS);
      currentClient = await connect().catch(() => null);
      if (currentClient && !isStopped) {
        logger.info('The LISTEN connection is restored');
        onReconnect();
      }
    }
    await currentClient?.end();
  }

  let currentClient: pg.Client | null = await connect();
  const loop = keepConnected();

  return {
    isConnected: () => currentClient !== null,
    async stop() {
      isStopped = true;
      await currentClient?.end();
      await loop;
    },
  };
}

/** An idle connection never notices that its peer has vanished, so this one is probed. */
async function waitUntilLost(client: pg.Client): Promise<void> {
  const heartbeat = setInterval(
    () => client.query('select 1').catch(() => client.end()),
    HEARTBEAT_INTERVAL_MS,
  );
  await once(client, 'end').catch(() => client.end());
  clearInterval(heartbeat);
}
