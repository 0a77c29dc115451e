import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { createStore } from 'zustand/vanilla';

import { migrateDatabase, runInTransaction } from './migrate';
import type { SqlConnection, SqlValue } from './sqlConnection';

export type Queries = SqliteRemoteDatabase;
export type Database = ReturnType<typeof createDatabase>;

/** Serializes all access to one connection, which it opens and migrates on first use. */
export function createDatabase(openConnection: () => Promise<SqlConnection>) {
  const mutex = new Mutex();
  const store = createStore(() => ({ hasWriteFailed: false }));
  let openedConnection: SqlConnection | null = null;
  let isMigrated = false;

  async function getConnection(): Promise<SqlConnection> {
    openedConnection ??= await openConnection();
    if (!isMigrated) {
      await migrateDatabase(openedConnection);
      await openedConnection.executeQuery('PRAGMA foreign_keys = ON', []);
      isMigrated = true;
    }
    return openedConnection;
  }

  const queries = drizzle(
    async (sql, params: SqlValue[]) => ({
      rows: await (await getConnection()).executeQuery(sql, params),
    }),
    // The driver reads `casing` only from its third argument.
    undefined,
    { casing: 'snake_case' },
  );

  function setWriteFailed(hasWriteFailed: boolean) {
    if (store.getState().hasWriteFailed !== hasWriteFailed) store.setState({ hasWriteFailed });
  }

  return {
    /** `hasWriteFailed` holds from a failed write until the next successful one. */
    store,

    read<Result>(work: (queries: Queries) => PromiseLike<Result>): Promise<Result> {
      return mutex.runExclusive(async () => work(queries));
    },

    /** Runs `work` in one transaction and resolves to whether it was committed. */
    async write(work: (queries: Queries) => PromiseLike<unknown>): Promise<boolean> {
      try {
        await mutex.runExclusive(async () =>
          runInTransaction(await getConnection(), async () => work(queries)),
        );
        setWriteFailed(false);
        return true;
      } catch (error) {
        // Drizzle's wrapper quotes the query's parameters, which may hold a position.
        console.warn('SQLite write failed:', (error instanceof Error && error.cause) || error);
        setWriteFailed(true);
        return false;
      }
    },
  };
}
