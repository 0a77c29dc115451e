import { and, desc, eq, gte, lt, type SQL } from 'drizzle-orm';
import type { AnyPgColumn, PgSelect } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { instantSchema } from './schemas.js';

export const pageQuerySchema = z.object({
  since: instantSchema.optional().describe('Received by the server at or after this instant'),
  until: instantSchema.optional().describe('Received by the server before this instant'),
  limit: z.coerce.number().int().min(1).max(1000).default(100),
  offset: z.coerce.number().int().min(0).default(0),
});
type PageQuery = z.infer<typeof pageQuerySchema>;

/** Lists the newest rows first, by the server's clock: a device's may be wrong. */
export function paginate<Query extends PgSelect>(
  query: Query,
  table: { id: AnyPgColumn; receivedAt: AnyPgColumn },
  { since, until, limit, offset }: PageQuery,
  conditions: (SQL | undefined)[],
) {
  return query
    .where(
      and(
        since ? gte(table.receivedAt, since) : undefined,
        until ? lt(table.receivedAt, until) : undefined,
        ...conditions,
      ),
    )
    .orderBy(desc(table.receivedAt), desc(table.id))
    .limit(limit)
    .offset(offset);
}

/** An equality condition for an optional filter. */
export function matchIfGiven(column: AnyPgColumn, value: string | undefined): SQL | undefined {
  return value === undefined ? undefined : eq(column, value);
}
