import initSqlJs from 'sql.js';

import type { SqlValue } from '@/database/sqlConnection';

/** expo-sqlite's asynchronous API over one sql.js database, which outlives each connection. */
export async function createFakeSqlite() {
  const database = new (await initSqlJs()).Database();
  const state = { openStatementCount: 0, executedScripts: [] as string[] };

  async function prepareAsync(sql: string) {
    const statement = database.prepare(sql);
    let hasFailed = false;
    state.openStatementCount += 1;
    return {
      async executeForRawResultAsync(params: SqlValue[]) {
        const rows: unknown[] = [];
        try {
          statement.bind(params);
          while (statement.step()) rows.push(statement.get());
        } catch (error) {
          hasFailed = true;
          throw error;
        }
        return { getAllAsync: async () => rows };
      },
      async finalizeAsync() {
        statement.free();
        state.openStatementCount -= 1;
        // sqlite3_finalize returns the statement's last error, which expo-sqlite throws.
        if (hasFailed) throw new Error('finalizeAsync has been rejected.');
      },
    };
  }

  async function execAsync(script: string) {
    state.executedScripts.push(script);
    database.exec(script);
  }

  return { state, module: { openDatabaseAsync: async () => ({ execAsync, prepareAsync }) } };
}
