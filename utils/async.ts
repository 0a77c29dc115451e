export function waitMs(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Resolves when `work` does or after `timeoutMs`, whichever is first. `work` is not cancelled. */
export async function waitAtMost(work: Promise<unknown>, timeoutMs: number): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise((resolve) => (timer = setTimeout(resolve, timeoutMs)));
  await Promise.race([work, timeout]).finally(() => clearTimeout(timer));
}

/** Makes concurrent calls of `work` share the call that is in flight. */
export function shareInFlight<Result>(work: () => Promise<Result>): () => Promise<Result> {
  let inFlight: Promise<Result> | null = null;
  return () => (inFlight ??= work().finally(() => (inFlight = null)));
}

/** Runs `work` one call at a time. Calls made during a run share one further run after it. */
export function coalesceCalls(work: () => Promise<void>): () => Promise<void> {
  let current: Promise<void> = Promise.resolve();
  let next: Promise<void> | null = null;
  function startNext() {
    next = null;
    return work();
  }
  return () => (next ??= current = current.then(startNext, startNext));
}
