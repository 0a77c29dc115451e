import { createStore } from 'zustand/vanilla';

import type { SyncState } from '@/api/types';
import type { DriverScope } from '@/services/driverScope';
import { coalesceCalls } from '@/utils/async';

import { EMPTY_QUEUE, readQueueSummary, requeueRejected, type QueueSummary } from './queueSummary';
import { createUploadLoop, type UploadOutcome } from './uploadLoop';
import { uploadPhoto } from './uploadPhoto';
import { uploadPositions } from './uploadPositions';
import { uploadRecords } from './uploadRecords';

/** Two samples a request halve the mobile data that headers use. */
const POSITION_PAUSE_MS = 10_000;
const POLL_INTERVAL_MS = 60_000;

interface SyncStatus extends QueueSummary {
  isOnline: boolean;
  /** When the next attempt is due after a failure. */
  retryAtMs: number | null;
}

interface SyncOptions {
  getShiftId(): string | null;
  applyServerState(state: SyncState, shiftId: string | null): Promise<void>;
  onShiftClosed(shiftId: string): void;
}

/** Uploads records, positions and photos in independent loops, so that none stalls another. */
export function createSyncService(scope: DriverScope, options: SyncOptions) {
  const { database, driver, getNowMs } = scope;
  const store = createStore<SyncStatus>(() => ({
    ...EMPTY_QUEUE,
    isOnline: true,
    retryAtMs: null,
  }));
  let lastPollAtMs = -Infinity;
  let pollTimer: ReturnType<typeof setInterval> | undefined;

  const refreshSummary = coalesceCalls(async () => {
    const summary = await database.read((queries) => readQueueSummary(queries, driver.id));
    const retryTimesMs = loops.flatMap((loop) => loop.getRetryAtMs() ?? []);
    const retryAtMs = retryTimesMs.length > 0 ? Math.min(...retryTimesMs) : null;
    store.setState({ ...summary, retryAtMs });
  });

  async function uploadRecordBatch(): Promise<UploadOutcome> {
    const isPoll = Math.abs(getNowMs() - lastPollAtMs) >= POLL_INTERVAL_MS;
    if (isPoll) lastPollAtMs = getNowMs();
    const outcome = await uploadRecords(scope, {
      shiftId: options.getShiftId(),
      isPoll,
      applyServerState: options.applyServerState,
    });
    if (isPoll && outcome === 'failed') lastPollAtMs = -Infinity;
    return outcome;
  }

  const createLoop = (uploadBatch: () => Promise<UploadOutcome>, pauseMs?: number) =>
    createUploadLoop({ uploadBatch, pauseMs, getNowMs, onBatchEnd: () => void refreshSummary() });
  const loops = [
    createLoop(() => uploadPositions(scope, options.onShiftClosed), POSITION_PAUSE_MS),
    createLoop(uploadRecordBatch),
    createLoop(() => uploadPhoto(scope)),
  ];

  /** Uploads whatever is not waiting out a backoff. */
  async function uploadIfDue() {
    await Promise.all(loops.map((loop) => loop.uploadIfDue()));
  }

  /** The summary scans the queue, so it follows the driver's actions and a timer, not samples. */
  function handleQueueChange() {
    void uploadIfDue();
    void refreshSummary();
  }

  /** Resets the backoff, uploads everything and reads the server's state. */
  async function uploadNow() {
    lastPollAtMs = -Infinity;
    await Promise.all(loops.map((loop) => loop.uploadNow()));
    await refreshSummary();
  }

  return {
    store,
    refreshSummary,
    handleQueueChange,
    uploadIfDue,
    uploadNow,

    /** The driver's "Retry now", which also sends rejected records again. */
    async retryAll() {
      await database.write((queries) => requeueRejected(queries, driver.id));
      await uploadNow();
    },

    setOnline(isOnline: boolean) {
      if (store.getState().isOnline !== isOnline) store.setState({ isOnline });
    },

    start() {
      pollTimer = setInterval(handleQueueChange, POLL_INTERVAL_MS / 2);
    },

    stop() {
      clearInterval(pollTimer);
      loops.forEach((loop) => loop.stop());
    },
  };
}
