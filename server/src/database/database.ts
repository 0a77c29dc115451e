import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { describeError } from './errors.js';

/** Created by the first migration. Unlike the tables' owner, it is bound by their policies. */
export const RESTRICTED_ROLE = 'runcard_app';
export const CONNECTION_TIMEOUT_MS = 10_000;

/** Runs queries, inside a transaction or not. */
export type Queryable = Omit<NodePgDatabase, 'transaction'>;

/** An open transaction that sees one agency's rows. `$client` is its node-postgres client. */
export type Transaction = Queryable & { $client: pg.PoolClient; agencyId: string };

export interface Database {
  /** Bypasses row-level security. Only for work that precedes knowing the agency. */
  unscoped: NodePgDatabase & { $client: pg.Pool };
  /** Commits if `run` resolves and rolls back if it rejects. */
  withAgency<Result>(
    agencyId: string,
    run: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result>;
  close(): Promise<void>;
}

/** Opens a pool and checks it. Throws a one-line error if PostgreSQL cannot be reached. */
export async function connectDatabase(databaseUrl: string, poolSize = 10): Promise<Database> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
  });
  // A lost connection fails its query and leaves the pool. The 'error' event that it also emits
  // would end the process if nothing listened.
  pool.on('error', ignoreError);
  pool.on('connect', (client) => client.on('error', ignoreError));

  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    throw new Error(`Cannot connect to the database at DATABASE_URL: ${describeError(error)}`);
  }

  return {
    unscoped: drizzle({ client: pool, casing: 'snake_case' }),
    withAgency: (agencyId, run) => runAgencyTransaction(pool, agencyId, run),
    close: () => pool.end(),
  };
}

async function runAgencyTransaction<Result>(
  pool: pg.Pool,
  agencyId: string,
  run: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let isReusable = true;
  try {
    // One round trip; a query of several statements cannot take parameters.
    await client.query(
      `begin; set local role ${RESTRICTED_ROLE}; set local app.agency_id = ${pg.escapeLiteral(agencyId)}`,
    );
    const result = await run(
      Object.assign(drizzle({ client, casing: 'snake_case' }), { agencyId }),
    );
    await client.query('commit');
    return result;
  } catch (error) {
    await client.query('rollback').catch(() => (isReusable = false));
    throw error;
  } finally {
    client.release(!isReusable);
  }
}

function ignoreError() {}
