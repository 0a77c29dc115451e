import type { Logger } from 'pino';
import type { Database } from '../database/database.js';
import { getRoleTopic, sendNotifications, type Notification } from '../realtime/notifications.js';
import type { PositionUpdate } from './schemas.js';

const FLUSH_DELAY_MS = 100;

/**
 * Publishes positions in batches, after their transactions. Transactions that notify commit one at
 * a time across the cluster, so a NOTIFY per upload would cap throughput and delay alerts.
 */
export function createPositionPublisher(database: Database, logger: Logger) {
  const pendingByShiftId = new Map<string, Notification>();
  let flushTimer: NodeJS.Timeout | undefined;

  async function flush(): Promise<void> {
    clearTimeout(flushTimer);
    flushTimer = undefined;
    const notifications = [...pendingByShiftId.values()];
    pendingByShiftId.clear();
    if (notifications.length === 0) return;
    // The positions are stored, and each vehicle's next one replaces a lost notification.
    await sendNotifications(database.unscoped, notifications).catch((error: unknown) =>
      logger.warn({ error }, 'Publishing positions failed'),
    );
  }

  function enqueue(agencyId: string, data: PositionUpdate): void {
    const topic = getRoleTopic(agencyId, 'dispatcher');
    pendingByShiftId.set(data.shiftId, { kind: 'event', topic, event: { type: 'position', data } });
    flushTimer ??= setTimeout(flush, FLUSH_DELAY_MS);
  }

  return { enqueue, flush };
}
