import type { Point } from '../../geometry/line.js';

const UNITS_PER_DEGREE = 1e7;
const MEDIAN_SAMPLE_COUNT = 1000;

export type NodeIndex = ReturnType<typeof createNodeIndex>;

/** Node positions by ID, in typed arrays, because a large extract has more than a `Map` holds. */
export function createNodeIndex(capacity: number) {
  const ids = new Float64Array(capacity);
  const latitudes = new Int32Array(capacity);
  const longitudes = new Int32Array(capacity);
  let count = 0;

  /** IDs must be added in ascending order. */
  function addNode(id: number, lat: number, lon: number): void {
    ids[count] = id;
    latitudes[count] = Math.round(lat * UNITS_PER_DEGREE);
    longitudes[count] = Math.round(lon * UNITS_PER_DEGREE);
    count++;
  }

  function findPoint(id: number): Point | null {
    let low = 0;
    let high = count - 1;
    while (low <= high) {
      const middle = (low + high) >>> 1;
      if (ids[middle]! < id) low = middle + 1;
      else if (ids[middle]! > id) high = middle - 1;
      else return [latitudes[middle]! / UNITS_PER_DEGREE, longitudes[middle]! / UNITS_PER_DEGREE];
    }
    return null;
  }

  function getMedian(values: Int32Array): number {
    const sample = Int32Array.from(
      { length: MEDIAN_SAMPLE_COUNT },
      (_, index) => values[Math.floor((index * count) / MEDIAN_SAMPLE_COUNT)] ?? 0,
    );
    return sample.sort()[MEDIAN_SAMPLE_COUNT / 2]! / UNITS_PER_DEGREE;
  }

  function getMedianPoint(): Point {
    return [getMedian(latitudes), getMedian(longitudes)];
  }

  return { addNode, findPoint, getMedianPoint };
}
