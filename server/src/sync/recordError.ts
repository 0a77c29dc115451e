import { and, eq, ne } from 'drizzle-orm';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Transaction } from '../database/database.js';

/** Refuses one record and leaves its batch alone. The driver reads `reason`. */
export class RecordError extends Error {
  constructor(
    readonly status: 'rejected' | 'retry',
    reason: string,
  ) {
    super(reason);
  }
}

/** Returns `parent` if it is the driver's. A parent that is missing may still be on its way. */
export function requireOwnParent<Parent extends { driverId: string }>(
  parent: Parent | undefined,
  driverId: string,
  parentName: 'shift' | 'trip',
): Parent {
  if (!parent) throw new RecordError('retry', `Waiting for its ${parentName} to upload.`);
  if (parent.driverId !== driverId) {
    throw new RecordError('rejected', `This ${parentName} belongs to another driver.`);
  }
  return parent;
}

/** For a write that changed nothing: tells a harmless retry from a clash with another record. */
export async function assertSameParent(
  transaction: Transaction,
  table: PgTable & { id: AnyPgColumn },
  id: string,
  parentColumn: AnyPgColumn,
  parentId: string,
): Promise<void> {
  const clashCount = await transaction.$count(
    table,
    and(eq(table.id, id), ne(parentColumn, parentId)),
  );
  if (clashCount > 0) throw new RecordError('rejected', 'Another record already has this ID.');
}
