import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { Database } from './database.js';

const migrationsFolder = fileURLToPath(new URL('../../migrations', import.meta.url));

export async function migrateDatabase(database: Database): Promise<void> {
  await migrate(database.unscoped, { migrationsFolder });
}

/** Throws a one-line error if a migration has not been applied. */
export async function assertDatabaseMigrated(database: Database): Promise<void> {
  const appliedCount = await countAppliedMigrations(database);
  if (appliedCount < readMigrationFiles({ migrationsFolder }).length) {
    throw new Error(
      'The database at DATABASE_URL is not migrated: run the admin command "migrate"',
    );
  }
}

async function countAppliedMigrations({ unscoped }: Database): Promise<number> {
  const journalTable = await unscoped.execute(
    sql`select from pg_tables where schemaname = 'drizzle' and tablename = '__drizzle_migrations'`,
  );
  return journalTable.rowCount ? unscoped.$count(sql`drizzle.__drizzle_migrations`) : 0;
}
