import { sql } from 'drizzle-orm';
import type { Role } from '../auth/sessions.js';
import type { Queryable, Transaction } from '../database/database.js';
import type { DispatcherEvent, DriverEvent, ServerEvent } from './schemas.js';

export const NOTIFICATION_CHANNEL = 'runcard_events';

/** What one server process tells all of them. PostgreSQL limits its JSON to 8,000 bytes. */
export type Notification =
  { kind: 'event'; topic: string; event: ServerEvent } | { kind: 'revocation'; topic: string };

export function getRoleTopic(agencyId: string, role: Role): string {
  return `${agencyId}/${role}`;
}

export function getUserTopic(agencyId: string, userId: string): string {
  return `${agencyId}/user/${userId}`;
}

/** Inside a transaction, PostgreSQL delivers the notifications only if and when it commits. */
export async function sendNotifications(queryable: Queryable, notifications: Notification[]) {
  const payloads = JSON.stringify(notifications);
  await queryable.execute(
    sql`select pg_notify(${NOTIFICATION_CHANNEL}, value::text) from json_array_elements(${payloads})`,
  );
}

export function publishToDispatchers(transaction: Transaction, event: DispatcherEvent) {
  const topic = getRoleTopic(transaction.agencyId, 'dispatcher');
  return sendNotifications(transaction, [{ kind: 'event', topic, event }]);
}

export function publishToAllDrivers(transaction: Transaction, event: DriverEvent) {
  const topic = getRoleTopic(transaction.agencyId, 'driver');
  return sendNotifications(transaction, [{ kind: 'event', topic, event }]);
}

export function publishToDriver(transaction: Transaction, driverId: string, event: DriverEvent) {
  const topic = getUserTopic(transaction.agencyId, driverId);
  return sendNotifications(transaction, [{ kind: 'event', topic, event }]);
}

/** Makes each of the user's sockets check its session again. */
export function publishRevocation(transaction: Transaction, userId: string) {
  const topic = getUserTopic(transaction.agencyId, userId);
  return sendNotifications(transaction, [{ kind: 'revocation', topic }]);
}
