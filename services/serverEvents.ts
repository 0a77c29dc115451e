import type { DriverEvent, SyncState } from '@/api/types';

import type { DriverServices } from './driverServices';

/** Downloads what the shift still lacks for running offline, and guides a run that had none. */
export async function completeDownloads({ schedule, baseMap, trip }: DriverServices) {
  await schedule.completeDownload();
  const { run } = trip.store.getState();
  if (run?.trip && !run.guidance) {
    const plan = await schedule.readTripPlan(run.trip.id);
    const isSamePattern = plan?.trip.patternId === run.trip.patternId;
    if (isSamePattern && plan?.guidance) await trip.attachGuidance(run.id, plan.guidance);
  }
  await baseMap.completeDownload();
}

export async function closeShift({ shift, scope }: DriverServices, shiftId: string) {
  if (shift.getShift()?.id !== shiftId) return;
  if (await shift.closeShift()) scope.notices.publishNotice({ type: 'shift_closed' });
}

/** Applies the state that every sync response carries, which covers missed socket events. */
export async function applyServerState(
  services: DriverServices,
  state: SyncState,
  shiftId: string | null,
) {
  state.alerts.forEach(services.emergency.applyAlertState);
  await services.inspections.applyOutOfServiceIds(state.outOfServiceVehicleIds);
  if (!shiftId) return;
  await services.messages.catchUp(shiftId, state.messageCursor);
  if (state.shiftClosedAt) await closeShift(services, shiftId);
}

async function refreshAgency({ scope, session }: DriverServices) {
  const result = await scope.api.getAgency();
  if (result.isOk) await session.updateAgency(result.data);
}

/** Catches up on everything that may have been missed, since the server is reachable again. */
export async function handleConnected(services: DriverServices) {
  const { sync, emergency, guidance, assignments } = services;
  guidance.retryRouting();
  await Promise.all([
    emergency.delivery.sendAll(),
    sync.uploadNow(),
    assignments.fetchAssignments().then(() => completeDownloads(services)),
    refreshAgency(services),
  ]);
}

export async function handleDriverEvent(services: DriverServices, event: DriverEvent) {
  const { sync, messages, emergency, assignments } = services;
  switch (event.type) {
    case 'ack':
      if (event.data.status !== 'accepted') return;
      if (event.requestType === 'message') return messages.markSent(event.data.id);
      const isCancel = event.requestType === 'alert_cancel';
      return emergency.delivery.confirmDelivery(event.data.id, isCancel, null);
    case 'message':
      return messages.receiveMessages([event.data]);
    case 'assignment':
      return assignments.fetchAssignments();
    case 'alert_status':
      return emergency.applyAlertState(event.data);
    case 'vehicle_status':
      // Only a sync response is ordered after this device's own queued inspections.
      return sync.uploadNow();
    case 'shift_closed':
      return closeShift(services, event.data.shiftId);
  }
}
