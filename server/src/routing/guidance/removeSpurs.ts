import { createLine, getDistanceM, type Point } from '../../geometry/line.js';

const MAX_SPUR_LENGTH_M = 20;
const MAX_SPUR_BASE_WIDTH_M = 2;

/** Some schedule tools draw the shape from the street to each stop's pole and back. */
export function removeSpurs(shape: Point[]): Point[] {
  return createLine(shape).points.filter((point, index, points) => {
    const previous = points[index - 1];
    const next = points[index + 1];
    if (!previous || !next || getDistanceM(previous, next) > MAX_SPUR_BASE_WIDTH_M) return true;
    const lengthM = getDistanceM(previous, point);
    return lengthM <= MAX_SPUR_BASE_WIDTH_M || lengthM > MAX_SPUR_LENGTH_M;
  });
}
