import { createRandom } from '@/dev/demo/random';
import { createPath, getPointAt, offsetPoint, type LatLon } from '@/utils/geometry';

import type { Drive } from './drives';

const ORIGIN: LatLon = [45, 7];
const BLOCK_LENGTH_M = 250;
const POINTS_PER_BLOCK = 5;
/** Stops are this far right of the center line. */
const CURB_OFFSET_M = 6;

/**
 * A random walk of `blockCount` blocks on a street grid, with a stop in the middle of most blocks.
 * It turns often, so it crosses itself and drives streets twice, in both directions.
 */
export function generateTrip(blockCount: number, seed: number): Drive['trip'] {
  const random = createRandom(String(seed));
  const shape: LatLon[] = [ORIGIN];
  const stopPoints: LatLon[] = [ORIGIN];
  let [x, y, directionX, directionY] = [0, 0, 0, 1];

  for (let blockIndex = 0; blockIndex < blockCount; blockIndex++) {
    const block = createPath([
      offsetPoint(ORIGIN, x, y),
      offsetPoint(ORIGIN, x + directionX * BLOCK_LENGTH_M, y + directionY * BLOCK_LENGTH_M),
    ]);
    for (let index = 1; index <= POINTS_PER_BLOCK; index++) {
      shape.push(getPointAt(block, (block.lengthM * index) / POINTS_PER_BLOCK));
    }
    if (random.getBoolean(0.7)) {
      const middle = getPointAt(block, block.lengthM / 2);
      stopPoints.push(offsetPoint(middle, directionY * CURB_OFFSET_M, -directionX * CURB_OFFSET_M));
    }
    x += directionX * BLOCK_LENGTH_M;
    y += directionY * BLOCK_LENGTH_M;

    const choice = random.getNumber(0, 1);
    if (choice < 0.35) [directionX, directionY] = [directionY, -directionX];
    else if (choice < 0.55) [directionX, directionY] = [-directionY, directionX];
  }
  stopPoints.push(offsetPoint(ORIGIN, x, y));
  const stops = stopPoints.map(([lat, lon], index) => ({
    seq: index + 1,
    stopId: `stop-${index + 1}`,
    lat,
    lon,
  }));
  return { shape, stops };
}
