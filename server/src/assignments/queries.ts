import { and, desc, eq } from 'drizzle-orm';
import { users } from '../auth/tables.js';
import { getRecordColumns } from '../database/columns.js';
import type { Transaction } from '../database/database.js';
import { requireFound } from '../http/problem.js';
import { publishToDriver } from '../realtime/notifications.js';
import type { AssignmentRequest } from './schemas.js';
import { assignments } from './tables.js';

/** Assigns the block and notifies the driver, unless it is assigned already. */
export async function createAssignment(transaction: Transaction, request: AssignmentRequest) {
  const { driverId, blockId, serviceDate } = request;
  const { rowCount } = await transaction.insert(assignments).values(request).onConflictDoNothing();
  const isNew = rowCount === 1;
  if (isNew) await publishAssignmentChange(transaction, request);

  const [assignment] = await selectAssignments(transaction).where(
    and(
      eq(assignments.driverId, driverId),
      eq(assignments.serviceDate, serviceDate),
      eq(assignments.blockId, blockId),
    ),
  );
  return { ...requireFound(assignment, `The assignment of block ${blockId}`), isNew };
}

export async function listAssignmentsByDate(transaction: Transaction, serviceDate: string) {
  return selectAssignments(transaction)
    .where(eq(assignments.serviceDate, serviceDate))
    .orderBy(desc(assignments.createdAt));
}

export async function deleteAssignment(transaction: Transaction, id: string): Promise<void> {
  const [assignment] = await transaction
    .delete(assignments)
    .where(eq(assignments.id, id))
    .returning();
  await publishAssignmentChange(transaction, requireFound(assignment, `Assignment ${id}`));
}

/** The event is the same for a new and a withdrawn assignment: the app reads its list again. */
function publishAssignmentChange(
  transaction: Transaction,
  { driverId, blockId, serviceDate }: AssignmentRequest,
): Promise<void> {
  const data = { blockId, serviceDate };
  return publishToDriver(transaction, driverId, { type: 'assignment', data });
}

function selectAssignments(transaction: Transaction) {
  return transaction
    .select({ ...getRecordColumns(assignments), driverName: users.displayName })
    .from(assignments)
    .innerJoin(users, eq(users.id, assignments.driverId));
}
