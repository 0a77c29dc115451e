import * as Sqlite from 'expo-sqlite';

import { createFakeSqlite } from '@/dev/nativeFakes/fakeSqlite';

import { openSqlConnection } from './sqlConnection';

jest.mock('expo-sqlite', () => ({ __esModule: true }));

async function createSubject() {
  const sqlite = await createFakeSqlite();
  Object.assign(Sqlite, sqlite.module);
  const connection = await openSqlConnection();
  await connection.executeQuery('CREATE TABLE stops (id INTEGER PRIMARY KEY, name TEXT)', []);
  await connection.executeQuery('INSERT INTO stops VALUES (?, ?)', [1, 'Cathedral']);
  return { connection, state: sqlite.state };
}

test('returns rows by position, so columns of the same name stay apart', async () => {
  const { connection } = await createSubject();

  const rows = await connection.executeQuery('SELECT name, ? AS name FROM stops', [null]);

  expect(rows).toEqual([['Cathedral', null]]);
});

test('finalizes a failed statement and reports the error of the statement itself', async () => {
  const { connection, state } = await createSubject();

  const insertion = connection.executeQuery('INSERT INTO stops VALUES (1, NULL)', []);

  await expect(insertion).rejects.toThrow('UNIQUE constraint failed');
  expect(state.openStatementCount).toBe(0);
});

test('opens with write-ahead logging and a busy timeout', async () => {
  const { connection, state } = await createSubject();

  expect(state.executedScripts.join()).toContain('journal_mode = WAL');
  expect(await connection.executeQuery('PRAGMA busy_timeout', [])).toEqual([[5000]]);
});
