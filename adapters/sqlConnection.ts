import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '@/database/sqlConnection';

const DATABASE_NAME = 'runcard.db';
const BUSY_TIMEOUT_MS = 5000;

export async function openSqlConnection(): Promise<SqlConnection> {
  // A shared connection is closed for every holder when any one of them is garbage-collected.
  const database = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
  await database.execAsync(`PRAGMA busy_timeout = ${BUSY_TIMEOUT_MS}; PRAGMA journal_mode = WAL;`);

  return {
    async executeQuery(sql, params) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
        return await result.getAllAsync();
      } finally {
        // Finalizing a failed statement frees it, then repeats the error that is being thrown.
        await statement.finalizeAsync().catch(() => {});
      }
    },
  };
}
