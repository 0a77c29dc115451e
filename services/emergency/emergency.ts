import { eq } from 'drizzle-orm';
import { createStore } from 'zustand/vanilla';

import type { DriverSocket } from '@/api/socket';
import type { AlertRecord, AlertState } from '@/api/types';
import type { StoredAlert } from '@/database/documents';
import { alerts } from '@/database/schema';
import type { DriverScope } from '@/services/driverScope';
import type { LocationService } from '@/services/location/location';
import { findNearStopName } from '@/services/location/nearStop';
import type { ShiftService } from '@/services/shift/shift';
import { toShiftRecord } from '@/services/shift/shiftRecord';
import type { TripService } from '@/services/trip/trip';
import { toInstant } from '@/utils/instant';

import { createAlertDelivery } from './alertDelivery';

const DELIVERY_TIMEOUT_MS = 10_000;

export type AlertPhase =
  | 'sending'
  | 'not_delivered'
  | 'delivered'
  /** Cancelled on this device; dispatch has not received the cancel yet. */
  | 'cancelling'
  | 'cancelled'
  | 'resolved';

export interface EmergencyAlert extends StoredAlert {
  attemptCount: number;
  /** False when the device's storage failed; the alert is sent regardless. */
  isSaved: boolean;
  isOverdue: boolean;
  /** Whether the latest change, the alert or its cancel, is still on its way. */
  isUnsent: boolean;
}

interface EmergencyState {
  alert: EmergencyAlert | null;
  /** The driver has gone back to their screen, which shows the alert as a red bar. */
  isMinimized: boolean;
}

export function getAlertPhase(alert: EmergencyAlert): AlertPhase {
  if (alert.record.cancelledAt) return alert.isUnsent ? 'cancelling' : 'cancelled';
  if (alert.serverState?.resolvedAt) return 'resolved';
  if (!alert.isUnsent) return 'delivered';
  return alert.isOverdue ? 'not_delivered' : 'sending';
}

export function isAlertOpen(alert: EmergencyAlert): boolean {
  return !alert.record.cancelledAt && !alert.serverState?.resolvedAt;
}

interface EmergencyCollaborators {
  shift: ShiftService;
  trip: TripService;
  location: LocationService;
  socket: Pick<DriverSocket, 'sendEvent'>;
  onOutboxChanged(): void;
}

export function createEmergencyService(scope: DriverScope, collaborators: EmergencyCollaborators) {
  const { shift, trip, location, socket, onOutboxChanged } = collaborators;
  const driverId = scope.driver.id;
  const isOwnRow = eq(alerts.driverId, driverId);
  const store = createStore<EmergencyState>(() => ({ alert: null, isMinimized: false }));
  let overdueTimer: ReturnType<typeof setTimeout> | undefined;
  const showAlert = () => store.setState({ isMinimized: false });
  const isOfOpenShift = ({ record }: StoredAlert) => record.shift.id === shift.getShift()?.id;

  /** A delivered alert ends with its shift; dispatch keeps it open for as long as it needs. */
  function discardPreviousAlert() {
    const { alert } = store.getState();
    if (alert && !alert.isUnsent && !isOfOpenShift(alert)) store.setState({ alert: null });
  }

  function updateAlert(id: string, getChanges: (alert: EmergencyAlert) => Partial<EmergencyAlert>) {
    const { alert } = store.getState();
    if (alert?.record.id === id) store.setState({ alert: { ...alert, ...getChanges(alert) } });
  }

  /** Stores the current alert, and queues `unsentRecord` so that it survives a restart. */
  function saveAlert(unsentRecord?: AlertRecord): Promise<boolean> {
    return scope.outbox.commit(async (queries) => {
      await queries.delete(alerts).where(isOwnRow);
      const current = store.getState().alert;
      if (current) {
        const { record, nearStopName, serverState } = current;
        const alert = { record, nearStopName, serverState };
        await queries.insert(alerts).values({ driverId, alert });
      }
      if (!unsentRecord) return [];
      const record = { type: 'alert', data: unsentRecord } as const;
      return [{ shiftId: unsentRecord.shift.id, itemId: unsentRecord.id, record }];
    });
  }

  function applyAlertState(state: AlertState) {
    const { alert } = store.getState();
    if (alert?.record.id !== state.id) return;
    void delivery.confirmDelivery(state.id, state.status === 'cancelled', state);
    // Responses may arrive out of order, and dispatch never takes a step back.
    const known = alert.serverState;
    const acknowledgedAt = state.acknowledgedAt ?? known?.acknowledgedAt ?? null;
    const resolvedAt = state.resolvedAt ?? known?.resolvedAt ?? null;
    // A cancel that was delivered but not stored comes back from the server after a restart.
    const isCancelMissing = state.status === 'cancelled' && !alert.record.cancelledAt;
    const isKnown = known?.acknowledgedAt === acknowledgedAt && known.resolvedAt === resolvedAt;
    if (isKnown && !isCancelMissing) return;
    updateAlert(state.id, ({ record }) => ({
      record: isCancelMissing ? { ...record, cancelledAt: toInstant(scope.getNowMs()) } : record,
      serverState: { ...state, acknowledgedAt, resolvedAt },
    }));
    void saveAlert();
  }

  const delivery = createAlertDelivery(scope, socket, {
    onOutboxChanged,
    onAttempt: ({ id }) => updateAlert(id, (alert) => ({ attemptCount: alert.attemptCount + 1 })),
    onDelivered({ id }, state) {
      updateAlert(id, () => ({ isUnsent: false }));
      const receivedAt = toInstant(scope.getNowMs());
      const noAction = { acknowledgedAt: null, resolvedAt: null };
      applyAlertState(state ?? { id, status: 'raised', receivedAt, ...noAction });
    },
  });

  async function sendChange(record: AlertRecord) {
    delivery.deliverRecord(record);
    const isSaved = await saveAlert(record);
    updateAlert(record.id, () => ({ isSaved }));
  }

  /** Raises an alert with the last fix, or shows the one that this shift already has open. */
  async function raiseAlert() {
    const current = store.getState().alert;
    if (current && isAlertOpen(current) && isOfOpenShift(current)) return showAlert();
    const currentShift = shift.getShift();
    if (!currentShift) return;
    const { fix } = location.store.getState();
    const { run } = trip.store.getState();
    const record: AlertRecord = {
      id: scope.createUuid(),
      shift: toShiftRecord(currentShift),
      tripRunId: run?.id ?? null,
      lat: fix?.lat ?? null,
      lon: fix?.lon ?? null,
      accuracyM: fix?.accuracyM ?? null,
      positionAt: toInstant(fix?.timestampMs ?? null),
      raisedAt: toInstant(scope.getNowMs()),
      cancelledAt: null,
    };
    const nearStopName = findNearStopName(fix, run?.trip?.stopTimes);
    const progress = { attemptCount: 0, isSaved: true, isOverdue: false, isUnsent: true };
    const alert = { record, nearStopName, serverState: null, ...progress };
    store.setState({ alert, isMinimized: false });
    clearTimeout(overdueTimer);
    const markOverdue = () => updateAlert(record.id, () => ({ isOverdue: true }));
    overdueTimer = setTimeout(markOverdue, DELIVERY_TIMEOUT_MS);
    await sendChange(record);
  }

  return {
    store,
    raiseAlert,
    showAlert,
    applyAlertState,
    discardPreviousAlert,
    delivery,

    async cancelAlert() {
      const { alert } = store.getState();
      if (!alert || !isAlertOpen(alert)) return;
      const record = { ...alert.record, cancelledAt: toInstant(scope.getNowMs()) };
      updateAlert(record.id, () => ({ record, isUnsent: true, attemptCount: 0 }));
      await sendChange(record);
    },

    /** Leaves the alert screen: an open alert becomes a red bar, and a finished one is closed. */
    async leaveAlert() {
      const { alert } = store.getState();
      if (alert && isAlertOpen(alert)) return store.setState({ isMinimized: true });
      store.setState({ alert: null, isMinimized: false });
      await saveAlert();
    },

    async load() {
      await delivery.load();
      const [row] = await scope.database.read((queries) =>
        queries.select().from(alerts).where(isOwnRow),
      );
      if (!row) return;
      const isUnsent = delivery.isUnsent(row.alert.record.id);
      const progress = { attemptCount: 0, isSaved: true, isOverdue: true, isUnsent };
      store.setState({ alert: { ...row.alert, ...progress } });
      discardPreviousAlert();
    },

    stop() {
      clearTimeout(overdueTimer);
      delivery.stop();
    },
  };
}
