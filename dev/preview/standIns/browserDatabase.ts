import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import type { SqlConnection, SqlValue } from '@/database/sqlConnection';

const STORAGE_KEY = 'database';

export interface BrowserDatabase extends SqlConnection {
  /** Resolves when every committed write is in IndexedDB. */
  waitUntilSaved(): Promise<void>;
}

/** SQLite in memory, copied to IndexedDB after each commit so that it survives a reload. */
export async function openBrowserDatabase(): Promise<BrowserDatabase> {
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
  const database = new sqlJs.Database(await get<Uint8Array>(STORAGE_KEY));
  let isInTransaction = false;
  let hasUnsavedWrites = false;
  let activeSave: Promise<void> | null = null;

  function saveCommittedWrites(): void {
    if (activeSave || isInTransaction || !hasUnsavedWrites) return;
    hasUnsavedWrites = false;
    // export() reopens the connection, which would abort a transaction and resets every pragma.
    const image = database.export();
    database.run('PRAGMA foreign_keys = ON');
    activeSave = set(STORAGE_KEY, image).finally(() => {
      activeSave = null;
      saveCommittedWrites();
    });
  }

  return {
    async executeQuery(sql, params) {
      const [result] = database.exec(sql, params);
      if (/^\s*begin/i.test(sql)) isInTransaction = true;
      if (/^\s*(commit|rollback\s*;?\s*$)/i.test(sql)) isInTransaction = false;
      if (!/^\s*select/i.test(sql)) hasUnsavedWrites = true;
      saveCommittedWrites();
      return (result?.values ?? []) as SqlValue[][];
    },
    async waitUntilSaved() {
      while (activeSave) await activeSave;
    },
  };
}
