import { afterAll, inject, onTestFinished } from 'vitest';

import { createTestTerminal } from '@/dev/fakes/testTerminal';
import { startInProcessServer } from '@/dev/stack/inProcessServer';

/** Await this at the top level of a test file. */
export async function useServer() {
  const server = await startInProcessServer(inject('stack'));
  afterAll(server.stop);

  async function createTerminal() {
    const terminal = await createTestTerminal(server);
    onTestFinished(terminal.device.killApp);
    return terminal;
  }

  async function connectDispatcher() {
    const dispatcher = await server.connectDispatcher();
    onTestFinished(dispatcher.close);
    return dispatcher;
  }

  async function countRows(table: string, column: string, value: unknown): Promise<number> {
    const rows = await server.queryRows(`select from ${table} where ${column} = $1`, [value]);
    return rows.length;
  }

  return { ...server, createTerminal, connectDispatcher, countRows };
}
