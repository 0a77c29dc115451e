import { and, eq, gt, isNull, max, sql, type SQL } from 'drizzle-orm';
import { getRecordColumns } from '../database/columns.js';
import type { Transaction } from '../database/database.js';
import { matchIfGiven, paginate } from '../http/pagination.js';
import { ProblemError, requireFound } from '../http/problem.js';
import { publishToDispatchers, publishToDriver } from '../realtime/notifications.js';
import { shiftContextColumns, shiftContexts } from '../shifts/context.js';
import { getShift, requireOwnShift } from '../shifts/queries.js';
import { lockDriverRecords } from '../sync/driverLock.js';
import { assertSameParent, RecordError } from '../sync/recordError.js';
import type {
  DispatchMessage,
  DispatchMessageQuery,
  DriverMessageQuery,
  Message,
  MessageReadRecord,
  MessageRecord,
  SendMessageRequest,
} from './schemas.js';
import { messages } from './tables.js';

const messageState = sql<
  Message['state']
>`case when ${messages.readAt} is null then 'sent' else 'read' end`;

export async function saveDriverMessage(
  transaction: Transaction,
  driverId: string,
  record: MessageRecord,
): Promise<void> {
  await requireOwnShift(transaction, driverId, record.shiftId);
  await insertMessage(transaction, { ...record, driverId, direction: 'to_dispatch' });
  await assertSameParent(transaction, messages, record.id, messages.shiftId, record.shiftId);
}

export async function saveDriverReadReceipt(
  transaction: Transaction,
  driverId: string,
  { id, readAt }: MessageReadRecord,
): Promise<void> {
  const [message] = await transaction.select().from(messages).where(eq(messages.id, id));
  if (message?.driverId !== driverId || message.direction !== 'from_dispatch') {
    throw new RecordError('rejected', 'Dispatch sent you no such message.');
  }
  await markMessageRead(transaction, message, readAt);
}

export async function sendDispatchMessage(
  transaction: Transaction,
  { id = crypto.randomUUID(), shiftId, body }: SendMessageRequest,
): Promise<DispatchMessage> {
  const { driverId } = await getShift(transaction, shiftId);
  const direction = 'from_dispatch';
  const sentAt = new Date().toISOString();
  await insertMessage(transaction, { id, shiftId, driverId, direction, body, sentAt });

  const message = await getMessage(transaction, id);
  if (message.shiftId !== shiftId || message.body !== body || message.direction !== direction) {
    throw new ProblemError(400, 'invalid_request', `id ${id} belongs to a different message.`);
  }
  return message;
}

export async function markReadByDispatch(transaction: Transaction, id: string) {
  const message = await getMessage(transaction, id);
  if (message.direction !== 'to_dispatch') {
    throw new ProblemError(403, 'forbidden', `Only its driver can mark message ${id} as read.`);
  }
  await markMessageRead(transaction, message, new Date().toISOString());
  return getMessage(transaction, id);
}

async function insertMessage(
  transaction: Transaction,
  message: Omit<typeof messages.$inferInsert, 'cursor'>,
): Promise<void> {
  const cursor = await reserveCursor(transaction, message.driverId);
  const { rowCount } = await transaction
    .insert(messages)
    .values({ ...message, cursor })
    .onConflictDoNothing({ target: [messages.agencyId, messages.id] });
  if (rowCount) await publishMessage(transaction, message.id);
}

async function markMessageRead(
  transaction: Transaction,
  { id, driverId }: { id: string; driverId: string },
  readAt: string,
): Promise<void> {
  const cursor = await reserveCursor(transaction, driverId);
  const { rowCount } = await transaction
    .update(messages)
    .set({ readAt, cursor })
    .where(and(eq(messages.id, id), isNull(messages.readAt)));
  if (rowCount) await publishMessage(transaction, id);
}

/** The lock lasts until commit, so a reader never sees a cursor before a lower one is visible. */
async function reserveCursor(transaction: Transaction, driverId: string): Promise<number> {
  await lockDriverRecords(transaction, driverId);
  return (await getHighestCursor(transaction, eq(messages.driverId, driverId))) + 1;
}

export function getShiftMessageCursor(transaction: Transaction, shiftId: string): Promise<number> {
  return getHighestCursor(transaction, eq(messages.shiftId, shiftId));
}

async function getHighestCursor(transaction: Transaction, condition: SQL): Promise<number> {
  const [row] = await transaction
    .select({ cursor: max(messages.cursor) })
    .from(messages)
    .where(condition);
  return row?.cursor ?? 0;
}

async function publishMessage(transaction: Transaction, id: string): Promise<void> {
  const message = await getMessage(transaction, id);
  const { shiftId, direction, body, sentAt, state, cursor } = message;
  await publishToDispatchers(transaction, { type: 'message', data: message });
  await publishToDriver(transaction, message.driverId, {
    type: 'message',
    data: { id, shiftId, direction, body, sentAt, state, cursor },
  });
}

function selectDispatchMessages(transaction: Transaction) {
  return transaction
    .select({ ...getRecordColumns(messages), state: messageState, ...shiftContextColumns })
    .from(messages)
    .innerJoin(shiftContexts, eq(shiftContexts.id, messages.shiftId));
}

async function getMessage(transaction: Transaction, id: string): Promise<DispatchMessage> {
  const [message] = await selectDispatchMessages(transaction).where(eq(messages.id, id));
  return requireFound(message, `Message ${id}`);
}

export async function listDispatchMessages(transaction: Transaction, query: DispatchMessageQuery) {
  return paginate(selectDispatchMessages(transaction).$dynamic(), messages, query, [
    matchIfGiven(messages.shiftId, query.shiftId),
    matchIfGiven(messages.direction, query.direction),
    query.state && eq(messageState, query.state),
  ]);
}

export async function listDriverMessages(
  transaction: Transaction,
  driverId: string,
  query: DriverMessageQuery,
): Promise<Message[]> {
  const { id, shiftId, direction, body, sentAt, cursor } = messages;
  return transaction
    .select({ id, shiftId, direction, body, sentAt, state: messageState, cursor })
    .from(messages)
    .where(
      and(
        eq(messages.driverId, driverId),
        matchIfGiven(shiftId, query.shiftId),
        gt(cursor, query.afterCursor),
      ),
    )
    .orderBy(cursor);
}
