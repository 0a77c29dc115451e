import { createUploadLoop } from './uploadLoop';

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  jest.spyOn(Math, 'random').mockReturnValue(0);
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function createFailingLoop() {
  const attemptTimesS = [];
  const loop = createUploadLoop({
    async uploadBatch() {
      attemptTimesS.push(Date.now() / 1000);
      return 'failed';
    },
    getNowMs: () => Date.now(),
    onBatchEnd() {},
  });
  return { loop, attemptTimesS };
}

test('the delay doubles after each failure, up to five minutes', async () => {
  const { loop, attemptTimesS } = createFailingLoop();

  await loop.uploadIfDue();
  await jest.advanceTimersByTimeAsync(1_200_000);

  const delaysS = attemptTimesS.slice(1).map((timeS, index) => timeS - attemptTimesS[index]);
  expect(delaysS).toEqual([1, 2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
});

test('new data does not cut a backoff short', async () => {
  const { loop, attemptTimesS } = createFailingLoop();
  await loop.uploadIfDue();

  await loop.uploadIfDue();

  expect(attemptTimesS).toHaveLength(1);
});

test('reconnecting resets the backoff', async () => {
  const { loop } = createFailingLoop();
  await loop.uploadIfDue();
  await jest.advanceTimersByTimeAsync(600_000);

  await loop.uploadNow();

  expect(loop.getRetryAtMs()).toBe(601_000);
});

test('a backoff ends by the clock when no timer has run', async () => {
  const { loop, attemptTimesS } = createFailingLoop();
  await loop.uploadIfDue();
  jest.setSystemTime(5_000);

  await loop.uploadIfDue();

  expect(attemptTimesS).toEqual([0, 5]);
});
