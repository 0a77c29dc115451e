import DataLoader from 'dataloader';

const MAX_BATCH_SIZE = 50;

/**
 * Merges the calls of one event loop iteration into one call of `loadBatch`, which returns its
 * results in order. An idle server adds no delay, and a busy one makes fewer round trips.
 */
export function createBatchLoader<Input, Result>(
  loadBatch: (inputs: readonly Input[]) => Promise<Result[]>,
): (input: Input) => Promise<Result> {
  const loader = new DataLoader(loadBatch, {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: setImmediate,
  });
  return (input) => loader.load(input);
}
