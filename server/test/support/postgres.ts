import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { connectDatabase } from '../../src/database/database.js';
import { migrateDatabase } from '../../src/database/migrations.js';

const CLUSTER_URL = process.env.DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432/postgres';

interface TemporaryDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

/** Runs a statement outside any temporary database. */
export async function executeOnCluster(statement: string): Promise<void> {
  const client = new pg.Client(CLUSTER_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Creates a database that is empty, or a clone of `templateName`. */
export async function createTemporaryDatabase(
  templateName = 'template0',
): Promise<TemporaryDatabase> {
  const name = `runcard_test_${randomBytes(6).toString('hex')}`;
  await executeOnCluster(`create database ${name} template ${templateName}`);
  const url = new URL(CLUSTER_URL);
  url.pathname = name;
  return {
    name,
    url: url.href,
    drop: () => executeOnCluster(`drop database ${name} with (force)`),
  };
}

export async function createMigratedDatabase(): Promise<TemporaryDatabase> {
  const temporaryDatabase = await createTemporaryDatabase();
  const database = await connectDatabase(temporaryDatabase.url);
  await migrateDatabase(database).finally(() => database.close());
  return temporaryDatabase;
}
