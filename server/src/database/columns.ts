import { getTableColumns, sql } from 'drizzle-orm';
import {
  customType,
  foreignKey,
  pgPolicy,
  primaryKey,
  uuid,
  type AnyPgColumn,
  type PgTable,
} from 'drizzle-orm/pg-core';
import pg from 'pg';

/** Set by `withAgency`. Once that transaction ends the setting is '', which matches no row. */
const currentAgencyId = sql`nullif(current_setting('app.agency_id', true), '')::uuid`;

const parseTimestamp: (text: string) => Date = pg.types.getTypeParser(
  pg.types.builtins.TIMESTAMPTZ,
);

/** A `timestamptz` that is read and written as an ISO 8601 UTC string, the API's format. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp with time zone',
  fromDriver: (text) => parseTimestamp(text).toISOString(),
});

export const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** The server's clock at insertion. Unlike `now()`, it orders the rows of one transaction. */
export function createInsertionTimeColumn() {
  return instant()
    .notNull()
    .default(sql`clock_timestamp()`);
}

/** Defaults to the transaction's agency, so inserts leave it out. */
export function createAgencyIdColumn() {
  return uuid().notNull().default(currentAgencyId);
}

/** Enables row-level security and limits reads and writes to the transaction's agency. */
export function createAgencyPolicy(agencyId: AnyPgColumn) {
  return pgPolicy('agency_isolation', { using: sql`${agencyId} = ${currentAgencyId}` });
}

interface AgencyKeyedTable {
  agencyId: AnyPgColumn;
  id: AnyPgColumn;
}

/** The agency is part of the key, so that an ID never collides with another agency's. */
export function createAgencyKeyAndPolicy(table: AgencyKeyedTable) {
  return [primaryKey({ columns: [table.agencyId, table.id] }), createAgencyPolicy(table.agencyId)];
}

/** Foreign keys bypass policies, so each includes the agency. */
export function createAgencyForeignKey(
  name: string,
  columns: [agencyId: AnyPgColumn, parentId: AnyPgColumn],
  parent: AgencyKeyedTable,
) {
  return foreignKey({ name, columns, foreignColumns: [parent.agencyId, parent.id] });
}

/** The current time for a column that keeps its first value, so that repeating an action is safe. */
export function stampOnce(column: AnyPgColumn) {
  return sql`coalesce(${column}, now())`;
}

/** A table's columns without `agencyId`, for a response. */
export function getRecordColumns<Table extends PgTable>(table: Table) {
  const { agencyId, ...columns } = getTableColumns(table);
  return columns;
}
