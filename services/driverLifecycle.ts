import { waitAtMost } from '@/utils/async';

import type { DriverServices } from './driverServices';
import type { Notice } from './notices';
import { completeDownloads } from './serverEvents';
import { pruneUploadedData } from './sync/prune';

const DOWNLOAD_RETRY_INTERVAL_MS = 60_000;
const SIGN_OUT_UPLOAD_TIMEOUT_MS = 8_000;

export type SignOutCheck =
  | 'allowed'
  | 'shift_open'
  | 'alert_unsent'
  | 'inspection_unsent'
  /** Allowed: the items stay on the device until this driver signs in again. */
  | 'items_unsent';

/** Reads the state that belongs to the current shift, or clears it when there is none. */
async function loadShiftState({ inspections, schedule, trip, messages }: DriverServices) {
  await Promise.all([inspections.load(), schedule.load(), trip.load(), messages.load()]);
}

/** Restores the driver's state from SQLite, with no request to the server. */
export async function loadDriverServices(services: DriverServices) {
  const { scope, shift, counts, incidents, emergency, baseMap, sync } = services;
  await shift.load();
  if (!shift.getShift()) await pruneUploadedData(scope);
  await loadShiftState(services);
  await Promise.all([counts.load(), incidents.load(), emergency.load(), baseMap.load()]);
  await sync.refreshSummary();
}

async function handleShiftStart(services: DriverServices) {
  await pruneUploadedData(services.scope);
  await Promise.all([services.incidents.load(), services.baseMap.refreshMap()]);
}

function followShift(services: DriverServices) {
  const { shift, location, schedule, sync, emergency } = services;
  return shift.store.subscribe(async ({ shift: current }, { shift: previous }) => {
    if (current?.id !== previous?.id) {
      void location.refreshUpdates();
      if (current) emergency.discardPreviousAlert();
      await loadShiftState(services);
      void (current ? handleShiftStart(services) : sync.uploadNow());
    } else if (current?.block !== previous?.block) {
      await schedule.load();
    } else {
      return;
    }
    await completeDownloads(services);
  });
}

function readMessageAloud({ scope, trip, preferences }: DriverServices, notice: Notice) {
  const isAudible = trip.store.getState().run && preferences.store.getState().isVoiceEnabled;
  if (notice.type === 'message' && isAudible) {
    scope.speech.enqueueText(`Message from dispatch. ${notice.body}`);
  }
}

/** Connects the services to the device and the server. Returns a function that stops them. */
export function startDriverServices(services: DriverServices): () => Promise<void> {
  const { scope, socket, sync, location, trip, counts, emergency, guidance } = services;

  function resumeSending() {
    socket.checkConnection();
    void emergency.delivery.sendAll();
    void sync.uploadNow();
  }

  socket.start();
  sync.start();
  const unsubscribers = [
    followShift(services),
    trip.store.subscribe(({ run }, previous) => {
      if (run?.id === previous.run?.id) return;
      counts.resetTotals();
      if (run?.trip && !run.guidance) void completeDownloads(services);
    }),
    services.preferences.store.subscribe(({ isVoiceEnabled }, previous) => {
      if (previous.isVoiceEnabled && !isVoiceEnabled) scope.speech.stopSpeaking();
    }),
    scope.notices.subscribe((notice) => readMessageAloud(services, notice)),
    // The monitor's word only changes the banner; sending never depends on it.
    scope.networkMonitor.subscribe((isConnected) =>
      isConnected ? resumeSending() : sync.setOnline(false),
    ),
    scope.foregroundMonitor.subscribe(() => {
      void location.refreshUpdates();
      resumeSending();
    }),
    scope.pushChannel?.onNotification(({ type }) => {
      void (type === 'assignment' ? services.assignments.fetchAssignments() : sync.uploadNow());
    }),
  ];
  const downloadTimer = setInterval(
    () => void completeDownloads(services),
    DOWNLOAD_RETRY_INTERVAL_MS,
  );
  void scope.pushChannel?.register();
  void location.refreshUpdates();
  void emergency.delivery.sendAll();
  void sync.uploadIfDue();
  void completeDownloads(services);

  return () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe?.());
    clearInterval(downloadTimer);
    socket.stop();
    sync.stop();
    emergency.stop();
    guidance.stopTrip();
    counts.resetTotals();
    return location.stop();
  };
}

/** Tries to upload the queue, then says whether the driver may sign out. */
export async function checkSignOut(services: DriverServices): Promise<SignOutCheck> {
  const { shift, sync, emergency, inspections } = services;
  const uploads = Promise.all([emergency.delivery.sendAll(), sync.uploadNow()]);
  await waitAtMost(uploads, SIGN_OUT_UPLOAD_TIMEOUT_MS);

  // Checked after the wait, during which the driver may have started a shift.
  if (shift.getShift()) return 'shift_open';
  if (emergency.delivery.hasUnsentAlert()) return 'alert_unsent';
  if (await inspections.hasUnsentCriticalFailure()) return 'inspection_unsent';
  const hasWaitingRows = sync.store
    .getState()
    .groups.some((group) => group.rejectionReason === null);
  return hasWaitingRows ? 'items_unsent' : 'allowed';
}
