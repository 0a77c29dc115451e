import { and, eq, sql } from 'drizzle-orm';

import type { DriverSocket } from '@/api/socket';
import type { AlertRecord, AlertState } from '@/api/types';
import { outbox } from '@/database/schema';
import type { DriverScope } from '@/services/driverScope';

/** Attempts overlap and never back off: a slow request must not delay the next. */
const RESEND_INTERVAL_MS = 2_500;
const MAX_RESTORED_ALERT_COUNT = 100;

interface DeliveryCallbacks {
  onAttempt(record: AlertRecord): void;
  /** `state` is null when the socket, whose acknowledgement has none, answered first. */
  onDelivered(record: AlertRecord, state: AlertState | null): void;
  onOutboxChanged(): void;
}

/** Sends alerts from memory, by socket and HTTPS at once, so that they wait for nothing. */
export function createAlertDelivery(
  scope: DriverScope,
  socket: Pick<DriverSocket, 'sendEvent'>,
  callbacks: DeliveryCallbacks,
) {
  const unsentRecords = new Map<string, AlertRecord>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastAttemptAtMs = 0;
  let isStopped = false;

  async function confirmDelivery(alertId: string, isCancel: boolean, state: AlertState | null) {
    const record = unsentRecords.get(alertId);
    if (!record) return;
    // A late answer to the alert says nothing about the cancel that has replaced it.
    if (record.cancelledAt !== null && !isCancel) return;
    unsentRecords.delete(alertId);
    callbacks.onDelivered(record, state);

    const isNotCancel = sql`json_extract(${outbox.record}, '$.data.cancelledAt') is null`;
    const isDelivered = and(eq(outbox.itemId, alertId), isCancel ? undefined : isNotCancel);
    await scope.database.write((queries) => queries.delete(outbox).where(isDelivered));
    callbacks.onOutboxChanged();
  }

  async function sendRecord(data: AlertRecord) {
    const isCancel = data.cancelledAt !== null;
    callbacks.onAttempt(data);
    socket.sendEvent({ type: isCancel ? 'alert_cancel' : 'alert', data });
    const records = [{ type: 'alert' as const, data }];
    const result = await scope.api.postRecords({ shiftId: data.shift.id, records });
    if (!result.isOk || result.data.results[0]?.status !== 'accepted') return;
    const state = result.data.state.alerts.find(({ id }) => id === data.id) ?? null;
    await confirmDelivery(data.id, isCancel, state);
  }

  async function sendAll() {
    clearTimeout(timer);
    if (isStopped || unsentRecords.size === 0) return;
    lastAttemptAtMs = scope.getNowMs();
    timer = setTimeout(() => void sendAll(), RESEND_INTERVAL_MS);
    await Promise.all([...unsentRecords.values()].map(sendRecord));
  }

  return {
    confirmDelivery,
    sendAll,
    isUnsent: (alertId: string) => unsentRecords.has(alertId),
    hasUnsentAlert: () => unsentRecords.size > 0,

    deliverRecord(record: AlertRecord) {
      unsentRecords.set(record.id, record);
      void sendAll();
    },

    /** For the background task, between whose calls Android runs no timers. */
    async resendIfDue() {
      if (Math.abs(scope.getNowMs() - lastAttemptAtMs) >= RESEND_INTERVAL_MS) await sendAll();
    },

    async load() {
      const isAlert = eq(outbox.type, 'alert');
      for (const { record } of await scope.outbox.readPending(isAlert, MAX_RESTORED_ALERT_COUNT)) {
        if (record.type === 'alert') unsentRecords.set(record.data.id, record.data);
      }
    },

    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
