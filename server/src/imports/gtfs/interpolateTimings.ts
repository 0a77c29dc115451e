import type { StopTiming } from './readStopTimes.js';

/**
 * Fills each run of missing timings in proportion to distance, between the departure before it and
 * the arrival after it. The first and last timings must be present.
 */
export function interpolateTimings(timings: (StopTiming | null)[], distances: number[]) {
  const result: StopTiming[] = [];
  timings.forEach((timing, toIndex) => {
    if (!timing) return;
    const fromIndex = result.length - 1;
    const fromS = result[fromIndex]?.departureS ?? timing.arrivalS;
    const getDistanceTo = (index: number) => (distances[index] ?? 0) - (distances[fromIndex] ?? 0);

    for (let index = fromIndex + 1; index < toIndex; index++) {
      const fraction =
        getDistanceTo(toIndex) > 0
          ? getDistanceTo(index) / getDistanceTo(toIndex)
          : (index - fromIndex) / (toIndex - fromIndex);
      const timeS = Math.round(fromS + fraction * (timing.arrivalS - fromS));
      result.push({ arrivalS: timeS, departureS: timeS });
    }
    result.push(timing);
  });
  return result;
}
