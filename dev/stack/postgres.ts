import { userInfo } from 'node:os';
import { Client, escapeIdentifier, type QueryResultRow } from 'pg';

/** The address of a database from which others can be created. */
function getMaintenanceUrl(): URL {
  const url = new URL(process.env.DATABASE_URL || 'postgres://127.0.0.1:5432/postgres');
  // pg falls back to $USER, which containers and cron jobs often lack; psql asks the system.
  url.username ||= process.env.PGUSER || userInfo().username;
  return url;
}

export function getDatabaseUrl(databaseName: string): string {
  const url = getMaintenanceUrl();
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function queryDatabase<Row extends QueryResultRow>(
  databaseUrl: string,
  sql: string,
  params: unknown[] = [],
): Promise<Row[]> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as ${client.user} ` +
        `(${message || code}). Start PostgreSQL, or set DATABASE_URL.`,
      { cause: error },
    );
  }
  try {
    return (await client.query<Row>(sql, params)).rows;
  } finally {
    await client.end();
  }
}

/** Does nothing if the database exists. */
export async function createDatabase(databaseName: string): Promise<void> {
  const { href } = getMaintenanceUrl();
  const matches = await queryDatabase(href, 'select from pg_database where datname = $1', [
    databaseName,
  ]);
  if (matches.length === 0) {
    await queryDatabase(href, `create database ${escapeIdentifier(databaseName)}`);
  }
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await queryDatabase(
    getMaintenanceUrl().href,
    `drop database if exists ${escapeIdentifier(databaseName)} with (force)`,
  );
}
