import initSqlJs from 'sql.js';

import type { SqlConnection, SqlValue } from '@/database/sqlConnection';
import type { FileStorage } from '@/services/fileStorage';
import type { TokenStorage } from '@/services/session/tokenStorage';

/** A device's durable storage, in memory. It outlives the processes that use it. */
export async function createFakeDisk() {
  const sqlite = new (await initSqlJs()).Database();
  const files = new Map<string, Uint8Array>();
  const state = { isFull: false, isKeychainLocked: false, session: null as string | null };

  function querySql(sql: string, params: SqlValue[] = []): SqlValue[][] {
    return (sqlite.exec(sql, params)[0]?.values ?? []) as SqlValue[][];
  }

  const connection: SqlConnection = {
    async executeQuery(sql, params) {
      if (state.isFull && /^(insert|update|delete)/i.test(sql)) {
        throw new Error('database or disk is full');
      }
      return querySql(sql, params);
    },
  };

  const tokenStorage: TokenStorage = {
    async readSession() {
      if (state.isKeychainLocked) throw new Error('User interaction is not allowed.');
      return state.session;
    },
    writeSession: async (session) => void (state.session = session),
    clearSession: async () => void (state.session = null),
  };

  const fileStorage: FileStorage = {
    getUri: async (fileName) => (files.has(fileName) ? `file:///documents/${fileName}` : null),
    readBytes: async (fileName) => files.get(fileName) ?? null,
    writeText: async (fileName, text) => void files.set(fileName, Buffer.from(text)),
    deleteFile: async (fileName) => void files.delete(fileName),
  };

  return {
    state,
    files,
    connection,
    tokenStorage,
    fileStorage,
    querySql,
    countRows: (table: string) => Number(querySql(`select count(*) from ${table}`)[0]?.[0]),

    /** Loses an uncommitted transaction, as the death of its process does. */
    abortTransaction() {
      querySql('SAVEPOINT open_if_none');
      querySql('ROLLBACK');
    },
  };
}
