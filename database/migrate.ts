import { MIGRATIONS } from './migrations.generated';
import type { SqlConnection } from './sqlConnection';

export async function runInTransaction<Result>(
  connection: SqlConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.executeQuery('BEGIN IMMEDIATE', []);
  try {
    const result = await work();
    await connection.executeQuery('COMMIT', []);
    return result;
  } catch (error) {
    // SQLite has already rolled back after some errors, a full disk among them.
    await connection.executeQuery('ROLLBACK', []).catch(() => {});
    throw error;
  }
}

/** Applies the migrations after `PRAGMA user_version`, each in a transaction of its own. */
export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const [row] = await connection.executeQuery('PRAGMA user_version', []);
  const version = Number(row?.[0]);
  if (version > MIGRATIONS.length) {
    throw new Error(`Database version ${version} is newer than this app's ${MIGRATIONS.length}.`);
  }
  for (const [index, statements] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await runInTransaction(connection, async () => {
      for (const statement of statements) await connection.executeQuery(statement, []);
      await connection.executeQuery(`PRAGMA user_version = ${index + 1}`, []);
    });
  }
}
