import { randomUUID } from 'node:crypto';

import { WebSocket } from 'ws';

import type { components } from '@/api/schema.generated';
import { createTypedClient } from '@/dev/dispatch/typedClient';
import { DISPATCHER } from '@/dev/stack/logins';
import { queryDatabase } from '@/dev/stack/postgres';
import type { DemoStack } from '@/dev/stack/temporaryStack';
import { loadConfig } from '@/server/src/config';
import { createLogger } from '@/server/src/logger';
import { startServer } from '@/server/src/server';
import { createTestUser, TEST_JWT_SECRET, TEST_PASSWORD } from '@/server/test/support/fixtures';

export type InProcessServer = Awaited<ReturnType<typeof startInProcessServer>>;

/** Runs the real server in this process, on the database of `stack`, so that it restarts quickly. */
export async function startInProcessServer(stack: DemoStack) {
  const startOnPort = (port: number) =>
    startServer(
      loadConfig({
        NODE_ENV: 'test',
        DATABASE_URL: stack.databaseUrl,
        DATA_DIRECTORY: stack.dataDirectory,
        JWT_SECRET: TEST_JWT_SECRET,
        PORT: String(port),
      }),
      createLogger('error'),
    );
  let server = await startOnPort(0);
  const { port } = server;
  // Dispatch uses the stack's own process, so every event that it receives crosses processes.
  const dispatch = createTypedClient(stack.serverUrl, DISPATCHER);

  const queryRows = <Row extends object>(sql: string, params: unknown[] = []) =>
    queryDatabase<Row>(stack.databaseUrl, sql, params);

  return {
    stack,
    url: `http://127.0.0.1:${port}`,
    dispatch,
    queryRows,
    stop: () => server.stop(),

    async restart() {
      await server.stop();
      server = await startOnPort(port);
    },

    async createDriver() {
      const { id, employeeId } = await createTestUser(server.dependencies, stack.agency.id);
      return { id, employeeId, password: TEST_PASSWORD };
    },

    /** Adds a vehicle of the same type as bus 1204, and returns its ID. */
    async createVehicle(): Promise<string> {
      const id = randomUUID();
      await queryRows(
        `insert into vehicles (agency_id, id, fleet_number, type_id)
         select agency_id, $1, $2, type_id from vehicles where fleet_number = '1204'`,
        [id, id.slice(0, 8)],
      );
      return id;
    },

    /** Resolves once the socket is subscribed. `events` fills as they arrive. */
    async connectDispatcher() {
      const socket = new WebSocket(await dispatch.getSocketUrl());
      const events: components['schemas']['DispatcherEvent'][] = [];
      socket.on('open', () => socket.send(JSON.stringify({ type: 'ping' })));
      await new Promise<void>((resolve) =>
        socket.on('message', (frame) => {
          events.push(JSON.parse(String(frame)));
          if (events.at(-1)?.type === 'pong') resolve();
        }),
      );
      return { events, close: () => socket.terminate() };
    },
  };
}
