import { getBackoffDelayMs } from '@/utils/backoff';
import { coalesceCalls } from '@/utils/async';

const MAX_BACKOFF_MS = 5 * 60_000;

/** `more`: call again at once. `done`: nothing is left. `idle`: there was nothing to send. */
export type UploadOutcome = 'more' | 'done' | 'idle' | 'failed';

interface UploadLoopOptions {
  uploadBatch(): Promise<UploadOutcome>;
  /** The wait after a `done` outcome, during which new rows accumulate. */
  pauseMs?: number;
  getNowMs(): number;
  onBatchEnd(): void;
}

/** Uploads one kind of data, one request at a time, with exponential backoff. */
export function createUploadLoop(options: UploadLoopOptions) {
  const { uploadBatch, pauseMs = 0, getNowMs, onBatchEnd } = options;
  let failureCount = 0;
  let wait: { startMs: number; endMs: number; timer: ReturnType<typeof setTimeout> } | null = null;
  let isStopped = false;
  let isWaitWaived = false;

  function clearWait() {
    clearTimeout(wait?.timer);
    wait = null;
  }

  function startWait(delayMs: number) {
    if (isStopped || delayMs === 0) return;
    const startMs = getNowMs();
    wait = { startMs, endMs: startMs + delayMs, timer: setTimeout(endWait, delayMs) };
  }

  function endWait() {
    clearWait();
    void uploadIfDue();
  }

  /** Android runs no timers between background tasks, so callers also poll the clock. */
  function isWaiting(): boolean {
    const nowMs = getNowMs();
    return wait !== null && wait.startMs <= nowMs && nowMs < wait.endMs;
  }

  const uploadIfDue = coalesceCalls(async () => {
    if (isWaiting() && !isWaitWaived) return;
    isWaitWaived = false;
    clearWait();
    let outcome: UploadOutcome = 'more';
    while (outcome === 'more' && !isStopped) {
      outcome = await uploadBatch().catch(() => 'failed' as const);
      failureCount = outcome === 'failed' ? failureCount + 1 : 0;
      if (outcome === 'failed') startWait(getBackoffDelayMs(failureCount, MAX_BACKOFF_MS));
      if (outcome === 'done') startWait(pauseMs);
      if (outcome !== 'idle') onBatchEnd();
    }
  });

  return {
    uploadIfDue,

    /** Resets the backoff and uploads. */
    uploadNow(): Promise<void> {
      failureCount = 0;
      isWaitWaived = true;
      return uploadIfDue();
    },

    getRetryAtMs: () => (failureCount > 0 && wait ? wait.endMs : null),

    stop() {
      isStopped = true;
      clearWait();
    },
  };
}
